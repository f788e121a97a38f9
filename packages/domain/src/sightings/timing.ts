import { MINUTE_MS } from '../time/units.ts';
import { isOver, isWithdrawn } from './movement.ts';
import type { ListedSighting, Sighting } from './sighting.ts';

/** The usual line between punctual and late. */
const PUNCTUAL_MINUTES = 15;
/** Times are seldom exact, so a flight that no source has closed stays upcoming a little longer. */
export const GRACE_MS = 10 * MINUTE_MS;

/** Negative when early, and zero when punctual or when there is no timetable to be late for. */
export function delayMinutes({ scheduledAt, expectedAt, inferred, status }: ListedSighting) {
  const minutes = Math.round((Date.parse(expectedAt) - Date.parse(scheduledAt)) / MINUTE_MS);
  return inferred || isWithdrawn(status) || Math.abs(minutes) < PUNCTUAL_MINUTES ? 0 : minutes;
}

export const hasPassed = ({ status, expectedAt }: ListedSighting, now: number) =>
  isOver(status) || Date.parse(expectedAt) + GRACE_MS < now;

export const isComing = (sighting: ListedSighting, now: number) =>
  !hasPassed(sighting, now) && !isWithdrawn(sighting.status);

/** For this long, an estimate from the aircraft's own position is better than the timetable's. */
export const POSITION_LIFE_MS = 35 * MINUTE_MS;

export function currentPosition(sighting: ListedSighting, now: number) {
  const { position } = sighting;
  return position && isComing(sighting, now) && now - Date.parse(position.at) <= POSITION_LIFE_MS
    ? position
    : null;
}

/** The share of the flight that lies behind it by the clock, or null where the other end's time is unknown. */
export function flownShare(sighting: Sighting, now: number) {
  const { farAt, expectedAt, direction, status } = sighting;
  if (isWithdrawn(status)) return null;
  if (direction === 'arr' && hasPassed(sighting, now)) return 1;
  if (!farAt) return direction === 'dep' ? 0 : null;
  const [start, end] = [Date.parse(farAt), Date.parse(expectedAt)].sort((a, b) => a - b) as [number, number];
  return Math.min(1, Math.max(0, (now - start) / Math.max(end - start, 1)));
}
