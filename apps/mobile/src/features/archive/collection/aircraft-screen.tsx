import type { AircraftSummary } from '@spotter/domain/aircraft/endpoints';
import { pictureUrl } from '@spotter/domain/attachments/files';
import type { Post } from '@spotter/domain/posts/post';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { aircraftLine } from '@/features/aircraft';
import { AircraftHistory } from '@/features/legs';
import { ArchivedPhotos } from '@/features/logbook';
import { PictureCredit, useAircraftPicture } from '@/features/pictures';
import { PhotoGrid } from '@/features/posts';
import { useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { ShareButton } from '@/ui/controls/share-button';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { Skeleton } from '@/ui/status/skeleton';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { LiveryHistory, Movements, OwnSightings } from './aircraft-sections';
import { useTexts } from './texts';

/** The community's newest photo, one from outside, or else a drawing. */
function Picture({ aircraft, post }: { aircraft: AircraftSummary; post?: Post }) {
  const t = useTexts();
  const { type, airline, livery } = aircraft;
  const picture = useAircraftPicture(aircraft);
  // Above a livery's name, only a photo that is known to show it will do.
  const shown = livery ? undefined : post;
  const [cover] = shown?.media ?? [];
  return (
    <Photo
      uri={cover ? pictureUrl(cover, 'feed') : picture?.url}
      thumbhash={cover?.thumbhash}
      aspectRatio={3 / 2}
      radius="card"
      fallback={<AircraftIllustration typeIcao={type} airlineIcao={airline} livery={livery} />}
    >
      {picture && !shown ? (
        <View style={[styles.mark, styles.credit]}>
          <PictureCredit picture={picture} />
        </View>
      ) : (
        <Badge
          tone="photo"
          label={shown ? t('photoBy', { name: shown.author.displayName }) : t('illustration')}
          style={styles.mark}
        />
      )}
    </Photo>
  );
}

function Aircraft({ aircraft }: { aircraft: AircraftSummary }) {
  const t = useTexts();
  const { registration, livery } = aircraft;
  const posts = useApiQuery('GET /posts', { query: { registration, limit: 1 } });
  const newest = posts.data?.items[0];
  const line = aircraftLine({
    airline: aircraft.airline ?? newest?.airline,
    type: aircraft.type ?? newest?.aircraftType,
  });
  // A drawing would only guess.
  const isKnown = !!(newest || line || livery);
  const value = encodeURIComponent(registration);
  return (
    <VStack gap="xl">
      <VStack>
        {posts.isLoading ? (
          <Skeleton width="100%" aspectRatio={3 / 2} radius="card" />
        ) : (
          isKnown && <Picture aircraft={aircraft} post={newest} />
        )}
        {!posts.isLoading && !isKnown && <Text color="muted">{t('unknownAircraft')}</Text>}
        {!!livery && <Badge tone="livery" label={livery} />}
        {!!line && <Text variant="headline">{line}</Text>}
      </VStack>
      <Section title={t('gallery')}>
        <PhotoGrid
          filter={{ registration }}
          empty={{
            compact: true,
            text: t('noPhotos'),
            action: { label: t('post'), variant: 'secondary', href: `/compose?registration=${value}` },
          }}
        />
      </Section>
      <ArchivedPhotos registration={registration} />
      <Movements registration={registration} />
      <AircraftHistory registration={registration} />
      <OwnSightings registration={registration} />
      <LiveryHistory registration={registration} />
    </VStack>
  );
}

function Actions({ registration }: { registration: string }) {
  const t = useTexts();
  const value = encodeURIComponent(registration);
  return (
    <HStack wrap>
      <Button grow variant="secondary" label={t('logIt')} href={`/logbook/new?registration=${value}`} />
      <Button grow icon={Bell} label={t('alertMe')} href={`/alerts/new?kind=registration&value=${value}`} />
    </HStack>
  );
}

export function AircraftScreen() {
  const { registration } = useLocalSearchParams<{ registration: string }>();
  const query = useApiQuery('GET /aircraft/:registration', { params: { registration } });
  return (
    <Screen
      title={query.data?.registration ?? registration}
      actions={
        query.data && (
          <ShareButton
            path={`/aircraft/${encodeURIComponent(query.data.registration)}`}
            title={query.data.registration}
          />
        )
      }
      footer={query.data && <Actions registration={query.data.registration} />}
    >
      <StateView query={query}>{(aircraft) => <Aircraft aircraft={aircraft} />}</StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', right: space.sm, bottom: space.sm, maxWidth: '90%' },
  credit: { bottom: 0 },
});
