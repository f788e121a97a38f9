import { pictureUrl } from '@spotter/domain/attachments/files';
import type { Spot } from '@spotter/domain/spots/spot';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import { FenceButton, SkyMap } from '@/features/fence';
import { PhotoGrid } from '@/features/posts';
import { useLocation } from '@/platform/location';
import { ChipRow } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { Photo } from '@/ui/pictures/photo';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useSpot } from './queries';
import { SpotActions, StarPicker } from './spot-actions';
import { FactChips, SpotByline, StatusBadge } from './spot-facts';
import { SpotMenu } from './spot-menu';
import { SpotPin } from './spot-pin';
import { useTexts } from './texts';

function SpotDetails({ spot }: { spot: Spot }) {
  const t = useTexts();
  const { fix } = useLocation(useIsFocused());
  return (
    <>
      {spot.photo && (
        <Photo
          aspectRatio={3 / 2}
          radius="card"
          alt={spot.name}
          uri={pictureUrl(spot.photo, 'feed')}
          thumbhash={spot.photo.thumbhash}
        />
      )}
      <SkyMap
        spot={spot}
        key={`${spot.lat} ${spot.lng}`}
        height={190}
        label={t('map')}
        interactive={false}
        initialView={{ center: { lat: spot.lat, lng: spot.lng }, zoom: 12.4 }}
        pins={[spot]}
        renderPin={() => <SpotPin spot={spot} selected />}
      />
      <VStack gap="xs">
        <HStack wrap justify="space-between">
          <Text variant="title" role="heading">
            {spot.name}
          </Text>
          <StatusBadge spot={spot} />
        </HStack>
        <SpotByline spot={spot} from={fix} />
      </VStack>
      {spot.closedReason && (
        <Notice tone="danger" icon={Ban} text={t('closedBecause', { reason: spot.closedReason })} />
      )}
      {spot.unconfirmed && (
        <Notice text={`${t(spot.fromOsm ? 'fromOsm' : 'fromAfar')} ${t('howToConfirm')}`} />
      )}
      <ChipRow wrap>
        <FactChips spot={spot} />
      </ChipRow>
      {!!spot.description && <Text>{spot.description}</Text>}
      {spot.friendsPresent.length > 0 && (
        <Section title={t('friendsHere')}>
          <Card list>
            {spot.friendsPresent.map((friend) => (
              <Row
                key={friend.id}
                leading={<Avatar member={friend} />}
                title={friend.displayName}
                href={`/member/${friend.id}`}
              />
            ))}
          </Card>
        </Section>
      )}
      {!!spot.accessNotes && (
        <Section title={t('access')}>
          <Text>{spot.accessNotes}</Text>
        </Section>
      )}
      <Section title={t('yourRating')}>
        <StarPicker spot={spot} />
      </Section>
      <Section title={t('photos')}>
        <PhotoGrid
          filter={{ spot: spot.id }}
          empty={{
            icon: Camera,
            text: t('noPhotos'),
            action: {
              label: t('post'),
              variant: 'secondary',
              href: `/compose?lat=${spot.lat}&lng=${spot.lng}`,
            },
          }}
        />
      </Section>
    </>
  );
}

export function SpotScreen() {
  const t = useTexts();
  const query = useSpot(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  return (
    <Screen
      title={t('spot')}
      onRefresh={query.refetch}
      actions={data && <SpotMenu spot={data} />}
      footer={
        data && (
          <>
            {data.checkedIn && <FenceButton spot={data} />}
            <SpotActions spot={data} />
          </>
        )
      }
    >
      <StateView query={query}>{(spot) => <SpotDetails spot={spot} />}</StateView>
    </Screen>
  );
}
