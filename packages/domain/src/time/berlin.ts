import { DAY_MS, HOUR_MS } from './units.ts';
import { AIRPORT_ZONE } from './zone.ts';

// The app runs these too, and `@date-fns/tz` needs polyfills in Hermes.
let clock: Intl.DateTimeFormat | undefined;

/** What a clock in Berlin shows then, as `2027-05-22T14:05:00`. */
export function berlinClockOf(time: Date | string | number) {
  clock ??= new Intl.DateTimeFormat('de-DE', {
    timeZone: AIRPORT_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  });
  const [day, month, year, ...timeOfDay] = clock.format(new Date(time)).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${timeOfDay.join(':')}`;
}

export const berlinDayOf = (time: Date | string) => berlinClockOf(time).slice(0, 10);

/** As a log line and a form have them: `2027-05-22` and `14:05`. */
export function berlinDayAndTimeOf(time: Date | string | number) {
  const shown = berlinClockOf(time);
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

const offsetAt = (time: number) => Date.parse(`${berlinClockOf(time)}Z`) - time;

/** The second step corrects a first guess from the other side of a clock change. */
const whenClockShows = (asIfUtc: number) => asIfUtc - offsetAt(asIfUtc - offsetAt(asIfUtc));

/** Of an hour that comes twice, it is the later. */
export const berlinInstantOf = (wallClock: string) =>
  whenClockShows(Date.parse(`${wallClock.slice(0, 19)}Z`));

/** That hour in Berlin, so many days from now. */
export const berlinHour = (now: Date, hour: number, days = 0) =>
  new Date(whenClockShows(Date.parse(berlinDayOf(now)) + days * DAY_MS + hour * HOUR_MS));
