import type { Point } from '../api/schemas.ts';
import { distanceMetres } from '../geo/sphere.ts';
import { MINUTE_MS } from '../time/units.ts';

export const SEND_EVERY_MS = 15_000;
/** A move is sent early, so that with the network's delay it still reaches friends within 15 s. */
export const SEND_MOVE_AFTER_MS = 5_000;
const MOVE_METRES = 25;
const STALE_AFTER_MS = 2 * MINUTE_MS;

export const isStale = (updatedAt: string, now: number) => now - Date.parse(updatedAt) > STALE_AFTER_MS;

/** The policy on `live_locations` has the same span. */
const GONE_AFTER_MS = 10 * MINUTE_MS;

export const isGone = (updatedAt: string, now: number) => now - Date.parse(updatedAt) >= GONE_AFTER_MS;

export function isDueToSend(last: (Point & { at: number }) | null, position: Point, now: number) {
  if (!last) return true;
  return (
    now - last.at >= (distanceMetres(last, position) >= MOVE_METRES ? SEND_MOVE_AFTER_MS : SEND_EVERY_MS)
  );
}
