import { getPosition, getTimes } from 'suncalc';
import type { Point } from '../../api/schemas.ts';
import { angleBetween, compassDegrees } from '../../geo/sphere.ts';
import { DAY_MS, MINUTE_MS } from '../../time/units.ts';
import type { Light, LitSide, Sun } from './advice.ts';

const CIVIL_TWILIGHT_DEGREES = -6;
const STEP_MS = 15 * MINUTE_MS;

export function sunAt(at: Date, { lat, lng }: Point): Sun {
  const { azimuth, altitude } = getPosition(at, lat, lng);
  return { azimuth: Math.round(azimuth) % 360, altitude: Math.round(altitude * 10) / 10 };
}

export function daylightAround(noon: Date, { lat, lng }: Point) {
  const { sunrise, sunset } = getTimes(noon, lat, lng);
  return sunrise && sunset && { from: sunrise.toISOString(), to: sunset.toISOString() };
}

/** The light for a photographer who looks towards `facing`. */
export function lightFor(facing: number, sun: Sun, overcast: boolean): Light {
  if (sun.altitude < CIVIL_TWILIGHT_DEGREES) return 'night';
  if (sun.altitude < 0) return 'twilight';
  if (overcast) return 'overcast';
  const angle = angleBetween(facing, sun.azimuth);
  // With the sun less than 90° off the lens's axis, the side that the camera sees is in shade.
  return angle >= 120 ? 'behind' : angle >= 90 ? 'side' : 'against';
}

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
/** Closer to the runway's line than this, the sun only grazes the fuselage. */
const GRAZING_DEGREES = 15;

/** The same for both directions of a runway, so it needs no wind. */
export function litSideOf(heading: number, sun: Sun): LitSide | null {
  if (sun.altitude < 0) return null;
  const side = angleBetween(heading + 90, sun.azimuth) <= 90 ? heading + 90 : heading - 90;
  if (angleBetween(side, sun.azimuth) > 90 - GRAZING_DEGREES) return 'along';
  return COMPASS[Math.round(compassDegrees(side) / 45)] ?? 'N';
}

/** The spans, within 24 hours from `dayStart`, in which the sun stands behind the photographer. */
export function goodLightSpans(place: Point, facing: number, dayStart: Date) {
  const spans: { from: string; to: string }[] = [];
  for (let time = dayStart.getTime(); time < dayStart.getTime() + DAY_MS; time += STEP_MS) {
    if (lightFor(facing, sunAt(new Date(time + STEP_MS / 2), place), false) !== 'behind') continue;
    const [from, to] = [new Date(time).toISOString(), new Date(time + STEP_MS).toISOString()];
    const last = spans.at(-1);
    if (last?.to === from) last.to = to;
    else spans.push({ from, to });
  }
  return spans;
}
