import { findAirports } from '../aircraft/airports.ts';
import { parseRegistration } from '../aircraft/registration.ts';
import { instantReader } from '../table/instants.ts';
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
  const readInstant = instantReader(dates, now.getUTCFullYear(), {
    timeZone,
    zoneHint: 'set FLIGHTS_FILE_TIME_ZONE',
  });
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
