import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Direction } from '@spotter/domain/sightings/flight-record';
import { hasPassed } from '@spotter/domain/sightings/timing';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { ChipRow } from '@/ui/controls/chip';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { NotFound } from '@/ui/status/state-view';
import { BoardRow } from './board-row';
import { DirectionChips } from './direction-chips';
import { isSimulated } from './flight-words';
import { ForesightNote } from './foresight-note';
import { useRefreshAfterScan } from './queries';
import { SilenceNote } from './silence-note';
import { useTexts } from './texts';

/** All that is still to land or leave at one airport, for the wait between highlights. */
export function BoardScreen() {
  const t = useTexts();
  const airport = useLocalSearchParams<{ airport: string }>().airport.toUpperCase();
  const [direction, setDirection] = useState<Direction>();
  const flights = useApiPages(
    'GET /sightings',
    { query: { airport, direction, coming: true } },
    { keepPrevious: true },
  );
  useRefreshAfterScan('GET /sightings');
  const now = useNow();
  const isDemo = isSimulated(flights.data?.[0]?.source);
  return (
    <Screen
      title={t('flightsAt', { airport })}
      subtitle={isDemo ? t('demoFlights') : undefined}
      scroll={false}
    >
      {regionalAirport(airport) ? (
        <PagedList
          query={{ ...flights, data: flights.data?.filter((sighting) => !hasPassed(sighting, now)) }}
          header={
            <VStack gap="xs">
              <ChipRow>
                <DirectionChips value={direction} onChange={setDirection} />
              </ChipRow>
              <SilenceNote />
              {flights.data?.length === 0 && <ForesightNote />}
            </VStack>
          }
          empty={{
            text: t('noFlights'),
            action: { label: t('createAlert'), href: `/alerts/new?airport=${airport}` },
          }}
          renderItem={(sighting) => <BoardRow sighting={sighting} now={now} />}
        />
      ) : (
        <NotFound />
      )}
    </Screen>
  );
}
