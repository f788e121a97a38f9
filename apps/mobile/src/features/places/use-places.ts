import { placesRefreshed } from '@spotter/domain/places/endpoints';
import type { PlaceCategory } from '@spotter/domain/places/place';
import { useIsFocused } from 'expo-router';
import { useApiQuery } from '@/platform/data/queries';
import { useBroadcast } from '@/platform/server/broadcasts';
import { isGoogleMap } from '@/ui/map';

export function usePlaces(airport: string, categories: PlaceCategory[]) {
  const focused = useIsFocused();
  const stored = useApiQuery('GET /places', { query: { airport } }, { refetchInterval: focused && 120_000 });
  useBroadcast(placesRefreshed, (event) => event.airport === airport && stored.refetch(), 'community');
  // The first import can end before the live channel is joined.
  useApiQuery(
    'GET /places',
    { query: { airport } },
    { enabled: stored.data?.loading === true, refetchInterval: 2000 },
  );

  // Each call is billed, so Google is asked only about a category that is chosen alone.
  const [category = 'fuel'] = categories;
  const asksGoogle = isGoogleMap && stored.data?.googleEnabled === true && categories.length === 1;
  const google = useApiQuery(
    'GET /places/google',
    { query: { airport, category } },
    { enabled: asksGoogle, persist: false, staleTime: 600_000 },
  );

  const all = (asksGoogle && google.data?.items.length ? google.data.items : stored.data?.items) ?? [];
  return {
    stored,
    places: all.filter((place) => categories.length === 0 || categories.includes(place.category)),
  };
}
