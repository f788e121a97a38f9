import type { Point } from '@spotter/domain/api/schemas';
import type { Entry } from '@spotter/domain/logbook/entry';
import { toast } from '@/platform/device/toast';
import { queueWrite } from '@/platform/outbox';
import { present } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';

/** Opens the map near the entries' airport, or else the member's own, and saves the chosen point for all of them. */
export async function addLocation(entries: Entry[], homeAirport: string | null, onSaved?: () => void) {
  const t = useTexts.translate;
  const { LocationPicker } = await import('@/ui/map/location-picker');
  const airport = entries.find((entry) => entry.airport)?.airport ?? homeAirport;
  const ids = entries.map(({ id }) => id);

  const save = (location: Point) =>
    queueWrite('PUT /archive/location', { body: { ids, location } }, { label: t('addLocation') }).then(() => {
      toast.success(t('located'));
      onSaved?.();
    }, toast.error);

  present((close) => <LocationPicker airport={airport} onPick={save} onClose={close} />);
}
