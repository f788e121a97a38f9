import type { Direction } from '@spotter/domain/sightings/flight-record';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreferences } from '@/platform/device/preferences';
import { useMe } from '@/platform/session/me';

export interface TodayFilter {
  airport?: string;
  direction?: Direction;
}

/** A link such as `/today?airport=FRA` decides, else the member's last choice, else their home airport. */
export function useTodayFilter(): [TodayFilter, (change: TodayFilter) => void] {
  const { id, homeAirport } = useMe();
  const { airport, direction } = useLocalSearchParams<{ airport?: string; direction?: string }>();
  const linked: TodayFilter = {
    airport: typeof airport === 'string' && airport ? airport.toUpperCase() : undefined,
    direction: direction === 'arr' || direction === 'dep' ? direction : undefined,
  };
  // Another member on this device, or a new home airport, starts afresh.
  const owner = `${id} ${homeAirport}`;
  const { today } = usePreferences();
  const kept = today?.owner === owner ? today.filter : { airport: homeAirport ?? undefined };
  const filter = linked.airport || linked.direction ? linked : kept;

  function change(part: TodayFilter) {
    const next = { ...filter, ...part };
    usePreferences.setState({ today: { owner, filter: next } });
    router.setParams({ airport: next.airport, direction: next.direction });
  }
  return [filter, change];
}

export const applyFilter = (sightings: ListedSighting[], { airport, direction }: TodayFilter) =>
  sightings.filter(
    (each) => (!airport || each.airport === airport) && (!direction || each.direction === direction),
  );
