import { writeCsv } from '@spotter/domain/table/write-csv';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

const TITLES = [
  'registration',
  'date',
  'time',
  'airport',
  'type',
  'airline',
  'flight',
  'note',
  'latitude',
  'longitude',
];

export async function exportLogbook(db: Db, separator: ',' | ';') {
  const { rows } = await sql<Record<string, string | number | null>>`
    select registration, day as date, time, coalesce(airport, place) as airport, coalesce(type, model) as type,
      coalesce(airline, operator) as airline, flight_no as flight, note, lat as latitude, lng as longitude
    from log_entries where registration is not null order by seen_at, id
  `.execute(db);
  return writeCsv(TITLES, rows.map(Object.values), separator);
}
