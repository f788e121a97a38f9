import { berlinHour } from '../time/berlin.ts';
import { HOUR_MS } from '../time/units.ts';
import { RETIMING_REACH_MS } from './same-movement.ts';

const EDITION_HOURS = [18, 12, 6, 0];
const LONGEST_LEAD_MS = 12 * HOUR_MS;

/** An hour on the Berlin clock, `days` after the day of `now`. */
const later = (a: Date, b: number) => new Date(Math.max(+a, b));

/** When all flights were last due to be judged afresh: at 06:00, 12:00, 18:00, and when the day begins. */
export const editionAt = (now: Date) =>
  EDITION_HOURS.map((hour) => berlinHour(now, hour)).find((start) => start <= now) as Date;

/** Today ends at midnight, but in the evening it looks six hours ahead, so that the night's flights are on it. */
export const spanOfToday = (now: Date) => ({
  from: berlinHour(now, 0),
  to: later(berlinHour(now, 0, 1), +now + 6 * HOUR_MS),
});

/** How far every scan must see: the longest lead of a rule, and to midnight. */
export const scanHorizon = (now: Date) => later(berlinHour(now, 0, 1), +now + LONGEST_LEAD_MS);

/** What a scan asks for. It adds the reach of a retiming on both sides, to tell a moved flight from a second one. */
export const scanWindow = (now: Date) => ({
  from: new Date(+now - RETIMING_REACH_MS),
  to: later(scanHorizon(now), +now + LONGEST_LEAD_MS + RETIMING_REACH_MS),
});
