import type { Point } from '../api/schemas.ts';

/** Opens the Google Maps app where it is installed, and its website elsewhere. Needs no key. */
export const directionsUrl = ({ lat, lng }: Point) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
