import type { Point } from '../api/schemas.ts';

const EARTH_RADIUS_METRES = 6_371_008.8;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** The same direction, from 0 up to 360. */
export const compassDegrees = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The smaller angle between two directions, from 0 to 180. */
export const angleBetween = (a: number, b: number) => Math.abs(compassDegrees(a - b + 180) - 180);

export function distanceMetres(from: Point, to: Point) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The true course at `from` of the great circle to `to`, in degrees from north. */
export function bearing(from: Point, to: Point) {
  const [fromLat, toLat, deltaLng] = [toRadians(from.lat), toRadians(to.lat), toRadians(to.lng - from.lng)];
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return compassDegrees(toDegrees(Math.atan2(east, north)));
}

/** Where one arrives after `metres` on the great circle that starts on `course`. */
export function destination(from: Point, course: number, metres: number): Point {
  const [lat, angle, arc] = [toRadians(from.lat), toRadians(course), metres / EARTH_RADIUS_METRES];
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(angle);
  const deltaLng = Math.atan2(
    Math.sin(angle) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lng: compassDegrees(from.lng + toDegrees(deltaLng) + 180) - 180,
  };
}
