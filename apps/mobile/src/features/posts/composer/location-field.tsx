import type { PostLocation } from '@spotter/domain/posts/post';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMe } from '@/platform/session/me';
import { Chip } from '@/ui/controls/chip';
import { Switch } from '@/ui/controls/switch';
import { Labelled } from '@/ui/forms/input';
import { HStack, VStack } from '@/ui/layout/stack';
import { LocationPicker } from '@/ui/map/location-picker';
import { Text } from '@/ui/text/text';
import type { Suggested } from './suggestions';
import { useTexts } from './texts';

interface LocationFieldProps {
  value: PostLocation | null;
  suggested: Suggested;
  onChange: (location: PostLocation | null) => void;
}

/** The chip names what other members will see, which is seldom the exact point. */
function viewOfOthers(
  { shared, source }: PostLocation,
  { seen, filled }: Suggested,
  t: ReturnType<typeof useTexts>,
) {
  if (shared) return { label: t('exactPoint'), hint: t('seenExact'), icon: MapPin };
  if (!seen)
    return {
      label: t(source === 'exif' ? 'photoLocation' : 'location'),
      hint: t('seenUnknown'),
      icon: MapPin,
    };
  if (seen.place?.spot) return { label: seen.place.spot.name, hint: t('seenSpot'), icon: MapPin };
  if (filled.airport) return { label: filled.airport, hint: t('seenAirport'), icon: MapPin };
  return { label: t('privatePoint'), hint: t('seenNothing'), icon: Lock };
}

export function LocationField({ value, suggested, onChange }: LocationFieldProps) {
  const t = useTexts();
  const { homeAirport } = useMe();
  const [picking, setPicking] = useState(false);
  const view = value && viewOfOthers(value, suggested, t);

  return (
    <VStack gap="xs">
      <Labelled label={t('location')} hint={view?.hint}>
        {view ? (
          <Chip
            testID="location-chip"
            icon={view.icon}
            label={view.label}
            onPress={() => setPicking(true)}
            removeLabel={t('removeLocation')}
            onRemove={() => onChange(null)}
          />
        ) : (
          <Chip icon={Plus} label={t('addLocation')} onPress={() => setPicking(true)} />
        )}
      </Labelled>
      {value && (
        <HStack gap="md">
          <Text style={{ flex: 1 }}>{t('sharePoint')}</Text>
          <Switch
            label={t('sharePoint')}
            value={value.shared}
            onChange={(shared) => onChange({ ...value, shared })}
          />
        </HStack>
      )}
      {picking && (
        <LocationPicker
          value={value}
          airport={suggested.filled.airport ?? homeAirport}
          onPick={({ lat, lng }) => onChange({ lat, lng, source: 'manual', shared: false })}
          onClose={() => setPicking(false)}
        />
      )}
    </VStack>
  );
}
