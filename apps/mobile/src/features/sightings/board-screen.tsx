import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Direction } from '@spotter/domain/sightings/flight-record';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { ChipRow } from '@/ui/controls/chip';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { NotFound } from '@/ui/status/state-view';
import { DirectionChips } from './direction-chips';
import { isSimulated } from './flight-words';
import { ForesightNote } from './foresight-note';
import { useRefreshAfterScan } from './queries';
import { SightingRow } from './sighting-row';
import { useTexts } from './texts';

/** Everything that lands or leaves at one airport, for the wait between highlights. */
export function BoardScreen() {
  const t = useTexts();
  const airport = useLocalSearchParams<{ airport: string }>().airport.toUpperCase();
  const [direction, setDirection] = useState<Direction>();
  const flights = useApiPages('GET /sightings', { query: { airport, direction } }, { keepPrevious: true });
  useRefreshAfterScan('GET /sightings');
  const isDemo = isSimulated(flights.data?.[0]?.source);
  return (
    <Screen
      title={t('flightsAt', { airport })}
      subtitle={isDemo ? t('demoFlights') : undefined}
      scroll={false}
    >
      {regionalAirport(airport) ? (
        <PagedList
          query={flights}
          header={
            <VStack gap="xs">
              <ChipRow>
                <DirectionChips value={direction} onChange={setDirection} />
              </ChipRow>
              {flights.data?.length === 0 && <ForesightNote />}
            </VStack>
          }
          empty={{
            text: t('noFlights'),
            action: { label: t('createAlert'), href: `/alerts/new?airport=${airport}` },
          }}
          renderItem={(sighting) => <SightingRow sighting={sighting} />}
        />
      ) : (
        <NotFound />
      )}
    </Screen>
  );
}
