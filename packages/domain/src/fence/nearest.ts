import type { Point } from '../api/schemas.ts';
import { bearing, distanceMetres } from '../geo/sphere.ts';
import { hasLandedUnheard, reckon, type NearbyAircraft } from './sky.ts';

const METRES_PER_FOOT = 0.3048;
const TAXI_KNOTS = 3;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Where to look for an aircraft from a place at the airport. */
export function lineOfSight(aircraft: NearbyAircraft, from: Point, now: number) {
  const place = reckon(aircraft, now);
  const metres = Math.hypot(distanceMetres(from, place), (aircraft.heightFeet ?? 0) * METRES_PER_FOOT);
  const point = COMPASS_POINTS[Math.round(bearing(from, place) / 45) % COMPASS_POINTS.length] ?? 'n';
  return { metres, point };
}

/** Nobody asks about a parked aircraft, or about one that has landed since it was last heard. */
const isUnderWay = (aircraft: NearbyAircraft, now: number) =>
  !hasLandedUnheard(aircraft, now) && (aircraft.heightFeet !== null || (aircraft.knots ?? 0) >= TAXI_KNOTS);

export function nearestTo(from: Point, nearby: NearbyAircraft[], now: number): NearbyAircraft | undefined {
  const metresTo = (aircraft: NearbyAircraft) => lineOfSight(aircraft, from, now).metres;
  return nearby.filter((each) => isUnderWay(each, now)).sort((a, b) => metresTo(a) - metresTo(b))[0];
}
