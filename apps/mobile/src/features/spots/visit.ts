import type { Spot } from '@spotter/domain/spots/spot';
import { toast } from '@/platform/device/toast';
import { call, enqueue, onSent } from '@/platform/outbox';
import { useUnsentOr } from '@/platform/outbox/switch';
import { showChangedSpot } from './queries';
import { useTexts } from './texts';

const LANE = 'spot:';
const checkInLane = (id: string) => `${LANE}${id}:check-in`;
const ratingLane = (id: string) => `${LANE}${id}:rating`;

onSent(({ lane }, answer) => {
  if (lane.startsWith(LANE) && answer) showChangedSpot(answer as Spot);
});

/** Both go through the outbox, because spots are where the signal is poor. A check-in counts from the tap. */
export const setCheckedIn = ({ id, name }: Spot, checkedIn: boolean) =>
  enqueue({
    lane: checkInLane(id),
    latestOnly: true,
    label: `${useTexts.translate(checkedIn ? 'checkIn' : 'checkOut')}: ${name}`,
    meta: checkedIn,
    call: checkedIn
      ? call('PUT /spots/:id/check-in', { params: { id }, query: { at: new Date().toISOString() } })
      : call('DELETE /spots/:id/check-in', { params: { id } }),
  }).catch(toast.error);

export const setStars = ({ id, name }: Spot, stars: number | null) =>
  enqueue({
    lane: ratingLane(id),
    latestOnly: true,
    label: `${useTexts.translate('yourRating')}: ${name}`,
    meta: stars,
    call: stars
      ? call('PUT /spots/:id/rating', { params: { id }, body: { stars } })
      : call('DELETE /spots/:id/rating', { params: { id } }),
  }).catch(toast.error);

export const useCheckedIn = (spot: Spot) => useUnsentOr(checkInLane(spot.id), spot.checkedIn);
export const useMyStars = (spot: Spot) => useUnsentOr(ratingLane(spot.id), spot.myStars);
