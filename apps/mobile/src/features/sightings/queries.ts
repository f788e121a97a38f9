import { scanFinished } from '@spotter/domain/sightings/events';
import { useLiveEvent } from '@/platform/live';
import { invalidate, useApiQuery } from '@/platform/queries';

/** After a scan every open app asks at once, so each waits a moment of its own. */
const SPREAD_MS = 2000;

function useRefreshAfterScan() {
  const refresh = () => invalidate('GET /today', 'GET /sightings', 'GET /sightings/:id');
  useLiveEvent(scanFinished, () => setTimeout(refresh, Math.random() * SPREAD_MS), 'community');
}

export function useToday() {
  useRefreshAfterScan();
  return useApiQuery('GET /today');
}

export function useSighting(id: string) {
  useRefreshAfterScan();
  return useApiQuery('GET /sightings/:id', { params: { id } });
}
