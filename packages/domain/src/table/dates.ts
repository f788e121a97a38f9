import { fold } from '../text/fold.ts';
import { TableError } from './table-error.ts';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface CellDate {
  /** YYYY-MM-DD */
  day: string;
  /** HH:MM:SS as written, with no zone applied. */
  time: string | null;
}

const MONTHS = 'jan feb ma?r apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map((start) => new RegExp(`^${start}`));
const WEEKDAY = /^(mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*\.?,?\s*(den\s+)?/i;
const TIME =
  /(?:^|T|[\s,]+(?:um |at |- )?)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(?:uhr|h|z|utc|gmt|mes?z|ces?t|lt?)?\s*(?:[+-]\d{2}:?(?:\d{2})?)?$/i;
const MAX_LENGTH = 60;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const two = (value: number) => String(value).padStart(2, '0');

function clock(hours: number, minutes: number, seconds: number) {
  return hours < 24 && minutes < 60 && seconds < 60 ? [hours, minutes, seconds].map(two).join(':') : null;
}

function clockOf([, hours, minutes, seconds, half]: RegExpExecArray) {
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return clock(hour, Number(minutes), Number(seconds ?? 0));
}

/** Reads "14:05", "2:05 PM", "14.05 Uhr" or "1405". */
export function readTime(text: string): string | null {
  const match = TIME.exec(text.slice(0, MAX_LENGTH).replace(/^(\d{1,2})[.h]?(\d{2})(?![\d:])/, '$1:$2'));
  return match && clockOf(match);
}

function dayOf(yearText = '', month: number, date: number, thisYear: number) {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += year + 2000 > thisYear + 1 ? 1900 : 2000;
  const exists =
    year >= 1900 &&
    month >= 1 &&
    month <= 12 &&
    new Date(Date.UTC(year, month - 1, date)).getUTCDate() === date;
  return exists ? `${year}-${two(month)}-${two(date)}` : null;
}

/** A date cell that lost its format holds the days since 1900. */
function fromSerial(text: string): CellDate {
  const moment = new Date(
    EXCEL_EPOCH + Math.round(Number(text.replace(',', '.')) * 86_400) * 1000,
  ).toISOString();
  const time = moment.slice(11, 19);
  return { day: moment.slice(0, 10), time: time === '00:00:00' ? null : time };
}

function namedMonthDay(text: string, thisYear: number) {
  const parts =
    fold(text)
      .replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  const [first = '', second = '', ...more] = parts.filter((part) => /\d/.test(part));
  const month = MONTHS.findIndex((name) => parts.some((part) => name.test(part))) + 1;
  if (more.length || parts.length !== 3) return null;
  return first.length === 4
    ? dayOf(first, month, Number(second), thisYear)
    : dayOf(second, month, Number(first), thisYear);
}

type Readings = Partial<Record<DateOrder, string | null>>;

/** The day, or where the spelling leaves the order open, the day for each order. */
function readDay(text: string, thisYear: number): string | null | Readings {
  const numbers =
    /^(\d{1,4})\s?([./\-_ ])\s?(\d{1,2})\s?\2\s?(\d{1,4})\.?$/.exec(text) ??
    /^(\d{4})()(\d{2})(\d{2})$/.exec(text);
  if (!numbers) return namedMonthDay(text, thisYear);
  const [, a = '', separator, b, c = ''] = numbers;
  const ymd = dayOf(a, Number(b), Number(c), thisYear);
  if (a.length === 4) return ymd;
  const dmy = dayOf(c, Number(b), Number(a), thisYear);
  if (separator === '.') return dmy;
  return {
    dmy,
    mdy: dayOf(c, Number(a), Number(b), thisYear),
    ymd: separator === '-' && c.length === 2 ? ymd : null,
  };
}

function readCell(cell: string, thisYear: number) {
  const text = cell
    .slice(0, MAX_LENGTH)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/^'/, '');
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return fromSerial(text);
  const time = TIME.exec(text);
  const day = readDay(text.slice(0, time?.index).replace(WEEKDAY, ''), thisYear);
  return { day, time: time && clockOf(time) };
}

const isOpen = (day: ReturnType<typeof readDay>): day is Readings => day !== null && typeof day === 'object';

/** The days that the text can mean, in any order of its numbers. */
export function spelledDays(text: string, thisYear: number) {
  const { day } = readCell(text, thisYear);
  return (isOpen(day) ? Object.values(day) : [day]).filter((each) => typeof each === 'string');
}

export const looksLikeDate = (text: string, thisYear: number) => spelledDays(text, thisYear).length > 0;

/** The file has dates such as 03/08/2011, and none that settles their order. */
export class DateOrderError extends TableError {
  readonly example: string;
  readonly readings: { order: DateOrder; day: string }[];

  constructor(example: string, readings: Readings) {
    super(
      'table_date_order',
      `The dates leave open which number is the day and which the month, as in "${example}".`,
    );
    this.example = example;
    this.readings = DATE_ORDERS.flatMap((order) => (readings[order] ? { order, day: readings[order] } : []));
  }
}

/** One typing slip among many dates is a bad row, not a second order. */
const CLEAR_MAJORITY = 5;

function orderOf(open: (readonly [string, Readings])[]): DateOrder | undefined {
  const onlyIn = (order: DateOrder, other: DateOrder) =>
    open.filter(([, days]) => days[order] && !days[other]).length;
  const beats = (order: DateOrder, other: DateOrder) =>
    onlyIn(order, other) >= Math.max(1, CLEAR_MAJORITY * onlyIn(other, order));
  const winner = DATE_ORDERS.find((order) =>
    DATE_ORDERS.every((other) => other === order || beats(order, other)),
  );
  if (winner) return winner;
  const doubtful = open.find(([, days]) => new Set(Object.values(days).filter(Boolean)).size > 1);
  if (doubtful) throw new DateOrderError(...doubtful);
  return undefined;
}

/**
 * Reads a column of dates. Dots are day first; for slashes and dashes the whole column decides, and
 * where it cannot, this throws `DateOrderError` unless `order` is given. A cell that is no date gives null.
 */
export function dateReader(column: Iterable<string>, thisYear: number, order?: DateOrder) {
  const cells = new Map([...new Set(column)].map((text) => [text, readCell(text, thisYear)]));
  const chosen =
    order ?? orderOf([...cells].flatMap(([text, { day }]) => (isOpen(day) ? [[text, day] as const] : [])));
  return (text: string): CellDate | null => {
    const { day: read, time } = cells.get(text) ?? readCell(text, thisYear);
    const day = isOpen(read) ? (chosen ? read[chosen] : Object.values(read).find(Boolean)) : read;
    return day ? { day, time } : null;
  };
}
