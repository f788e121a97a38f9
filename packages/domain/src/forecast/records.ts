import type { Reason } from '../sightings/certainty.ts';
import type { FlightRecord } from '../sightings/flight-record.ts';
import { berlinDayOf } from '../time/berlin.ts';
import { iso } from '../time/iso.ts';
import { HOUR_MS, MINUTE_MS } from '../time/units.ts';
import type { Forecast } from './forecast.ts';
import type { LegMemory } from './memory.ts';
import { cameTrue, withLandings, type Foretold } from './outcome.ts';

export const FORECAST_REASONS = ['returns', 'underway', 'rotation'] as const;

/** A movement that rests on an earlier forecast. */
export interface Standing extends Foretold {
  registration: string;
  farAirport: string | null;
  reason: Extract<Reason, { kind: (typeof FORECAST_REASONS)[number] }>;
}

/** A timetable's flight with its aircraft. */
export interface Named extends Foretold {
  registration: string;
  airlineIcao: string | null;
  farAirport: string | null;
}

/** As far as `reconcile` lets a forecast move and stay the same movement, with another far end and with the same. */
const REACH_MS = { visit: HOUR_MS, flight: 2 * HOUR_MS };
const SAME_FLIGHT_MS = 30 * MINUTE_MS;

const sideOf = ({ airport, direction }: Foretold) => `${airport} ${direction}`;

function reasonFor({ after, airport, direction, time, legsAhead }: Forecast): Reason {
  const [from, leftFor, leftAt] = [String(after.from), String(after.to), iso(after.takeOff)];
  if (legsAhead === 0) return { kind: 'underway', from, leftAt };
  // The wording has a time and no day.
  const isBack =
    direction === 'arr' &&
    legsAhead === 1 &&
    from === airport &&
    berlinDayOf(leftAt) === berlinDayOf(iso(time));
  return isBack ? { kind: 'returns', leftFor, leftAt } : { kind: 'rotation', from, leftFor, leftAt };
}

function recordOf(forecast: Forecast): FlightRecord {
  const { after, airport, direction, time, flight, farAirport } = forecast;
  const isCallsign = /^[A-Z]{3}/.test(flight ?? '');
  return {
    airport,
    direction,
    scheduledAt: iso(time),
    registration: after.registration,
    type: after.type,
    airlineIcao: after.operator,
    callsign: isCallsign ? flight : null,
    flightNo: isCallsign ? null : flight,
    farAirport,
    certainty: 'likely',
    reason: reasonFor(forecast),
  };
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = Map.groupBy(items, keyOf);
  return (key: string) => groups.get(key) ?? [];
}

function isSameMovement(standing: Standing, forecast: Forecast) {
  const isOtherFlight =
    standing.farAirport && forecast.farAirport && standing.farAirport !== forecast.farAirport;
  const reach = isOtherFlight ? REACH_MS.visit : REACH_MS.flight;
  return sideOf(standing) === sideOf(forecast) && Math.abs(standing.time - forecast.time) < reach;
}

/** Silence takes nothing back: the aircraft must have begun another leg, or ended its last one somewhere else. */
function hasDoneSomethingElse(standing: Standing, memory: LegMemory) {
  const { reason, registration, airport, time } = standing;
  const legs = memory.legsOf(registration);
  const last = legs.at(-1);
  if (!last || cameTrue(standing, withLandings(legs, time), REACH_MS.flight)) return false;
  const boundFor = reason.kind === 'underway' ? airport : reason.leftFor;
  return (
    last.takeOff > Date.parse(reason.leftAt) + SAME_FLIGHT_MS || (last.to !== null && last.to !== boundFor)
  );
}

interface Telling {
  memory: LegMemory;
  forecasts: Forecast[];
  isTold: (forecast: Forecast) => boolean;
  standing: Standing[];
  named: Named[];
}

/**
 * The forecast's board: what is sure enough, what was told and may still hold, and what is taken back. A movement
 * that was told stays through a dip in its chance, or members would hear it come and go.
 */
export function forecastRecords({ memory, forecasts, isTold, standing, named }: Telling): FlightRecord[] {
  const namedOn = groupBy(named, (each) => `${sideOf(each)} ${each.airlineIcao} ${each.farAirport}`);
  function isGivenToAnother({ after, ...forecast }: Forecast) {
    const flights = forecast.farAirport
      ? namedOn(`${sideOf(forecast)} ${after.operator} ${forecast.farAirport}`)
      : [];
    const near = flights.filter(({ time }) => Math.abs(time - forecast.time) <= SAME_FLIGHT_MS);
    return near.length > 0 && near.every(({ registration }) => registration !== after.registration);
  }

  const forecastsOf = groupBy(forecasts, ({ after }) => after.registration);
  const told = new Set(forecasts.filter((each) => isTold(each) && !isGivenToAnother(each)));
  const takenBack = standing.filter((each) => {
    const gapTo = ({ time }: Forecast) => Math.abs(time - each.time);
    const [renewed] = forecastsOf(each.registration)
      .filter((forecast) => isSameMovement(each, forecast))
      .sort((a, b) => gapTo(a) - gapTo(b));
    if (!renewed) return hasDoneSomethingElse(each, memory);
    if (isGivenToAnother(renewed)) return true;
    told.add(renewed);
    return false;
  });
  return [
    ...[...told].map(recordOf),
    ...takenBack.map(({ time, ...each }): FlightRecord => ({
      ...each,
      scheduledAt: iso(time),
      certainty: 'likely',
      status: 'cancelled',
    })),
  ];
}
