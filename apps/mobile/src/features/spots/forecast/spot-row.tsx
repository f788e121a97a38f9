import type { SpotSummary } from '@spotter/domain/spots/spot';
import Camera from 'lucide-react-native/icons/camera';
import Navigation from 'lucide-react-native/icons/navigation';
import { openDirections } from '@/platform/device/open-external';
import { IconButton } from '@/ui/controls/icon-button';
import { Row } from '@/ui/lists/row';
import { focalRange } from '../spot-facts';
import { useTexts } from './texts';

export function SpotRow({ spot, reason }: { spot: SpotSummary; reason: string }) {
  const t = useTexts();
  return (
    <Row
      icon={Camera}
      href={`/spot/${spot.id}`}
      title={spot.name}
      subtitle={[reason, spot.unconfirmed ? t('unconfirmed') : focalRange(spot)].filter(Boolean).join('\n')}
      action={
        <IconButton
          icon={Navigation}
          color="accent"
          label={t('routeTo', { name: spot.name })}
          onPress={() => openDirections(spot)}
        />
      }
    />
  );
}
