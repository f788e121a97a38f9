import { airlineOfFlight } from '../aircraft/airlines.ts';
import { airportByCode } from '../aircraft/airports.ts';
import { distanceMetres } from '../geo/sphere.ts';
import type { Leg } from '../legs/leg.ts';
import { remembering } from '../text/remembering.ts';
import { berlinClockOf } from '../time/berlin.ts';
import { HOUR_MS, MINUTE_MS } from '../time/units.ts';

/** A leg as the forecaster reads it. Codes are only compared, and times are epoch milliseconds. */
export interface Flown {
  registration: string;
  operator: string;
  /** A callsign, or else a flight number. */
  flight: string | null;
  type: string | null;
  from: string | null;
  to: string | null;
  takeOff: number;
  landing: number | null;
  /** How far Berlin's clock was ahead of UTC, since timetables keep their local times when the clocks change. */
  clockAhead: number;
}

/** A leg as it is stored, with either of its times unknown. */
export type Recorded = Omit<Flown, 'operator' | 'takeOff' | 'clockAhead'> & { takeOff: number | null };

const CRUISE_METRES_PER_MS = 820 / 3600;
const CLIMB_AND_APPROACH_MS = 20 * MINUTE_MS;
const ORDINARY_FLIGHT_MS = 90 * MINUTE_MS;

/** For a route that nobody was seen to fly from end to end. */
export function durationByDistance(from: string | null, to: string | null) {
  const [start, end] = [airportByCode(from ?? ''), airportByCode(to ?? '')];
  return start && end ? distanceMetres(start, end) / CRUISE_METRES_PER_MS + CLIMB_AND_APPROACH_MS : null;
}

/** Makes a reader that looks each airline and each hour's clock up once. */
export function flownReader() {
  const operatorOf = remembering(
    (flight) => airlineOfFlight(flight)?.icao ?? /^[A-Z]{3}|^\w\w/.exec(flight)?.[0],
  );
  const clockAheadAt = remembering(
    (hour: number) => Date.parse(`${berlinClockOf(hour * HOUR_MS)}Z`) - hour * HOUR_MS,
  );

  return ({ registration, flight, type, from, to, takeOff: seen, landing }: Recorded): Flown => {
    const takeOff = seen ?? Number(landing) - (durationByDistance(from, to) ?? ORDINARY_FLIGHT_MS);
    const operator = (flight && operatorOf(flight)) || registration;
    const clockAhead = clockAheadAt(Math.floor(takeOff / HOUR_MS));
    return { registration, operator, flight, type, from, to, takeOff, landing, clockAhead };
  };
}

export const recordedOf = ({
  registration,
  callsign,
  flightNo,
  typeIcao,
  from,
  to,
  takeOff,
  landing,
}: Leg): Recorded => ({
  registration,
  flight: callsign ?? flightNo,
  type: typeIcao,
  from,
  to,
  takeOff: takeOff ? Date.parse(takeOff) : null,
  landing: landing ? Date.parse(landing) : null,
});
