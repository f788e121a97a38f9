import { isWithdrawn } from '@spotter/domain/sightings/movement';
import { doubtText } from '@spotter/domain/sightings/reason-text';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { dotted } from '@spotter/domain/text/dotted';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Radar from 'lucide-react-native/icons/radar';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shareWithChats } from '@/features/chat';
import { PictureCredit, useAircraftPicture } from '@/features/pictures';
import { useNow } from '@/platform/hooks/use-now';
import { isNotFound } from '@/platform/language/error-text';
import { useLanguage } from '@/platform/language/texts';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { EmptyState, StateView } from '@/ui/status/state-view';
import { size, space } from '@/ui/theme/tokens';
import { offerAlerts } from './alert-menu';
import { FlightAircraft } from './flight-aircraft';
import { FlightFacts } from './flight-facts';
import { FlightPicture, pictureSubjectOf } from './flight-picture';
import { FlightSummary } from './flight-summary';
import { isSimulated, nameOf } from './flight-words';
import { useSighting } from './queries';
import { SourceCredit } from './source-credit';
import { useTexts } from './texts';

interface FlightScreenProps {
  /** Other features' cards, below the summary. */
  cards: (sighting: Sighting) => ReactNode;
  routeButton: (sighting: Sighting) => ReactNode;
}

function Hero({ sighting }: { sighting: Sighting }) {
  const t = useTexts();
  const { photoCredit } = sighting;
  const picture = useAircraftPicture(pictureSubjectOf(sighting));
  return (
    <FlightPicture
      large
      uri={picture?.url}
      sighting={sighting}
      aspectRatio={1.5}
      alt={dotted(sighting.airlineName, sighting.typeName)}
    >
      <HStack wrap justify="flex-end" style={styles.captions}>
        {isSimulated(sighting.source) && <Badge tone="photo" label={t('demoFlights')} />}
        {photoCredit ? (
          <Touchable href={`/post/${photoCredit.postId}`} style={styles.credit}>
            <Badge tone="photo" label={t('photoBy', { name: photoCredit.authorName })} />
          </Touchable>
        ) : picture ? (
          <PictureCredit picture={picture} />
        ) : (
          <Badge tone="photo" label={t('illustration')} />
        )}
      </HStack>
    </FlightPicture>
  );
}

export function FlightScreen({ cards, routeButton }: FlightScreenProps) {
  const t = useTexts();
  const now = useNow();
  const language = useLanguage();
  const query = useSighting(useLocalSearchParams<{ id: string }>().id);
  const sighting = query.data;

  if (!sighting) {
    return (
      <Screen title={t('flight')}>
        {isNotFound(query.error) ? (
          <EmptyState text={t('expired')} action={{ label: t('toToday'), href: '/today' }} />
        ) : (
          <StateView query={query}>{() => null}</StateView>
        )}
      </Screen>
    );
  }

  // A tip has a card of its own.
  const doubt =
    sighting.certainty !== 'tip' && (doubtText(sighting, language) ?? (sighting.inferred && t('inferred')));
  const title = dotted(nameOf(sighting), sighting.airport);
  return (
    <Screen
      over="photo"
      padded={false}
      title={title}
      onRefresh={query.refetch}
      actions={
        <IconButton
          variant="photo"
          icon={Share}
          label={t('share')}
          onPress={() => shareWithChats(`/flight/${sighting.id}`, title)}
        />
      }
      footer={
        <HStack wrap>
          <Button
            grow
            variant="secondary"
            icon={Bell}
            label={t('setAlert')}
            onPress={() => offerAlerts(sighting)}
          />
          {routeButton(sighting)}
        </HStack>
      }
    >
      <Hero sighting={sighting} />
      <VStack gap="lg" style={styles.body}>
        <FlightSummary sighting={sighting} now={now} />
        {!!doubt && !isWithdrawn(sighting.status) && <Notice icon={Radar} text={doubt} />}
        {cards(sighting)}
        <FlightFacts sighting={sighting} now={now} />
        {!!sighting.registration && (
          <FlightAircraft registration={sighting.registration} exceptId={sighting.id} />
        )}
        <SourceCredit source={sighting.source} />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    minHeight: size.target,
    alignContent: 'center',
  },
  credit: { minHeight: size.target, flexShrink: 1, justifyContent: 'center' },
  body: { paddingHorizontal: space.gutter },
});
