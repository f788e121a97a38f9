import { MINUTE_MS } from '@spotter/domain/time/units';
import { useIsFocused } from 'expo-router';
import { useApiQuery } from '@/platform/data/queries';

/** Check-ins lapse without any event, so what shows them is read again each minute. */
const useMinutely = () => ({ refetchInterval: useIsFocused() && MINUTE_MS });

export const useSpots = (airport: string) => useApiQuery('GET /spots', { query: { airport } }, useMinutely());
export const useSpot = (id: string) => useApiQuery('GET /spots/:id', { params: { id } }, useMinutely());
