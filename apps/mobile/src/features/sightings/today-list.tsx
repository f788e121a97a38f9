import type { Today } from '@spotter/domain/sightings/endpoints';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { hasPassed } from '@spotter/domain/sightings/timing';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { Divider } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Icon } from '@/ui/pictures/icon';
import type { EmptyProps, QueryState } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { isSimulated } from './flight-words';
import { ForesightNote } from './foresight-note';
import { SightingRow } from './sighting-row';
import { SourceCredit } from './source-credit';
import { useTexts } from './texts';

type Group = 'liveries' | 'highlights' | 'moreHighlights' | 'elsewhere' | 'passed';

/** Each group's first line carries its heading. */
function linesOf(sightings: ListedSighting[], elsewhere: ListedSighting[], now: number) {
  const hasLiveries = sightings.some((sighting) => sighting.livery && !hasPassed(sighting, now));
  const others = hasLiveries ? 'moreHighlights' : 'highlights';
  const groupOf = (sighting: ListedSighting): Group => {
    if (hasPassed(sighting, now)) return 'passed';
    return sighting.livery ? 'liveries' : others;
  };
  return (['liveries', others, 'elsewhere', 'passed'] as const).flatMap((group) =>
    (group === 'elsewhere' ? elsewhere : sightings.filter((sighting) => groupOf(sighting) === group)).map(
      (sighting, index) => ({ id: sighting.id, sighting, heading: index === 0 ? group : undefined }),
    ),
  );
}

function Heading({ group, note }: { group: Group; note?: string }) {
  const t = useTexts();
  const isLivery = group === 'liveries';
  return (
    <HStack gap="xs" wrap style={styles.heading}>
      {isLivery && <Icon icon={Sparkles} color="livery" size={15} />}
      <Text
        variant="caption"
        strong
        role="heading"
        aria-level={2}
        color={isLivery ? 'livery' : 'muted'}
        style={styles.title}
      >
        {t(group)}
      </Text>
      {!!note && (
        <Text variant="label" color="muted">
          {note}
        </Text>
      )}
    </HStack>
  );
}

interface TodayListProps {
  query: QueryState<Today>;
  sightings: ListedSighting[];
  /** The member's alerted flights at other airports. */
  elsewhere: ListedSighting[];
  empty: EmptyProps;
  now: number;
}

export function TodayList({ query, sightings, elsewhere, empty, now }: TodayListProps) {
  const t = useTexts();
  const sources = query.data?.sources ?? [];
  const note = sources.some(({ name }) => isSimulated(name)) ? t('demoFlights') : undefined;
  const { error, isPaused, refetch } = query;
  return (
    <PagedList
      query={{ error, isPaused, refetch, data: query.data && linesOf(sightings, elsewhere, now) }}
      empty={empty}
      separator="none"
      renderItem={({ sighting, heading }, index) => (
        <>
          {heading ? <Heading group={heading} note={index === 0 ? note : undefined} /> : <Divider />}
          <SightingRow sighting={sighting} />
        </>
      )}
      ListFooterComponent={
        <VStack gap="none" style={styles.footer}>
          <ForesightNote />
          {sources.map(({ name }) => (
            <SourceCredit key={name} source={name} />
          ))}
        </VStack>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  title: { flexGrow: 1 },
  footer: { paddingTop: space.md },
});
