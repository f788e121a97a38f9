import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useMe } from '@/platform/session/me';
import { Chip } from '@/ui/controls/chip';
import type { Bound } from '@/ui/forms/field';
import { Labelled } from '@/ui/forms/input';
import { LocationPicker } from '@/ui/map/location-picker';
import { present } from '@/ui/overlays/dialogs';
import type { entryForm } from './entry-form';
import { useTexts } from './texts';

/** A log line's pin on the archive map. */
export function LocationField({ control }: Pick<Bound<z.input<typeof entryForm>>, 'control'>) {
  const t = useTexts();
  const { homeAirport } = useMe();
  const { value, onChange } = useController({ control, name: 'location' }).field;
  const airport = useWatch({ control, name: 'airport' }) ?? homeAirport;
  const pick = () =>
    present((close) => <LocationPicker value={value} airport={airport} onPick={onChange} onClose={close} />);

  return (
    <Labelled label={t('location')}>
      {value ? (
        <Chip
          icon={MapPin}
          label={t('moveLocation')}
          onPress={pick}
          removeLabel={t('removeLocation')}
          onRemove={() => onChange(null)}
        />
      ) : (
        <Chip icon={Plus} label={t('addLocation')} onPress={pick} />
      )}
    </Labelled>
  );
}
