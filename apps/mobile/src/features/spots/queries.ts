import type { Spot } from '@spotter/domain/spots/spot';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useIsFocused } from 'expo-router';
import { invalidate, updateAnswers, useApiQuery } from '@/platform/data/queries';

/** Check-ins lapse without any event, so what shows them is read again each minute. */
const useMinutely = () => ({ refetchInterval: useIsFocused() && MINUTE_MS });

export const useSpots = (airport: string) => useApiQuery('GET /spots', { query: { airport } }, useMinutely());
export const useSpot = (id: string) => useApiQuery('GET /spots/:id', { params: { id } }, useMinutely());

export const refreshSpotLists = () =>
  invalidate(
    'GET /spots',
    'GET /spot-airports',
    'GET /airports/:airport/advice',
    'GET /airports/:airport/plan',
  );

/** Shows the spot that a write answered with, and reads it again: another write may have overtaken that answer. */
export function showChangedSpot(changed: Spot) {
  updateAnswers('GET /spots/:id', (spot) =>
    spot.id === changed.id ? changed : { ...spot, checkedIn: spot.checkedIn && !changed.checkedIn },
  );
  void invalidate('GET /spots/:id');
  void refreshSpotLists();
}
