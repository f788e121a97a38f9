import { HOUR_MS } from '@spotter/domain/time/units';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/platform/server/api';
import type { DayBurst, Movement } from './types';

/** Room for a camera that is set to another zone, or to winter time. */
const MARGIN_MS = 12 * HOUR_MS;

async function loadMovements(airport: string, from: string, to: string) {
  const movements: Movement[] = [];
  let cursor: string | undefined;
  do {
    const page = await api('GET /sightings', { query: { airport, from, to, cursor, limit: 500 } });
    const flown = page.items.filter(({ status }) => status !== 'cancelled' && status !== 'diverted');
    movements.push(...flown.map((sighting) => ({ ...sighting, at: Date.parse(sighting.expectedAt) })));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return movements;
}

export function useMovements(airport: string | null, bursts: DayBurst[]) {
  const from = new Date((bursts[0]?.at ?? 0) - MARGIN_MS).toISOString();
  const to = new Date((bursts.at(-1)?.at ?? 0) + MARGIN_MS).toISOString();
  return useQuery({
    queryKey: ['movements of a day', airport, from, to],
    queryFn: () => loadMovements(airport ?? '', from, to),
    enabled: airport !== null,
    // Suggestions must not change under the member's finger.
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}
