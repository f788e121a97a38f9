import type { SpotSummary } from '@spotter/domain/spots/spot';
import { dotted } from '@spotter/domain/text/dotted';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { useFormat } from '@/platform/language/format';
import { MapPin } from '@/ui/map/map-pin';
import { useTexts } from './texts';

interface SpotPinProps {
  spot: SpotSummary;
  selected?: boolean;
  /** Further spots that lie too close for pins of their own. */
  others?: number;
}

export function SpotPin({ spot, selected, others }: SpotPinProps) {
  const t = useTexts();
  const format = useFormat();
  const { closed, ratingAvg } = spot;
  const active = !closed && spot.present > 0;
  const rated = !closed && !spot.unconfirmed && ratingAvg !== null;
  const icon = closed ? Ban : active ? Users : spot.unconfirmed ? CircleDashed : rated ? Star : Camera;
  const label = [rated && format.number(ratingAvg, 1), active && t('active'), others && `+${others}`];
  return (
    <MapPin
      icon={icon}
      filled={icon === Star}
      label={dotted(...label)}
      tone={selected ? 'selected' : active ? 'accent' : 'neutral'}
    />
  );
}
