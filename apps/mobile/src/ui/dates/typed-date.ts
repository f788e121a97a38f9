import { dateReader, readTime } from '@spotter/domain/table/dates';

const YEARS_AHEAD = 10;

/** `2027-05-22` for a day as people type it, day first, with this year if it has none. */
function readDay(text: string, thisYear: number) {
  const withYear = text.replace(/^(\d{1,2})([./])(\d{1,2})\2?$/, `$1$2$3$2${thisYear}`);
  // A file's "27" may be 1927 and its "46000" a serial number. A form may plan some years ahead.
  const inFull = withYear.replace(
    /^(\d{1,2}[./]\d{1,2}[./])(\d{2})$/,
    (_, start, year) => `${start}${2000 + Number(year) > thisYear + YEARS_AHEAD ? 19 : 20}${year}`,
  );
  return /^\d+$/.test(inFull) ? undefined : dateReader([], thisYear, 'dmy')(inFull)?.day;
}

/** Undefined if the text is no date or time. */
export const readTyped = (mode: 'date' | 'time', text: string, thisYear: number) =>
  mode === 'date' ? readDay(text.trim(), thisYear) : readTime(text.trim())?.slice(0, 5);

/** "253" may be 02:53 or the way to 2530, and "1.2.20" the way to 1.2.2027. */
export const mayGoOn = (mode: 'date' | 'time', text: string) =>
  mode === 'date' ? !/\d{4}/.test(text) : /^\d{1,3}$/.test(text.trim());
