import { movementsOfDay } from '@spotter/domain/logbook/day/observed';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { HOUR_MS } from '@spotter/domain/time/units';
import { useQuery } from '@tanstack/react-query';
import type { Page } from '@/platform/data/answers';
import { api } from '@/platform/server/api';
import type { DayBurst } from './types';

/** Room for a camera that is set to another zone, or to winter time. */
const MARGIN_MS = 12 * HOUR_MS;

async function allOf<Item>(load: (cursor?: string) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await load(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Together, so that a flight is never logged without a look at what the logbook has of it. */
async function loadDay(airport: string, from: string, to: string) {
  const days = { from: berlinDayOf(from), to: berlinDayOf(to) };
  const query = { from, to, limit: 500 };
  const [flights, observed, logged] = await Promise.all([
    allOf((cursor) => api('GET /sightings', { query: { ...query, airport, cursor } })),
    allOf((cursor) =>
      api('GET /airports/:airport/observed', { params: { airport }, query: { ...query, cursor } }),
    ),
    allOf((cursor) => api('GET /logbook/entries', { query: { ...days, cursor, limit: 100 } })),
  ]);
  return { movements: movementsOfDay(flights, observed), logged };
}

export function useMovements(airport: string | null, bursts: DayBurst[]) {
  const from = new Date((bursts[0]?.at ?? 0) - MARGIN_MS).toISOString();
  const to = new Date((bursts.at(-1)?.at ?? 0) + MARGIN_MS).toISOString();
  return useQuery({
    queryKey: ['movements of a day', airport, from, to],
    queryFn: () => loadDay(airport ?? '', from, to),
    enabled: airport !== null,
    // Suggestions must not change under the member's finger.
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}
