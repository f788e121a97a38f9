import type { Direction } from '@spotter/domain/sightings/flight-record';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { router, useLocalSearchParams } from 'expo-router';

export interface TodayFilter {
  airport?: string;
  direction?: Direction;
}

/** Kept in the address, so that `/today?airport=FRA` is a link. */
export function useTodayFilter(): [TodayFilter, (change: TodayFilter) => void] {
  const { airport, direction } = useLocalSearchParams<{ airport?: string; direction?: string }>();
  const filter: TodayFilter = {
    airport: typeof airport === 'string' && airport ? airport.toUpperCase() : undefined,
    direction: direction === 'arr' || direction === 'dep' ? direction : undefined,
  };
  return [filter, (change) => router.setParams({ ...change })];
}

export const applyFilter = (sightings: ListedSighting[], { airport, direction }: TodayFilter) =>
  sightings.filter(
    (each) => (!airport || each.airport === airport) && (!direction || each.direction === direction),
  );
