import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { ApiResponse } from '@spotter/domain/api/client';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import type { Trip } from '@spotter/domain/trips/trip';
import { router, useLocalSearchParams } from 'expo-router';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { StyleSheet } from 'react-native';
import { reportItem } from '@/features/moderation';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { MoreButton } from '@/ui/controls/more-button';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import { TravellerRow } from './traveller-row';
import { TripPicture } from './trip-row';

function TripMenu({ trip: { id, mine, flightNo } }: { trip: Trip }) {
  const t = useTexts();
  const exit = useExit();
  const remove = useApiMutation('DELETE /trips/:id', {
    onSuccess() {
      toast.success(t('deleted'));
      exit.back('/trips');
    },
  });
  const open = () =>
    showMenu([
      shareItem(() => shareLink(`/trip/${id}`, flightNo)),
      mine && editItem(() => router.navigate(`/trip/edit?id=${id}`)),
      mine &&
        deleteItem(() => remove.mutate({ params: { id } }), {
          title: t('deleteTitle'),
          message: t('deleteEffect'),
        }),
      !mine && reportItem('trip', id),
    ]);
  return <MoreButton onPress={open} />;
}

function TripDetails({ trip }: { trip: ApiResponse<'GET /trips/:id'> }) {
  const t = useTexts();
  const format = useFormat();
  const { traveller, nameShownTo, movements, photos } = trip;
  const registration = movements.find((movement) => movement.registration)?.registration;
  const isWatched = [trip.fromAirport, trip.toAirport].some((code) => regionalAirport(code)?.watched);
  return (
    <>
      <TripPicture trip={trip} aspectRatio={2} radius="card">
        <Badge tone="photo" label={t('illustration')} style={styles.mark} />
      </TripPicture>
      <VStack gap="xs">
        <Text variant="board">{`${trip.fromAirport} → ${trip.toAirport}`}</Text>
        <Text color="muted">{dotted(trip.airlineName, format.day(trip.day))}</Text>
      </VStack>
      <Card list>
        <TravellerRow
          trip={trip}
          subtitle={nameShownTo ? t('shownTo', { audience: t(nameShownTo) }) : t('onBoard')}
          href={traveller && !trip.mine ? `/member/${traveller.id}` : undefined}
        />
        {movements.map(({ direction, airport, expectedAt, registration, typeIcao, sightingId }) => (
          <Row
            key={direction}
            icon={direction === 'dep' ? PlaneTakeoff : PlaneLanding}
            title={t(direction, { airport })}
            subtitle={dotted(
              format.dateTime(expectedAt, AIRPORT_ZONE),
              registration ?? t('aircraftOpen'),
              typeIcao,
            )}
            href={sightingId ? `/flight/${sightingId}` : undefined}
          />
        ))}
      </Card>
      {movements.length === 0 && <Notice text={t(isWatched ? 'notFound' : 'notScanned')} />}
      <Section title={t('photos')}>
        {photos.length === 0 && <Text color="muted">{t(trip.mine ? 'noPhotosMine' : 'noPhotos')}</Text>}
        <HStack wrap>
          {photos.map(({ postId, file }) => (
            <Touchable key={postId} href={`/post/${postId}`} aria-label={t('openPhoto')} style={styles.photo}>
              <Photo
                uri={pictureUrl(file, 'thumb')}
                thumbhash={file.thumbhash}
                aspectRatio={1.5}
                radius="thumbnail"
              />
            </Touchable>
          ))}
        </HStack>
        {!trip.mine && !!registration && (
          <Button
            variant="secondary"
            label={t('sharePhoto')}
            href={`/compose?registration=${encodeURIComponent(registration)}`}
          />
        )}
      </Section>
    </>
  );
}

export function TripScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /trips/:id', { params: { id } });
  return (
    <Screen
      title={query.data?.flightNo ?? t('flight')}
      onRefresh={query.refetch}
      actions={query.data && <TripMenu trip={query.data} />}
    >
      <StateView query={query}>{(trip) => <TripDetails trip={trip} />}</StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '48%' },
  mark: { position: 'absolute', right: space.sm, bottom: space.sm },
});
