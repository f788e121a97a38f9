import type { Airport } from '../aircraft/airport.ts';
import { airportByCode } from '../aircraft/airports.ts';
import { goesElsewhere, inferLanding, type Flying } from '../sightings/inbound.ts';
import { MINUTE_MS } from '../time/units.ts';
import { kmToGo, landingChances } from './descent.ts';
import { flyingTime } from './flight-ends.ts';
import { km, KM_PER_NAUTICAL_MILE, LEVEL_FEET_PER_MINUTE, type Fix } from './report.ts';
import type { Airframe, Bound, Track } from './track.ts';

/** A field is named at the first chance, and kept down to the second, so that a turn on the way withdraws nothing. */
const CHANCE = { toName: 0.55, toKeep: 0.06, toReplace: 0.75 };
const SLOWEST_KNOTS = 60;
const FINAL_KNOTS = 140;
/** An aircraft that climbs above this is not just going around. */
const GO_AROUND_FEET = 6000;

export function flyingOf({
  onGround,
  altitudeFeet,
  knots,
  track,
  feetPerMinute,
  lat,
  lng,
  time,
}: Fix): Flying | null {
  if (onGround || altitudeFeet === null || track === null || knots === null || knots < SLOWEST_KNOTS)
    return null;
  return {
    lat,
    lng,
    at: new Date(time).toISOString(),
    altitudeFeet,
    knots,
    track,
    feetPerMinute: feetPerMinute ?? 0,
  };
}

const positionOf = ({ lat, lng, track, altitudeFeet, at }: Flying) => ({ lat, lng, track, altitudeFeet, at });

function landingTime(aircraft: Flying, field: Airport) {
  const way = Math.max(km(aircraft, field), kmToGo(aircraft, field));
  const kmPerMinute = (((aircraft.knots + FINAL_KNOTS) / 2) * KM_PER_NAUTICAL_MILE) / 60;
  return new Date(
    Math.ceil(Date.parse(aircraft.at) / MINUTE_MS + way / kmPerMinute) * MINUTE_MS,
  ).toISOString();
}

/** The field that the aircraft is coming down to, going by its descent alone. */
function descendsTo(aircraft: Flying, airframe: Airframe, named: string | undefined) {
  const descends = aircraft.feetPerMinute < -LEVEL_FEET_PER_MINUTE;
  if (!descends && !named) return undefined;
  const chances = landingChances(aircraft, airframe);
  const [best] = chances;
  if (descends && best && best.chance >= (named ? CHANCE.toReplace : CHANCE.toName)) return best.field;

  const kept = chances.find(({ field }) => field.code === named);
  if (!kept) return undefined;
  const climbsAway =
    aircraft.feetPerMinute > LEVEL_FEET_PER_MINUTE &&
    aircraft.altitudeFeet - kept.field.elevationFeet > GO_AROUND_FEET;
  const isInCircuit = km(aircraft, kept.field) < 30;
  return !climbsAway && (kept.chance >= CHANCE.toKeep || isInCircuit) ? kept.field : undefined;
}

/** No vector, hold or early descent leaves an aircraft this low so far out. */
const isTooLowFor = (aircraft: Flying, field: Airport) =>
  km(aircraft, field) > 30 + 3 * kmToGo(aircraft, field);

function whereTo(
  aircraft: Flying,
  track: Track,
  airframe: Airframe,
  onRoute: { at: string } | null,
): Bound | null {
  const { bound, flight } = track;
  const position = positionOf(aircraft);
  const planned = airportByCode(flight?.planned?.to ?? '');
  const named = bound?.certainty === 'likely' ? bound.airport : undefined;
  const mayTurnAway = !planned || named !== undefined || isTooLowFor(aircraft, planned);
  const field = mayTurnAway ? descendsTo(aircraft, airframe, named) : undefined;

  if (field) {
    const certainty = field.code === planned?.code ? 'confirmed' : 'likely';
    return { airport: field.code, at: landingTime(aircraft, field), certainty, position };
  }
  if (!planned) return null;
  if (onRoute) return { airport: planned.code, at: onRoute.at, certainty: 'confirmed', position };
  return bound?.certainty === 'confirmed' && !goesElsewhere(aircraft, bound.position, planned) ? bound : null;
}

/** Works out from the latest fix where an aircraft will land: by its callsign's route, or else by its descent. */
export function aim(track: Track, airframe: Airframe, route: (Airport | undefined)[]): Track {
  const aircraft = flyingOf(track.last);
  let { flight } = track;
  if (!aircraft || !flight) return track;

  const onRoute = inferLanding(aircraft, route);
  if (onRoute && (onRoute.to.code !== flight.planned?.to || !flight.takeOff)) {
    const { from, to } = onRoute;
    const estimated = new Date(track.last.time - flyingTime(from, track.last)).toISOString();
    // On a route with stops, another leg is another flight.
    const start =
      flight.takeOff && flight.planned?.to !== from.code
        ? {}
        : { takeOff: estimated, takeOffRunway: null, from: from.code };
    flight = { ...flight, ...start, to: to.code, planned: { from: from.code, to: to.code } };
  }
  return { ...track, flight, bound: whereTo(aircraft, { ...track, flight }, airframe, onRoute) };
}
