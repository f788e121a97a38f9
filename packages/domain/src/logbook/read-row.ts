import { resolveType } from '../aircraft/aircraft-types.ts';
import { findAirline } from '../aircraft/airlines.ts';
import { findAirports } from '../aircraft/airports.ts';
import { readTime, type CellDate } from '../table/dates.ts';
import { problemAt } from '../table/problem.ts';
import type { TableRecord } from '../table/read-table.ts';
import { cutTo } from '../text/cut-to.ts';
import { dotted } from '../text/dotted.ts';
import { remembering } from '../text/remembering.ts';
import type { LogbookField } from './columns.ts';
import {
  MAX_EXTRA_VALUE,
  MAX_EXTRAS,
  MAX_FLIGHT_NO,
  MAX_MSN,
  MAX_NOTE,
  MAX_WORDS,
  type Entry,
  type EntryInput,
} from './entry.ts';
import type { LogbookProblem } from './problems.ts';
import { readRegistrationCell } from './registration-cell.ts';

/** What people and programs write for "nothing". */
const BLANK = /^([-–—?./()\s]*|n\/?a|#n\/?[av]|k\.? ?a\.?|null|none|unknown|unbekannt|keine?|ohne|tb[ad])$/i;
const given = (cell: string) => (BLANK.test(cell) ? '' : cell);

function pointOf(latText: string, lngText: string) {
  const [lat, lng] = [latText, lngText].map((text) => Number(text.replace(',', '.') || NaN)) as [
    number,
    number,
  ];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Gives a function that turns one row into an entry, or into nothing, and adds what is wrong to `problems`. */
export function rowReader(
  dateOf: (text: string) => CellDate | null,
  lastDay: string,
  problems: LogbookProblem[],
) {
  const typeOf = remembering(resolveType);
  const airlineOf = remembering((text) => findAirline(text)?.icao ?? (/^[A-Z]{3}$/.test(text) ? text : null));
  const airportsToday = remembering((text) => findAirports(text));
  // Only in Berlin does the day matter.
  const airportsOf = (text: string, day: string) =>
    airportsToday(text)[0]?.code === 'BER' ? findAirports(text, day) : airportsToday(text);

  return (record: TableRecord<LogbookField>, extras: Entry['extras']): EntryInput[] => {
    const { values } = record;
    const warn = (cause: LogbookProblem['cause'], value = '') =>
      problems.push(problemAt(record, cause, value, false));
    const skip = (cause: LogbookProblem['cause'], value = '') => {
      problems.push(problemAt(record, cause, value, true));
      return [];
    };
    const within = (max: number, text: string) => {
      if (text.length <= max) return text;
      warn('shortened', text);
      return cutTo(max, text);
    };

    if (!given(values.registration)) return skip('registrationMissing');
    const aircraft = readRegistrationCell(values.registration);
    if (!aircraft) return skip('registration', values.registration);
    if (!values.date) return skip('dateMissing');
    const date = dateOf(values.date);
    if (!date) return skip('date', values.date);
    if (date.day > lastDay) return skip('dateFar', values.date);

    if (aircraft.namesAnother) warn('registrations', values.registration);
    if (record.overflows) warn('overflow');
    const time = given(values.time) ? (readTime(values.time) ?? dateOf(values.time)?.time) : date.time;
    if (given(values.time) && !time) warn('time', values.time);
    const place = given(values.airport);
    const airports = place ? airportsOf(place, date.day) : [];
    const airport = airports.length === 1 ? airports[0]?.code : undefined;
    if (place && !airport) warn(airports.length ? 'airportOpen' : 'airport', place);
    const location = pointOf(values.lat, values.lng);
    if (!location && given(values.lat + values.lng)) warn('location', `${values.lat} ${values.lng}`);
    const [model, operator] = [given(values.type), given(values.airline)];
    const [type, airline] = [typeOf(model), airlineOf(operator)];
    if (extras.length > MAX_EXTRAS) warn('columns', extras[MAX_EXTRAS]?.title);

    return [
      {
        registration: aircraft.registration,
        day: date.day,
        time: time ?? null,
        airport: airport ?? null,
        type: model ? type : undefined,
        airline: operator ? airline : undefined,
        place: airport ? '' : within(MAX_WORDS, place),
        model: type ? '' : within(MAX_WORDS, model),
        operator: airline ? '' : within(MAX_WORDS, operator),
        flightNo: within(MAX_FLIGHT_NO, given(values.flightNo)),
        note: within(MAX_NOTE, dotted(aircraft.rest, values.note)),
        msn: within(MAX_MSN, given(values.msn)) || undefined,
        extras:
          extras.length > 0
            ? extras
                .slice(0, MAX_EXTRAS)
                .map(({ title, value }) => ({ title, value: within(MAX_EXTRA_VALUE, value) }))
            : undefined,
        location,
      },
    ];
  };
}
