import type { Airport } from '../aircraft/airport.ts';
import { airportByCode } from '../aircraft/airports.ts';
import { iso } from '../time/iso.ts';
import { HOUR_MS, MINUTE_MS } from '../time/units.ts';
import { fieldAt, heightAbove, type LinedUp } from './fields.ts';
import { km, LEVEL_FEET_PER_MINUTE, type Fix } from './report.ts';
import type { Flight, Track } from './track.ts';

const CLIMB_FEET_PER_MINUTE = 2200;
export const CLIMB_OUT = { km: 8, feet: 4000 };
const RUNWAY_MEMORY_MS = 8 * MINUTE_MS;
/** An aircraft that turns up on the ground any later than expected may have been elsewhere in between. */
export const LATEST_LANDING_MS = 1.5 * HOUR_MS;

const UNKNOWN_FLIGHT: Flight = {
  callsign: null,
  from: null,
  to: null,
  takeOff: null,
  landing: null,
  takeOffRunway: null,
  landingRunway: null,
  planned: null,
};

const runwayAt = (airport: string, time: number, linedUp: LinedUp | null) =>
  linedUp?.airport === airport && Math.abs(time - linedUp.time) <= RUNWAY_MEMORY_MS ? linedUp.runway : null;

/** How long an aircraft takes between a field and a fix, either way. It is slow near the ground. */
export function flyingTime(field: Airport, fix: Fix) {
  const way = km(field, fix);
  return (way / 13 + 7 * Math.min(1, Math.max(0, way - 2) / 60)) * MINUTE_MS;
}

function takeOffFrom(field: Airport, { last, stood, linedUp }: Track): Flight {
  const climbing = (heightAbove(field, last) / CLIMB_FEET_PER_MINUTE) * MINUTE_MS;
  const sinceLiftOff = km(field, last) < CLIMB_OUT.km ? climbing : flyingTime(field, last);
  const time = Math.max(last.time - Math.max(0, sinceLiftOff), stood?.time ?? 0);
  return {
    ...UNKNOWN_FLIGHT,
    from: field.code,
    takeOff: iso(time),
    takeOffRunway: runwayAt(field.code, time, linedUp),
  };
}

/** The field that an aircraft is climbing out of, for one that was not heard on the ground. */
export function fieldLeft(fix: Fix) {
  const field = (fix.feetPerMinute ?? 0) > 2 * LEVEL_FEET_PER_MINUTE ? fieldAt(fix, CLIMB_OUT.km) : undefined;
  const isLeaving = field && field.size > 1 && heightAbove(field, fix) < CLIMB_OUT.feet;
  return isLeaving ? field : undefined;
}

export function startFlight(track: Track): Track {
  const { last, stood } = track;
  const stoodAt = airportByCode(stood?.airport ?? '');
  // After a long silence it may have flown other legs.
  const isFromThere =
    stood && stoodAt && last.time - stood.time < flyingTime(stoodAt, last) + LATEST_LANDING_MS;
  const from = isFromThere ? stoodAt : fieldLeft(last);
  return { ...track, flight: from ? takeOffFrom(from, track) : UNKNOWN_FLIGHT, stood: null, bound: null };
}

export function land(track: Track, airport: string, time: number): Flight {
  const landingRunway = runwayAt(airport, time, track.linedUp);
  return { ...(track.flight ?? UNKNOWN_FLIGHT), to: airport, landing: iso(time), landingRunway };
}
