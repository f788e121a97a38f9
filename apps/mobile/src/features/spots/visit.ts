import type { Whereabouts } from '@spotter/domain/spots/presence';
import type { Spot } from '@spotter/domain/spots/spot';
import { toast } from '@/platform/device/toast';
import { queueWrite } from '@/platform/outbox';
import { useTexts } from './texts';

const t = useTexts.translate;

/** A check-in counts from the tap, however long it waits for a signal. */
export function setCheckedIn({ id, name }: Spot, checkedIn: boolean, where?: Whereabouts) {
  const params = { id };
  const named = { label: `${t(checkedIn ? 'checkIn' : 'checkOut')}: ${name}` };
  const stored = checkedIn
    ? queueWrite(
        'PUT /spots/:id/check-in',
        { params, query: { at: new Date().toISOString(), ...where } },
        named,
      )
    : queueWrite('DELETE /spots/:id/check-in', { params }, named);
  return stored.catch(toast.error);
}

export function setStars({ id, name }: Spot, stars: number | null) {
  const params = { id };
  const named = { label: `${t('yourRating')}: ${name}` };
  const stored = stars
    ? queueWrite('PUT /spots/:id/rating', { params, body: { stars } }, named)
    : queueWrite('DELETE /spots/:id/rating', { params }, named);
  return stored.catch(toast.error);
}
