import { parseRegistration, registrationKey } from '../aircraft/registration.ts';
import { given } from '../sightings/board-row.ts';
import { normalizeFlightNumber } from '../sightings/flight-number.ts';
import { instantReader, type InstantOptions } from '../table/instants.ts';
import { problemAt, type RowProblem } from '../table/problem.ts';
import { readRecords } from '../table/read-table.ts';
import type { TableLimits } from '../table/table-error.ts';
import { DAY_MS } from '../time/units.ts';
import type { Leg } from './leg.ts';

const COLUMNS = {
  registration: ['registration', 'reg', 'tail number', 'Kennung', 'Kennzeichen'],
  flightNo: ['flightNo', 'flight number', 'flight', 'Flugnummer', 'Flug'],
  callsign: ['callsign', 'Rufzeichen'],
  type: ['type', 'aircraft type', 'Typ'],
  from: ['from', 'origin', 'von'],
  to: ['to', 'destination', 'nach'],
  takeOff: ['takeOff', 'departure time', 'Start', 'Abflug'],
  landing: ['landing', 'arrival time', 'Landung', 'Ankunft'],
  day: ['date', 'Datum'],
};

type Values = Record<keyof typeof COLUMNS, string>;

/** Two months of a large airline. */
export const LEG_FILE_LIMITS: TableLimits = { bytes: 80 * 2 ** 20, rows: 500_000, cells: 10_000_000 };
const LONGEST_FLIGHT_MS = DAY_MS;

const codeOf = (text: string) => given(text)?.toUpperCase() ?? null;

/** A leg is worth keeping without its number. */
const flightOf = (text: string) => normalizeFlightNumber(given(text))?.match(/^[A-Z0-9]{2,8}$/)?.[0] ?? null;

function airportOf(text: string) {
  const code = codeOf(text);
  if (code && !/^[A-Z0-9]{3,4}$/.test(code)) throw new Error(`"${text}" is not an airport's code.`);
  return code;
}

function timesOf(values: Values, readInstant: ReturnType<typeof instantReader>) {
  const read = (text: string) => (given(text) ? readInstant(text, values.day) : null);
  const [takeOff, written] = [read(values.takeOff), read(values.landing)];
  if (!takeOff && !written) throw new Error('It has neither a take-off nor a landing.');
  if (!takeOff || !written) return { takeOff, landing: written };
  // Beside a column of dates, a landing at an earlier hour is the next day's.
  const isNextDay = written < takeOff && values.day !== '';
  const landing = Date.parse(written) + (isNextDay ? DAY_MS : 0);
  const duration = landing - Date.parse(takeOff);
  if (duration < 0 || duration > LONGEST_FLIGHT_MS)
    throw new Error('It does not land within a day after its take-off.');
  return { takeOff, landing: new Date(landing).toISOString() };
}

/**
 * Reads a CSV or XLSX file of legs. Codes are taken as they are, apart from their case, and an aircraft keeps the
 * spelling that it first has. A row with a problem is left out and named.
 */
export async function readLegFile(bytes: Uint8Array, thisYear: number, options: InstantOptions) {
  const required = ['registration', 'from', 'to', 'takeOff'] as const;
  const records = await readRecords(bytes, COLUMNS, [...required], LEG_FILE_LIMITS);
  const dates = records.flatMap(({ values }) => [values.day, values.takeOff, values.landing]);
  const readInstant = instantReader(dates, thisYear, options);
  const spellings = new Map<string, string>();
  const legs: Leg[] = [];
  const problems: RowProblem<'row'>[] = [];

  for (const { values, overflows, ...place } of records) {
    try {
      if (overflows) throw new Error('It has more cells than the header.');
      const written = codeOf(values.registration) ?? '';
      if (!parseRegistration(written)) throw new Error(`"${values.registration}" is not a registration.`);
      const registration = spellings.get(registrationKey(written)) ?? written;
      legs.push({
        registration,
        typeIcao: codeOf(values.type),
        callsign: flightOf(values.callsign),
        flightNo: flightOf(values.flightNo),
        from: airportOf(values.from),
        to: airportOf(values.to),
        ...timesOf(values, readInstant),
        takeOffRunway: null,
        landingRunway: null,
      });
      spellings.set(registrationKey(written), registration);
    } catch (error) {
      problems.push({ ...problemAt(place, 'row', '', true), value: (error as Error).message.slice(0, 200) });
    }
  }
  return { legs, problems };
}
