import { airportByCode } from '../aircraft/airports.ts';
import { regionalAirports } from '../aircraft/regional-airports.ts';
import { registrationKey } from '../aircraft/registration.ts';
import type { Point } from '../api/schemas.ts';
import { SKY } from '../fence/sky.ts';
import { angleBetween, bearing } from '../geo/sphere.ts';
import { parseFlightNumber } from '../sightings/flight-number.ts';
import { MINUTE_MS } from '../time/units.ts';
import type { Want } from './planner.ts';
import { km, KM_PER_NAUTICAL_MILE, LEVEL_FEET_PER_MINUTE } from './report.ts';
import type { Airframe, Followed } from './track.ts';

/** What the livery list, members' rules and members' trips ask for. Within each list, the most wanted come first. */
export interface Watchlist {
  registrations: string[];
  /** Those of them whose take-off somebody waits for. */
  takeOffs: string[];
  types: string[];
  airlines: string[];
  callsigns: string[];
  /** Government aircraft that the military list lacks. */
  stateAddresses: string[];
}

/** Whether somebody waits for an aircraft, or it is a state's or rare. */
export function wantedBy(watchlist: Watchlist) {
  const registrations = new Set(watchlist.registrations.map(registrationKey));
  const beginnings = [...registrations].filter((key) => key.endsWith('*')).map((key) => key.slice(0, -1));
  const isListed = (key: string) =>
    registrations.has(key) || beginnings.some((start) => key.startsWith(start));
  return ({ registration, type, airline, isState }: Airframe, callsign: string | null) =>
    isState ||
    isListed(registrationKey(registration ?? '')) ||
    watchlist.types.includes(type ?? '') ||
    watchlist.callsigns.includes(callsign ?? '') ||
    watchlist.airlines.some(
      (code) => code === airline || parseFlightNumber(callsign ?? '')?.airline === code,
    );
}

const LIST_MINUTES = 25;
const TAKE_OFF_MINUTES = 10;
const DESCENT_MINUTES = 4;
const FENCE_MINUTES = 5;
const SELDOM_MINUTES = 120;
const CENTRE = { lat: 50, lng: 10.5 };
/** From the centre to beyond the furthest of the region's airports. */
const REGION_KM = 600;
/** The furthest that anyone needs to see ahead: a lead of four hours at a jet's speed. */
const HORIZON_KM = 3500;
const JET_KM_PER_MINUTE = 14;
/** An aircraft that stays silent for this long has landed or left the receivers' reach. The lists find it again. */
const LOST_MS = 20 * MINUTE_MS;
/** Airlines cannot be looked up, so they are found in two circles that cover the region and its approaches. */
const CIRCLES = ['51.6/9.2/250', '47.6/12.0/250'];
const EUROPEAN =
  /^([DFGI]|OE|HB|EI|EC|CS|PH|OO|LX|OY|SE|LN|OH|SP|OK|OM|HA|9H|9A|YL|LY|ES|YR|LZ|SX|TC|YU|S5|TF|5B)-/;
/** The service refuses a whole list for one odd character, such as the plus in a military serial. */
const PLAIN = /^[A-Za-z0-9-]+$/;

const watchedFields = regionalAirports.filter(({ watched }) => watched);
const kmToRegion = (point: Point) => Math.min(...watchedFields.map((field) => km(point, field)));

/** How soon a wanted aircraft in the air needs another look, or null if it is not coming. */
function minutesToNextLook({ track: { last, bound } }: Followed) {
  const descends = (last.feetPerMinute ?? 0) < -LEVEL_FEET_PER_MINUTE;
  if (bound?.certainty === 'confirmed') {
    if (!airportByCode(bound.airport)?.watched) return null;
    return LIST_MINUTES;
  }
  if (bound) return airportByCode(bound.airport)?.watched ? 2 * DESCENT_MINUTES : null;

  const isLeaving = angleBetween(last.track ?? 0, bearing(last, CENTRE)) > 90 && km(last, CENTRE) > REGION_KM;
  const away = kmToRegion(last);
  const feet = last.altitudeFeet ?? 0;
  if (isLeaving || away > HORIZON_KM / 3 || (feet < 10_000 && away > 100)) return null;
  // The field shows from about 13,000 feet and 80 km, and no descent gets there sooner than this.
  const untilLow = (feet - 13_000) / 2200;
  const untilNear = (away - 80) / JET_KM_PER_MINUTE;
  return Math.max(descends ? DESCENT_MINUTES : 2 * DESCENT_MINUTES, untilLow, untilNear);
}

/** A watched aircraft on the far side of the world can wait until it could be within the horizon. */
function minutesToNextListing(registration: string, aircraft: Followed | undefined, now: number) {
  if (!aircraft) return EUROPEAN.test(registration) ? LIST_MINUTES : SELDOM_MINUTES;
  const { last, bound } = aircraft.track;
  // While it is known to be on its way, it cannot start another flight.
  if (bound && Date.parse(bound.at) > now) return SELDOM_MINUTES;
  const away = km(last, CENTRE);
  if (away > HORIZON_KM) return Math.max(SELDOM_MINUTES, (away - HORIZON_KM) / JET_KM_PER_MINUTE);
  return away > HORIZON_KM / 2 ? 2 * LIST_MINUTES : LIST_MINUTES;
}

/** All that is worth a call, given the wanted aircraft as they were last seen. */
export function wantsOf(watchlist: Watchlist, wanted: Followed[], now: number): Want[] {
  const byKey = new Map(wanted.map((aircraft) => [registrationKey(aircraft.registration ?? ''), aircraft]));
  const listed = (by: Want['by'], values: string[]) =>
    values.map((value) => ({ by, value, everyMinutes: LIST_MINUTES }));

  const followed = wanted.flatMap((aircraft): Want[] => {
    const { last } = aircraft.track;
    const minutes = last.onGround ? null : minutesToNextLook(aircraft);
    if (minutes === null || now - last.time > minutes * MINUTE_MS + LOST_MS) return [];
    return [{ by: 'hex', value: aircraft.hex, everyMinutes: minutes, seenAt: last.time }];
  });
  const whole = watchlist.registrations.filter((value) => !value.endsWith('*'));
  const registrations = whole.map((value): Want => {
    const aircraft = byKey.get(registrationKey(value));
    const awaitsTakeOff = watchlist.takeOffs.includes(value) && aircraft?.track.last.onGround !== false;
    const everyMinutes = awaitsTakeOff ? TAKE_OFF_MINUTES : minutesToNextListing(value, aircraft, now);
    return { by: 'reg', value, everyMinutes, seenAt: aircraft?.track.last.time };
  });
  const addresses = new Set(followed.map(({ value }) => value));
  const states = watchlist.stateAddresses.filter((hex) => !addresses.has(hex));

  return [
    ...followed,
    ...listed('mil', ['']),
    ...listed('type', watchlist.types),
    ...listed('callsign', watchlist.callsigns),
    ...listed('point', watchlist.airlines.length > 0 ? CIRCLES : []),
    ...registrations,
    ...listed('hex', states).map((want) => ({ ...want, rides: true })),
  ].filter(({ by, value }) => by === 'point' || by === 'mil' || PLAIN.test(value));
}

/** A circle round each airport where somebody stands. They take turns, so that any number leaves the alerts their calls. */
export const fenceWants = (airports: Point[]): Want[] =>
  airports.map(({ lat, lng }) => ({
    by: 'point',
    value: `${lat.toFixed(2)}/${lng.toFixed(2)}/${Math.ceil(SKY.km / KM_PER_NAUTICAL_MILE)}`,
    everyMinutes: FENCE_MINUTES * airports.length,
  }));
