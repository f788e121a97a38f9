import { TZDate } from '@date-fns/tz';
import { dateReader, readTime, type DateOrder } from './dates.ts';

const ZONE = /(?<=\d:\d\d(?:[.,]\d+)?)\s*(?:(z|utc|gmt)|([+-]\d\d):?(\d\d)?)$/i;

export interface InstantOptions {
  timeZone?: string;
  dateOrder?: DateOrder;
  /** How the user can name a zone, for the message about a time without one. */
  zoneHint: string;
}

/** Reads a time with its own offset, or on the clock of `timeZone`. With neither, it could be UTC or local time. */
export function instantReader(
  cells: string[],
  thisYear: number,
  { timeZone, dateOrder, zoneHint }: InstantOptions,
) {
  const readDate = dateReader(cells, thisYear, dateOrder);
  return (text: string, day: string) => {
    const date = readDate(text) ?? (day ? { day: readDate(day)?.day, time: readTime(text) } : null);
    if (!date?.day || !date.time) throw new Error(`"${text}" is not a date with a time.`);
    const [written, isUtc, hours, minutes = '00'] = ZONE.exec(text) ?? [];
    if (written)
      return new Date(`${date.day}T${date.time}${isUtc ? 'Z' : `${hours}:${minutes}`}`).toISOString();
    if (!timeZone) throw new Error(`"${text}" has no time zone. Add Z or an offset, or ${zoneHint}.`);
    const [year = 0, month = 1, ...rest] = `${date.day}-${date.time}`.split(/[-:]/).map(Number);
    return new Date(
      +new TZDate(year, month - 1, ...(rest as [number, number, number, number]), timeZone),
    ).toISOString();
  };
}
