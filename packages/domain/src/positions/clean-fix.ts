import { bearing } from '../geo/sphere.ts';
import { isWithinReach, km, KM_PER_NAUTICAL_MILE, minutesBetween, type Fix } from './report.ts';

/** Fixes that are closer together add only noise. */
const SHORTEST_STEP_MINUTES = 4 / 60;
/** Over longer steps the line between two fixes says little about speed and course. */
const SHORT_STEP_MINUTES = 0.5;
/** After this long the earlier fix may have been the wrong one. */
const FORGOTTEN_MINUTES = 10;
const STEEPEST_FEET_PER_MINUTE = 7000;
const ALTITUDE_SCATTER_FEET = 1200;

/** Whether an aircraft can get from one altitude to the other in that time. */
export const canClimb = (fromFeet: number, toFeet: number, minutes: number) =>
  Math.abs(toFeet - fromFeet) <= ALTITUDE_SCATTER_FEET + STEEPEST_FEET_PER_MINUTE * minutes;

/**
 * The fix with its blanks filled from the way since the last one, or null if it is no news or cannot be true.
 * On the ground a transponder repeats the speed and course of its last moment in the air, so there the way counts.
 */
export function cleanFix(fix: Fix, last: Fix): Fix | null {
  const minutes = minutesBetween(last, fix);
  if (fix.time < last.time || minutes < SHORTEST_STEP_MINUTES) return null;
  if (minutes >= FORGOTTEN_MINUTES) return fix;
  if (!isWithinReach(last, fix)) return null;

  const way = km(last, fix);
  const [knots, track] = [((way / minutes) * 60) / KM_PER_NAUTICAL_MILE, bearing(last, fix)];
  const isShort = minutes <= SHORT_STEP_MINUTES;
  const isRepeated = way > 0 && knots < (fix.knots ?? 0) / 2;
  const climbed =
    fix.altitudeFeet !== null && last.altitudeFeet !== null ? fix.altitudeFeet - last.altitudeFeet : null;
  if (climbed !== null && !canClimb(0, climbed, minutes)) return null;
  return {
    ...fix,
    knots: isShort && (last.onGround || isRepeated) ? knots : (fix.knots ?? knots),
    track: isShort && way > 0.1 ? track : (fix.track ?? track),
    feetPerMinute: fix.feetPerMinute ?? (climbed === null ? null : climbed / minutes),
  };
}
