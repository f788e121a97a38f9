import { TZDate } from '@date-fns/tz';
import { findAirports } from '../aircraft/airports.ts';
import { parseRegistration } from '../aircraft/registration.ts';
import { dateReader, readTime } from '../table/dates.ts';
import { readRecords } from '../table/read-table.ts';
import { fold, foldTight } from '../text/fold.ts';
import { mapPaced, paced } from '../time/paced.ts';
import { given } from './board-row.ts';
import { flightRecord, type FlightRecord } from './flight-record.ts';

const COLUMNS = {
  airport: ['airport', 'Flughafen'],
  direction: ['direction', 'Richtung'],
  scheduledAt: ['scheduledAt', 'scheduled', 'geplant', 'Planzeit', 'time', 'Zeit'],
  estimatedAt: ['estimatedAt', 'estimated', 'erwartet'],
  day: ['date', 'Datum'],
  status: ['status'],
  registration: ['registration', 'reg', 'Kennung', 'Kennzeichen'],
  flightNo: ['flightNo', 'flight number', 'flight', 'Flugnummer', 'Flug'],
  callsign: ['callsign', 'Rufzeichen'],
  airline: ['airline', 'Fluggesellschaft'],
  airlineIcao: ['airlineIcao'],
  type: ['type', 'aircraft type', 'Typ'],
  farAirport: ['farAirport'],
  farAt: ['farAt'],
  role: ['role'],
};

type Field = keyof typeof COLUMNS;
type Entry = { place: string; values: Record<Field, string> } | { place: string; fault: string };

const FIELDS = Object.keys(COLUMNS) as Field[];
const TIME_FIELDS = ['scheduledAt', 'estimatedAt', 'farAt'] as const;
const ZONE = /(?<=\d:\d\d(?:[.,]\d+)?)\s*(?:(z|utc|gmt)|([+-]\d\d):?(\d\d)?)$/i;

/** Other words for our own, as `fold` spells them. */
const SYNONYMS = new Map(
  Object.entries({
    arr: 'a arrival arrivals ankunft landung',
    dep: 'd departure departures abflug start',
    cancelled: 'canceled annulliert gestrichen',
    diverted: 'umgeleitet',
    landed: 'arrived gelandet',
    departed: 'gestartet',
    scheduled: 'expected delayed geplant verspatet',
  }).flatMap(([ours, others]) => others.split(' ').map((other) => [other, ours])),
);
const ourWord = (text: string) => SYNONYMS.get(fold(text)) ?? (fold(text) || text);

function entryOf(json: unknown, place: string): Entry {
  if (!json || typeof json !== 'object') return { place, fault: 'This is not a record.' };
  const byName = new Map(
    Object.entries(json).map(([name, value]) => [foldTight(name), String(value ?? '').trim()]),
  );
  const valueOf = (field: Field) =>
    COLUMNS[field].map((title) => byName.get(foldTight(title))).find(Boolean) ?? '';
  return {
    place,
    values: Object.fromEntries(FIELDS.map((field) => [field, valueOf(field)])) as Record<Field, string>,
  };
}

async function jsonLineEntries(text: string) {
  const entries = await mapPaced(text.split(/\r\n?|\n/), (line, index): Entry[] => {
    const place = `Line ${index + 1}`;
    try {
      return line.trim() ? [entryOf(JSON.parse(line), place)] : [];
    } catch {
      return [{ place, fault: 'This is not JSON.' }];
    }
  });
  return entries.flat();
}

function jsonEntries(text: string) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (cause) {
    if (/^\{.*\}\s*$/m.test(text)) return jsonLineEntries(text);
    throw new Error('The file is not valid JSON', { cause });
  }
  const records = [(json as { flights?: unknown }).flights ?? json].flat();
  return mapPaced(records, (record, index) => entryOf(record, `Record ${index + 1}`));
}

async function entriesOf(bytes: Uint8Array): Promise<Entry[]> {
  const text = new TextDecoder().decode(bytes).trim();
  if (/^[[{]/.test(text)) return jsonEntries(text);
  const records = await readRecords(bytes, COLUMNS, ['airport', 'direction', 'scheduledAt']);
  return records.map(({ line, values, overflows }) =>
    overflows
      ? { place: `Line ${line}`, fault: 'It has more cells than the header.' }
      : { place: `Line ${line}`, values },
  );
}

/** Reads a time with its own offset, or on the clock of `timeZone`. With neither, it could be UTC or local time. */
function instantReader(cells: string[], now: Date, timeZone?: string) {
  const readDate = dateReader(cells, now.getUTCFullYear());
  return (text: string, day: string) => {
    const date = readDate(text) ?? (day ? { day: readDate(day)?.day, time: readTime(text) } : null);
    if (!date?.day || !date.time) throw new Error(`"${text}" is not a date with a time.`);
    const [written, isUtc, hours, minutes = '00'] = ZONE.exec(text) ?? [];
    if (written)
      return new Date(`${date.day}T${date.time}${isUtc ? 'Z' : `${hours}:${minutes}`}`).toISOString();
    if (!timeZone)
      throw new Error(`"${text}" has no time zone. Add Z or an offset, or set FLIGHTS_FILE_TIME_ZONE.`);
    const [year = 0, month = 1, ...rest] = `${date.day}-${date.time}`.split(/[-:]/).map(Number);
    return new Date(
      +new TZDate(year, month - 1, ...(rest as [number, number, number, number]), timeZone),
    ).toISOString();
  };
}

function toRecord(values: Record<Field, string>, readInstant: ReturnType<typeof instantReader>) {
  const [airport, another] = findAirports(values.airport);
  if (!airport || another) throw new Error(`"${values.airport}" names no single airport.`);
  const read = {
    ...values,
    ...Object.fromEntries(
      TIME_FIELDS.map((field) => [field, values[field] && readInstant(values[field], values.day)]),
    ),
    airport: airport.code,
    direction: ourWord(values.direction),
    status: ourWord(values.status),
    role: ourWord(values.role),
  };
  const { data, error } = flightRecord.safeParse(
    Object.fromEntries(Object.entries(read).filter(([, value]) => value)),
  );
  if (data) return data;
  const faults = error.issues.map(
    ({ path: [field], message }) => `${String(field)} "${values[field as Field]}": ${message}.`,
  );
  throw new Error(faults.join(' '));
}

/** Reads JSON, JSON Lines, CSV or XLSX. A bad row is named in `problems` and costs no other. */
export async function readFlightFile(bytes: Uint8Array, now: Date, timeZone?: string) {
  const entries = await entriesOf(bytes);
  const dates = entries.flatMap((entry) =>
    'values' in entry ? [entry.values.day, ...TIME_FIELDS.map((field) => entry.values[field])] : [],
  );
  const readInstant = instantReader(dates, now, timeZone);
  const flights: FlightRecord[] = [];
  const problems: string[] = [];
  for await (const entry of paced(entries)) {
    try {
      if ('fault' in entry) throw new Error(entry.fault);
      flights.push(toRecord(entry.values, readInstant));
      const { registration } = entry.values;
      if (given(registration) && !parseRegistration(registration)) {
        problems.push(
          `${entry.place}: "${registration}" is not a registration. The flight is read without one.`,
        );
      }
    } catch (error) {
      problems.push(`${entry.place}: ${(error as Error).message}`);
    }
  }
  return { flights, problems };
}
