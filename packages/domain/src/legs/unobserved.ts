import type { Sighting } from '../sightings/sighting.ts';
import { MINUTE_MS } from '../time/units.ts';
import { SAME_LEG_MINUTES, type Leg } from './leg.ts';

type Flight = Pick<Sighting, 'airport' | 'direction' | 'expectedAt' | 'status' | 'certainty'>;
type Flown = Pick<Leg, 'from' | 'to' | 'takeOff' | 'landing'>;

function isEndOf(leg: Flown, { airport, direction, expectedAt }: Flight) {
  const [place, time] = direction === 'arr' ? [leg.to, leg.landing] : [leg.from, leg.takeOff];
  const minutesApart = Math.abs(Date.parse(time ?? '') - Date.parse(expectedAt)) / MINUTE_MS;
  return place === airport && minutesApart <= SAME_LEG_MINUTES;
}

/** Whether a past flight adds to an aircraft's legs. A forecast or a tip that nothing has borne out is no history. */
export const addsToLegs = (flight: Flight, legs: Flown[]) =>
  flight.certainty === 'confirmed' &&
  flight.status !== 'cancelled' &&
  !legs.some((leg) => isEndOf(leg, flight));
