import { z } from 'zod';
import { instant, type Point } from '../api/schemas.ts';
import { destination } from '../geo/sphere.ts';
import { KM_PER_NAUTICAL_MILE } from '../positions/report.ts';
import { direction } from '../sightings/flight-record.ts';
import { HOUR_MS, MINUTE_MS } from '../time/units.ts';

const text = z.string().nullable();
const figure = z.number().nullable();

/** The best first. */
const positionSource = z.enum(['receiver', 'demo', 'adsb.lol']);

/** Public facts only: it goes to every member, and names no receiver. */
const nearbyAircraft = z.object({
  hex: z.string(),
  callsign: text,
  registration: text,
  type: text,
  airline: text,
  livery: text,
  isState: z.boolean(),
  lat: z.number(),
  lng: z.number(),
  /** Above the airport. Null on the ground. */
  heightFeet: figure,
  knots: figure,
  track: figure,
  seenAt: instant,
  source: positionSource,
  /** Its landing or take-off here. The runway is named once it was seen on the centre line. */
  movement: z.object({ direction, at: instant, runway: text, farAirport: text }).nullable(),
});

export const sky = z.object({ aircraft: z.array(nearbyAircraft) });

export type PositionSource = z.infer<typeof positionSource>;
export type NearbyAircraft = z.infer<typeof nearbyAircraft>;
export type Sky = z.infer<typeof sky>;

/** About the last quarter of an hour of an approach. */
export const SKY = { km: 80, feet: 20_000, aircraft: 30 };
/** An open screen asks again this often, which keeps its airport's broadcasts coming. */
export const RENEW_MS = MINUTE_MS;

/** Tracks move on once a minute, and adsb.lol is asked only every few. */
const LIFE_MS = { receiver: 1.5 * MINUTE_MS, demo: 1.5 * MINUTE_MS, 'adsb.lol': 10 * MINUTE_MS };
/** Any longer, and an aircraft may have turned. */
export const RECKONED_MS = 30_000;
/** After a pass: time enough to put the camera down and log it. */
export const LINGER_MS = 5 * MINUTE_MS;
/** Several receivers each bring a slightly newer fix, which is not worth a broadcast. */
const NEWS_MS = 2000;

export const ageOf = ({ seenAt }: Pick<NearbyAircraft, 'seenAt'>, now: number) =>
  Math.max(0, now - Date.parse(seenAt));

const sinceLanding = ({ movement }: NearbyAircraft, now: number) =>
  movement?.direction === 'arr' ? now - Date.parse(movement.at) : null;

/** Few receivers hear the ground, so one that fell silent on final is kept as the landing that it was. */
export const isCurrent = (aircraft: NearbyAircraft, now: number) =>
  ageOf(aircraft, now) <= LIFE_MS[aircraft.source] ||
  (!!aircraft.movement?.runway && (sinceLanding(aircraft, now) ?? Infinity) <= LINGER_MS);

/** Then it is no longer where it was last heard. */
export const hasLandedUnheard = (aircraft: NearbyAircraft, now: number) =>
  Math.min(ageOf(aircraft, now), sinceLanding(aircraft, now) ?? 0) > RECKONED_MS;

/** The freshest of those that the best source hears. */
export function bestOf(nearby: NearbyAircraft[]): NearbyAircraft | undefined {
  const rank = ({ source }: NearbyAircraft) => positionSource.options.indexOf(source);
  return [...nearby].sort((a, b) => rank(a) - rank(b) || b.seenAt.localeCompare(a.seenAt))[0];
}

/** Where it is by now, if it has kept its course and speed. On the ground it seldom does. */
export function reckon(aircraft: NearbyAircraft, now: number): Point {
  const { lat, lng, knots, track, heightFeet } = aircraft;
  if (heightFeet === null || knots === null || track === null) return { lat, lng };
  const hours = Math.min(ageOf(aircraft, now), RECKONED_MS) / HOUR_MS;
  return destination(aircraft, track, knots * hours * KM_PER_NAUTICAL_MILE * 1000);
}

export function isNews(shown: NearbyAircraft[], next: NearbyAircraft[]) {
  const seenAt = new Map(shown.map(({ hex, seenAt }) => [hex, Date.parse(seenAt)]));
  const hasMoved = (each: NearbyAircraft) => Date.parse(each.seenAt) - (seenAt.get(each.hex) ?? 0) >= NEWS_MS;
  return shown.length !== next.length || next.some(hasMoved);
}
