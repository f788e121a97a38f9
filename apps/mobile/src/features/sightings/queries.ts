import type { Views } from '@spotter/domain/api/change';
import { scanFinished } from '@spotter/domain/sightings/broadcasts';
import { previewOf } from '@spotter/domain/sightings/preview';
import { isComing } from '@spotter/domain/sightings/timing';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { invalidate, useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useBroadcast } from '@/platform/server/broadcasts';
import { useMe } from '@/platform/session/me';

/** After a scan every open app asks at once, so each waits a moment of its own. */
const SPREAD_MS = 2000;

export function useRefreshAfterScan(...keys: Views[]) {
  const refresh = () => invalidate(...keys);
  useBroadcast(scanFinished, () => setTimeout(refresh, Math.random() * SPREAD_MS), 'community');
}

export function useToday() {
  useRefreshAfterScan('GET /today');
  return useApiQuery('GET /today');
}

export function useNextHighlights(count: number) {
  useRefreshAfterScan('GET /today/preview');
  const now = useNow();
  const airport = useMe().homeAirport ?? undefined;
  const query = useApiQuery(
    'GET /today/preview',
    { query: { airport } },
    { refetchInterval: 15 * MINUTE_MS },
  );
  const coming = query.data?.highlights.filter((sighting) => isComing(sighting, now)) ?? [];
  return { query, sightings: previewOf(coming, airport, count) };
}

export function useSighting(id: string) {
  useRefreshAfterScan('GET /sightings', 'GET /sightings/:id');
  return useApiQuery('GET /sightings/:id', { params: { id } });
}
