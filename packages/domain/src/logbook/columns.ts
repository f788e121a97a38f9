import { findAirports } from '../aircraft/airports.ts';
import { AIRCRAFT_COLUMNS, titles } from '../aircraft/columns.ts';
import { hasNationalMark } from '../aircraft/registration.ts';
import { looksLikeDate } from '../table/dates.ts';
import type { Mapping } from '../table/header.ts';
import type { Table } from '../table/read-table.ts';

export const LOGBOOK_COLUMNS = {
  registration: AIRCRAFT_COLUMNS.registration,
  date: titles(
    'date, Datum, date seen, seen on, gesehen am, Sichtungsdatum, Spotdatum, Aufnahmedatum, date taken, photo date, ' +
      'sighting date, date spotted, spotted on, flight date, Flugdatum, date time, Datum Uhrzeit, Datum und Uhrzeit, ' +
      'timestamp, Zeitpunkt, seen, gesehen, spotted, when, wann, Tag, day',
  ),
  time: titles('time, Uhrzeit, Zeit, local time, Ortszeit, time seen, dep time'),
  airport: titles(
    'airport, Flughafen, Flugplatz, airport code, airport iata, airport icao, Flughafencode, airport name, airfield, ' +
      'aerodrome, apt, IATA, IATA code, location, Ort, Standort, Aufnahmeort, Spotort, Platz, place, seen at, gesehen in, ' +
      'where, wo, ICAO, ICAO code, Stadt, city, Spot, from, von',
  ),
  type: AIRCRAFT_COLUMNS.type,
  airline: AIRCRAFT_COLUMNS.airline,
  flightNo: titles('flight, Flug, flight number, flight no, Flugnummer, Flugnr, callsign, Rufzeichen'),
  note: titles(
    'note, notes, Notiz, Notizen, Bemerkung, Bemerkungen, remark, remarks, comment, comments, Kommentar, Kommentare, ' +
      'Anmerkung, Anmerkungen, Beschreibung, description, Besonderheit, Besonderheiten, Hinweis, Hinweise, Sonstiges, ' +
      'Bem, rmk, rmks, memo, info, caption',
  ),
  msn: titles(
    'c/n, MSN, construction number, construction no, con no, Werknummer, Werksnummer, Werknr, WNr, Baunummer, ' +
      'Seriennummer, manufacturer serial number, msn ln, cn ln',
  ),
  lat: titles('latitude, lat, Breitengrad'),
  lng: titles('longitude, lng, lon, Längengrad'),
};

export type LogbookField = keyof typeof LOGBOOK_COLUMNS;
/** A column that is neither mapped nor `dropped` is kept under its own title. */
export type LogbookTable = Table<LogbookField> & { dropped?: number[] };

const SAMPLE_ROWS = 200;
const SAMPLE_COLUMNS = 40;
const ENOUGH = 0.6;

/** Where titles are missing or unfamiliar, or "Aircraft" stands above registrations, the cells tell. */
export function mappingByContent({ rows, mapping: titled, titles: header }: LogbookTable, thisYear: number) {
  const sample = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const width = Math.min(SAMPLE_COLUMNS, Math.max(0, ...sample.map((cells) => cells.length)));
  const mapping: Mapping<LogbookField> = { ...titled };

  function shareOf(column: number, fits: (cell: string) => boolean) {
    const cells = sample.flatMap((row) => row[column] || []);
    return cells.length && cells.filter(fits).length / Math.max(cells.length, sample.length / 2);
  }

  function guess(field: LogbookField, fits: (cell: string) => boolean, mayTakeFrom?: LogbookField) {
    const taken = Object.entries(mapping).flatMap(([other, column]) =>
      other === mayTakeFrom ? [] : (column ?? []),
    );
    const shares = Array.from({ length: width }, (_, column) =>
      taken.includes(column) ? 0 : shareOf(column, fits),
    );
    const best = shares.indexOf(Math.max(ENOUGH, ...shares));
    if (best < 0) return;
    if (mayTakeFrom && mapping[mayTakeFrom] === best) mapping[mayTakeFrom] = undefined;
    mapping[field] = best;
  }

  // Bare numbers are more often counts than dates that lost their format.
  const isDate = (cell: string) => !/^[\d,]{5,7}$/.test(cell) && looksLikeDate(cell, thisYear);
  const hasDates =
    mapping.date !== undefined && shareOf(mapping.date, (cell) => looksLikeDate(cell, thisYear)) > 0;
  if (!hasDates) guess('date', isDate, 'time');
  if (mapping.registration === undefined) guess('registration', hasNationalMark, 'type');
  if (header.length) return mapping;

  guess('time', (cell) => /^\d{1,2}:\d{2}/.test(cell));
  guess('airport', (cell) => findAirports(cell).length > 0);
  const left = Array.from({ length: width }, (_, column) => column).filter(
    (column) => !Object.values(mapping).includes(column),
  );
  return left.length === 1 ? { ...mapping, note: left[0] } : mapping;
}
