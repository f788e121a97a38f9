import { TZDate } from '@date-fns/tz';
import { AIRPORT_ZONE } from './zone.ts';

/** That hour in Berlin, so many days from now. */
export function berlinHour(now: Date, hour: number, days = 0) {
  const local = new TZDate(now, AIRPORT_ZONE);
  return new Date(
    +new TZDate(local.getFullYear(), local.getMonth(), local.getDate() + days, hour, AIRPORT_ZONE),
  );
}

export const berlinDayOf = (time: Date | string) =>
  new TZDate(new Date(time), AIRPORT_ZONE).toISOString().slice(0, 10);
