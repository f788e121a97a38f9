import { placesRefreshed } from '@spotter/domain/places/endpoints';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useIsFocused } from 'expo-router';
import { useApiQuery } from '@/platform/data/queries';
import { useBroadcast } from '@/platform/server/broadcasts';

/** Check-ins lapse without any event, so what shows them is read again each minute. */
const useMinutely = () => ({ refetchInterval: useIsFocused() && MINUTE_MS });

/** The first member at an airport may look before its viewpoints have come. */
export const useViewpointsArriving = (airport: string, query: { refetch: () => unknown }) =>
  useBroadcast(placesRefreshed, (event) => event.airport === airport && query.refetch(), 'community');

export function useSpots(airport: string) {
  const spots = useApiQuery('GET /spots', { query: { airport } }, useMinutely());
  useViewpointsArriving(airport, spots);
  return spots;
}

export const useSpot = (id: string) => useApiQuery('GET /spots/:id', { params: { id } }, useMinutely());
