import type { Point } from '../api/schemas.ts';
import { angleBetween, bearing } from '../geo/sphere.ts';
import { km, KM_PER_NAUTICAL_MILE, LEVEL_FEET_PER_MINUTE } from '../positions/report.ts';
import { MINUTE_MS } from '../time/units.ts';
import type { Position } from './flight-record.ts';

export interface Flying extends Position {
  knots: number;
  /** Positive in a climb. */
  feetPerMinute: number;
}

/** Within this distance an arrival is vectored, and may point anywhere. */
const TERMINAL_AREA_KM = 80;
/** This close to its destination, no arrival still climbs. */
const DESCENT_KM = 250;
const MAX_COURSE_ERROR = 45;
/** Half as steep again as the usual descent of three degrees. */
const MAX_DESCENT_FEET_PER_KM = 260;
const APPROACH_FEET = 8000;
/** Above every holding pattern. */
const CRUISE_FEET = 28_000;
const JET_CRUISE_KNOTS = 430;
const APPROACH_MINUTES = 10;

const maxDetour = (length: number) => TERMINAL_AREA_KM * 1.5 + length * 0.15;
const descends = ({ feetPerMinute }: Flying) => feetPerMinute < -LEVEL_FEET_PER_MINUTE;
const isTooHigh = ({ altitudeFeet }: Flying, left: number) =>
  altitudeFeet > APPROACH_FEET + left * MAX_DESCENT_FEET_PER_KM;
const landsElsewhere = (aircraft: Flying, left: number) =>
  descends(aircraft) && aircraft.altitudeFeet < APPROACH_FEET && left > 2 * TERMINAL_AREA_KM;

/** How many kilometres longer the leg is by way of the aircraft, or null if the aircraft cannot be flying it. */
function detourOf(aircraft: Flying, from: Point, to: Point) {
  const [flown, left, length] = [km(from, aircraft), km(aircraft, to), km(from, to)];
  const detour = flown + left - length;
  if (detour > maxDetour(length)) return null;

  const climbs = aircraft.feetPerMinute > LEVEL_FEET_PER_MINUTE;
  const leavesAgain = climbs && left < DESCENT_KM && left < flown;
  if (isTooHigh(aircraft, left) || landsElsewhere(aircraft, left) || leavesAgain) return null;

  const courseError = angleBetween(aircraft.track, bearing(aircraft, to));
  const isOnCourse =
    left > TERMINAL_AREA_KM ? courseError <= MAX_COURSE_ERROR : descends(aircraft) || courseError <= 90;
  return isOnCourse ? detour : null;
}

function minutesTo(aircraft: Flying, airport: Point) {
  const left = km(aircraft, airport);
  // The speed of a climb says little about a long flight.
  const isClimbingOut = aircraft.feetPerMinute > LEVEL_FEET_PER_MINUTE && left > 500;
  const knots = isClimbingOut ? Math.max(aircraft.knots, JET_CRUISE_KNOTS) : aircraft.knots;
  return (
    (left / (knots * KM_PER_NAUTICAL_MILE)) * 60 + APPROACH_MINUTES * Math.min(1, left / TERMINAL_AREA_KM)
  );
}

/**
 * The leg of a callsign's habitual route that the aircraft is flying, with its landing time to the minute.
 * Routes go stale and callsigns are reused, so a leg counts only if position, course and height all fit it.
 */
export function inferLanding<Stop extends Point>(aircraft: Flying, route: (Stop | undefined)[]) {
  const [leg] = route
    .flatMap((to, index) => {
      const from = route[index - 1];
      const detour = from && to && from !== to ? detourOf(aircraft, from, to) : null;
      return from && to && detour !== null ? [{ from, to, detour }] : [];
    })
    .sort((a, b) => a.detour - b.detour);
  if (!leg) return null;
  const minute = Math.round(Date.parse(aircraft.at) / MINUTE_MS + minutesTo(aircraft, leg.to));
  return { from: leg.from, to: leg.to, at: new Date(minute * MINUTE_MS).toISOString() };
}

/**
 * Whether an aircraft that seemed bound for the airport at `last` plainly is not. This asks more than that a leg no
 * longer fits, which a holding pattern or a way round a storm also brings about.
 */
export function goesElsewhere(aircraft: Flying, last: Point, airport: Point) {
  const left = km(aircraft, airport);
  const before = km(last, airport);
  const hasStrayed =
    left > TERMINAL_AREA_KM * 1.5 &&
    km(last, aircraft) + left - before > maxDetour(before) &&
    angleBetween(aircraft.track, bearing(aircraft, airport)) > MAX_COURSE_ERROR;
  const overflies = aircraft.altitudeFeet >= CRUISE_FEET && !descends(aircraft) && isTooHigh(aircraft, left);
  return hasStrayed || overflies || landsElsewhere(aircraft, left);
}
