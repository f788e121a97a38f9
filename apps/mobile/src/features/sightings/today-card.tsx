import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDrawn } from '@/platform/hooks/use-drawn';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Skeleton } from '@/ui/status/skeleton';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';
import { DoubtLine } from './doubt-line';
import { FlightPicture } from './flight-picture';
import { nameOf } from './flight-words';
import { useNextHighlights } from './queries';
import { useTexts } from './texts';

const PLACES = [0, 1, 2];
const PICTURE_SHAPE = 1.9;
/** Below this, the long word would push its badge into a line of its own. */
const ROOMY_WIDTH = 390;

/** What is done at the airport with one hand, and so cannot wait behind a tab. */
function Shortcuts() {
  const t = useTexts();
  const { homeAirport } = useMe();
  return (
    <ChipRow wrap>
      {!!homeAirport && <Chip label={t('atFence')} href={`/fence/${homeAirport}`} />}
      <Chip icon={Plus} label={t('log')} href="/logbook/new" />
      <Chip icon={Plus} label={t('giveTip')} href="/tip/edit" />
    </ChipRow>
  );
}

export function TodayCard() {
  const t = useTexts();
  const format = useFormat();
  const now = useNow();
  const { query, sightings } = useNextHighlights(PLACES.length);
  // Pictures and times would hold up the feed's first frame: a browser's first clock time loads its locales.
  const isDrawn = useDrawn();
  const { data, isLoading } = query;
  const liveryCount = data?.liveryCount ?? 0;
  const counted = useWindowDimensions().width < ROOMY_WIDTH ? 'liveryCountShort' : 'liveryCount';

  const place = (index: number) => {
    const sighting = sightings[index];
    if (!sighting && !isLoading) return <VStack key={index} grow />;
    if (!sighting || !isDrawn) {
      return (
        <VStack key={index} grow gap="xs">
          <Skeleton width="100%" aspectRatio={PICTURE_SHAPE} radius="thumbnail" />
          <Skeleton width="70%" height={18} />
          <DoubtLine certainty={sighting?.certainty} />
        </VStack>
      );
    }
    const otherDay = format.otherDay(sighting.expectedAt, now, AIRPORT_ZONE);
    const time = format.time(sighting.expectedAt, AIRPORT_ZONE);
    return (
      <Touchable key={sighting.id} href={`/flight/${sighting.id}`} style={styles.place}>
        <View role="img" aria-label={dotted(nameOf(sighting), sighting.livery)}>
          <FlightPicture sighting={sighting} aspectRatio={PICTURE_SHAPE} radius="thumbnail" />
        </View>
        <Text variant="caption" mono strong>
          {otherDay && `${otherDay} `}
          {time}{' '}
          <Text mono color="muted">
            {sighting.airport}
          </Text>
        </Text>
        <DoubtLine certainty={sighting.certainty} />
      </Touchable>
    );
  };

  return (
    <Card testID="today-card" style={styles.card}>
      <Touchable href="/today" style={styles.heading}>
        <Text variant="headline">{t('inTheSky')}</Text>
        {liveryCount > 0 ? (
          <Badge tone="livery" label={t(counted, { count: liveryCount })} />
        ) : (
          <Text strong color="accent">
            {t('seeAll')}
          </Text>
        )}
      </Touchable>
      {(isLoading || sightings.length > 0) && <HStack align="flex-start">{PLACES.map(place)}</HStack>}
      {data && sightings.length === 0 && <Text color="muted">{t('nothingToday')}</Text>}
      <Shortcuts />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingTop: space.xs, paddingBottom: space.xs },
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  place: { flex: 1, gap: space.xs },
});
