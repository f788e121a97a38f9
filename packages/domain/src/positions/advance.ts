import { airportByCode } from '../aircraft/airports.ts';
import { MINUTE_MS } from '../time/units.ts';
import { canClimb, cleanFix } from './clean-fix.ts';
import { fieldAt, heightAbove, linedUpWith } from './fields.ts';
import { CLIMB_OUT, fieldLeft, flyingTime, land, LATEST_LANDING_MS, startFlight } from './flight-ends.ts';
import { km, minutesBetween, type Fix } from './report.ts';
import type { Track } from './track.ts';

const TAXI_KNOTS = 50;
/** More than the weather usually shifts a barometric altitude. */
const CLEAR_OF_GROUND_FEET = 600;
/** Higher than the final approach to Samedan. */
const ABOVE_ALL_RUNWAYS_FEET = 9500;
/** The least in which an aircraft can land and leave again. */
const TURNAROUND_MINUTES = 20;
const LONGEST_GAP_MINUTES = 12 * 60;
const SHORT_FINAL = { km: 2, feet: 600 };
/** An aircraft that goes around is heard again well within this time. */
const SILENCE_MS = 10 * MINUTE_MS;

function comeToRest(track: Track, fix: Fix): Track {
  const field = fieldAt(fix);
  const { last } = track;
  const rested = {
    ...track,
    last: { ...fix, onGround: true, altitudeFeet: null },
    stood: { airport: field?.code ?? null, time: fix.time },
    bound: null,
  };
  if (last.onGround) return rested;
  if (
    last.altitudeFeet !== null &&
    !canClimb(last.altitudeFeet, field?.elevationFeet ?? 0, minutesBetween(last, fix))
  )
    return track;
  const expected = field ? last.time + Math.max(flyingTime(field, last), MINUTE_MS / 4) : -Infinity;
  const isSeen = field && fix.time - expected <= LATEST_LANDING_MS;
  return { ...rested, flight: isSeen ? land(track, field.code, Math.min(expected, fix.time)) : null };
}

/** Not every feed flags the ground, so a slow aircraft low over a field counts too. A low pass is too fast for that. */
function isAtRest(fix: Fix, known: Track | null) {
  const isSlow = (fix.knots ?? 0) < TAXI_KNOTS;
  // Stray ground flags come even at cruising speed.
  if (fix.onGround) return (fix.knots ?? 0) < 2 * TAXI_KNOTS || fieldAt(fix) !== undefined;
  // With nothing to compare a first fix to, it is in the air at a field only if it is high, or on a runway's line.
  const field = isSlow || !known ? fieldAt(fix) : undefined;
  if (!field) return false;
  const isLow = heightAbove(field, fix) < CLEAR_OF_GROUND_FEET;
  return isSlow ? isLow || known?.last.onGround !== false : isLow && !linedUpWith(fix);
}

function withRunway(track: Track, fix: Fix): Track {
  const isCandidate = (fix.knots ?? 0) >= TAXI_KNOTS && (fix.altitudeFeet ?? 0) < ABOVE_ALL_RUNWAYS_FEET;
  const linedUp = isCandidate ? linedUpWith(fix) : undefined;
  return linedUp ? { ...track, linedUp } : track;
}

function leaveGround(track: Track, fix: Fix): Track {
  const field = airportByCode(track.stood?.airport ?? '');
  if (field && km(field, fix) < CLIMB_OUT.km) {
    if (heightAbove(field, fix) < CLEAR_OF_GROUND_FEET) return { ...track, last: { ...fix, onGround: true } };
    if (!canClimb(field.elevationFeet, fix.altitudeFeet ?? 0, minutesBetween(track.last, fix))) return track;
  }
  return startFlight({ ...track, last: fix });
}

/** A gap in reception is no landing, unless the aircraft comes out of it as another flight. */
function isAnotherFlight({ last, flight }: Track, fix: Fix, callsign: string | null) {
  const gap = minutesBetween(last, fix);
  if (gap < TURNAROUND_MINUTES) return false;
  const isRenamed = Boolean(callsign && flight?.callsign) && callsign !== flight?.callsign;
  return isRenamed || gap > LONGEST_GAP_MINUTES || fieldLeft(fix) !== undefined;
}

function move(known: Track | null, reported: Fix, callsign: string | null): Track | null {
  const fix = known ? cleanFix(reported, known.last) : reported;
  if (!fix) return known;
  const before = known ?? {
    last: { ...fix, onGround: true },
    stood: null,
    linedUp: null,
    flight: null,
    bound: null,
  };
  const wasOnGround = before.last.onGround;
  // A first fix on the ground can carry the course and speed of another place.
  const track = known || !fix.onGround ? withRunway(before, fix) : before;
  if (isAtRest(fix, known)) return comeToRest(track, fix);
  if (fix.onGround || fix.altitudeFeet === null) return known;
  if (wasOnGround) return leaveGround(track, fix);
  return isAnotherFlight(track, fix, callsign)
    ? startFlight({ ...track, last: fix })
    : { ...track, last: fix };
}

/** Moves a track on by one fix. Its `flight` is another object whenever a take-off or a landing has come of it. */
export function advance(known: Track | null, fix: Fix, callsign: string | null): Track | null {
  const track = move(known, fix, callsign);
  if (!track?.flight || track.last.onGround || !callsign || callsign === track.flight.callsign) return track;
  return { ...track, flight: { ...track.flight, callsign } };
}

/** Few receivers hear the ground. An aircraft that fell silent on short final, and stayed so, has landed. */
export function settle(track: Track, now: number): Track {
  const { last, linedUp } = track;
  const hasLanded =
    !last.onGround &&
    now - last.time >= SILENCE_MS &&
    linedUp?.time === last.time &&
    linedUp.heightFeet < SHORT_FINAL.feet &&
    Math.abs(linedUp.pastThresholdKm) < SHORT_FINAL.km &&
    (last.feetPerMinute ?? 0) < 0;
  if (!hasLanded) return track;
  const time = last.time + MINUTE_MS / 4;
  return {
    ...track,
    last: { ...last, onGround: true, altitudeFeet: null },
    stood: { airport: linedUp.airport, time },
    flight: land(track, linedUp.airport, time),
    bound: null,
  };
}
