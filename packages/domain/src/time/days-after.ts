import { DAY_MS } from './units.ts';

/** Days of exactly 24 hours, whatever the zone of the machine. */
export const daysAfter = (time: Date | string | number, days: number) =>
  new Date(new Date(time).getTime() + days * DAY_MS);
