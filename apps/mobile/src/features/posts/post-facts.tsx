import { cameraName, cameraSettings } from '@spotter/domain/attachments/camera-text';
import type { PostDetail } from '@spotter/domain/posts/post';
import { dotted } from '@spotter/domain/text/dotted';
import Aperture from 'lucide-react-native/icons/aperture';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { IconButton } from '@/ui/controls/icon-button';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { space } from '@/ui/theme/tokens';
import { hasPlace, openRouteTo } from './route';
import { searchLink } from './search-link';
import { useTexts } from './texts';

export function PostFacts({ post, page }: { post: PostDetail; page: number }) {
  const t = useTexts();
  const format = useFormat();
  const { registration, aircraftType, airline, airport, place, location, takenAt } = post;
  const camera = post.cameras[page];
  const aircraft = dotted(post.airlineName ?? airline, post.aircraftTypeName ?? aircraftType);
  const aircraftLink = registration
    ? `/aircraft/${encodeURIComponent(registration)}`
    : searchLink({ airline: airline ?? undefined, aircraftType: aircraftType ?? undefined });
  const privacy = location && t(location.shared ? 'pointShared' : 'pointPrivate');

  return (
    <Card list style={styles.card}>
      {!!(registration ?? aircraft) && (
        <Row
          icon={Plane}
          mono={!!registration}
          title={registration ?? aircraft}
          subtitle={registration && aircraft}
          href={aircraftLink}
        />
      )}
      {hasPlace(post) && (
        <Row
          icon={MapPin}
          title={place?.spot?.name ?? airport ?? t('sharedPoint')}
          subtitle={dotted(place?.spot && airport, privacy)}
          href={place?.spot ? `/spot/${place.spot.id}` : undefined}
          action={
            <IconButton
              icon={Navigation}
              color="accent"
              label={t('route')}
              onPress={() => openRouteTo(post)}
            />
          }
        />
      )}
      <Row
        icon={Calendar}
        title={`${format.date(takenAt.slice(0, 10))}, ${takenAt.slice(11, 16)}`}
        subtitle={t('taken')}
      />
      {camera && (
        <Row
          icon={Aperture}
          title={cameraName(camera) || t('camera')}
          subtitle={[cameraSettings(camera, format.locale), camera.lens].filter(Boolean).join('\n')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: space.gutter, marginTop: space.md } });
