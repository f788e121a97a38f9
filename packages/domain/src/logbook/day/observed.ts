import type { ObservedMovement } from '../../legs/endpoints.ts';
import { entryOf } from '../../lists/entry-of.ts';
import type { Sighting } from '../../sightings/sighting.ts';
import { HOUR_MS } from '../../time/units.ts';
import { keyOf } from './suggestions.ts';
import type { TimedMovement } from './timing.ts';

export interface DayMovement
  extends
    TimedMovement,
    Pick<Sighting, 'flightNo' | 'typeIcao'>,
    Partial<Pick<Sighting, 'typeName' | 'airlineName'>> {
  /** Missing for one that was only observed. */
  sightingId?: string;
}

/** No aircraft lands twice at one airport within this time. */
const SAME_MOVEMENT_MS = HOUR_MS;

const sideOf = ({ registration, direction }: TimedMovement) => `${keyOf(registration)} ${direction}`;

/**
 * A day's flights and what was observed there, each movement once. The observed time goes before a guess, and before
 * a source's own where the aircraft was seen on the runway: otherwise it may be worked back from far away.
 */
export function movementsOfDay(flights: Sighting[], observed: ObservedMovement[]): DayMovement[] {
  const seen = observed.map((each) => ({ ...each, at: Date.parse(each.at) }));
  const seenOn = new Map<string, typeof seen>();
  for (const each of seen) entryOf(seenOn, sideOf(each), () => []).push(each);
  const unlisted = new Set(seen);

  const listed = flights
    .filter(({ status }) => status !== 'cancelled' && status !== 'diverted')
    .map((flight) => {
      const movement = { ...flight, sightingId: flight.id, at: Date.parse(flight.expectedAt) };
      const twin = seenOn
        .get(sideOf(movement))
        ?.find((each) => unlisted.has(each) && Math.abs(each.at - movement.at) < SAME_MOVEMENT_MS);
      if (!twin) return movement;
      unlisted.delete(twin);
      return twin.runway || flight.certainty !== 'confirmed' ? { ...movement, at: twin.at } : movement;
    });
  return [...listed, ...unlisted];
}
