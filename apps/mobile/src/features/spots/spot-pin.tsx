import type { SpotSummary } from '@spotter/domain/spots/spot';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { useFormat } from '@/platform/format';
import { MapPin } from '@/ui/map-pin';
import { useTexts } from './texts';

export function SpotPin({ spot, selected }: { spot: SpotSummary; selected?: boolean }) {
  const t = useTexts();
  const format = useFormat();
  const stars = spot.ratingAvg === null ? undefined : format.number(spot.ratingAvg, 1);
  const tone = selected ? 'selected' : 'neutral';
  if (spot.closed) return <MapPin icon={Ban} tone={tone} />;
  if (spot.present > 0) {
    return (
      <MapPin
        icon={Users}
        label={[stars, t('active')].filter(Boolean).join(' · ')}
        tone={selected ? tone : 'accent'}
      />
    );
  }
  return stars ? (
    <MapPin icon={Star} filled label={stars} tone={tone} />
  ) : (
    <MapPin icon={Camera} tone={tone} />
  );
}
