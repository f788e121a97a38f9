import type { Point } from '../api/schemas.ts';
import { distanceMetres } from '../geo/sphere.ts';
import { MINUTE_MS } from '../time/units.ts';

/** Where an aircraft was. A transponder can leave out any of the figures, and can get each of them wrong. */
export interface Fix extends Point {
  /** Milliseconds since 1970. */
  time: number;
  onGround: boolean;
  /** Barometric, so the weather shifts it by up to several hundred feet. */
  altitudeFeet: number | null;
  knots: number | null;
  track: number | null;
  /** Positive in a climb. */
  feetPerMinute: number | null;
}

/** What one feed says of one aircraft at one time. */
export interface Report {
  /** The transponder's address, in lower case. */
  hex: string;
  callsign: string | null;
  registration: string | null;
  type: string | null;
  isMilitary: boolean;
  /** Flagged PIA or LADD: its owner asked not to be shown. */
  isPrivate: boolean;
  fix: Fix;
}

export const KM_PER_NAUTICAL_MILE = 1.852;
export const LEVEL_FEET_PER_MINUTE = 300;
const FASTEST_KM_PER_MINUTE = 25;
/** Positions that several receivers work out together scatter by this much. */
const SCATTER_KM = 3;

export const km = (from: Point, to: Point) => distanceMetres(from, to) / 1000;
export const minutesBetween = (a: Fix, b: Fix) => Math.abs(a.time - b.time) / MINUTE_MS;

/** Whether one aircraft can have been at both places. */
export const isWithinReach = (a: Fix, b: Fix) =>
  km(a, b) <= SCATTER_KM + FASTEST_KM_PER_MINUTE * minutesBetween(a, b);
