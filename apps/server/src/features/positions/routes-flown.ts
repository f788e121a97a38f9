import { airportByCode } from '@spotter/domain/aircraft/airports';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** Each callsign's airports in the order flown. Today's timetable knows better than the table of habits. */
export async function routesOf(db: Db, callsigns: string[], now: Date) {
  const { rows } = await sql<{ callsign: string; airports: string[] }>`
    select distinct on (callsign) callsign, airports from (
      select callsign, airports, 1 as rank from public.routes where callsign = any (${callsigns})
      union all
      select callsign, array[far_airport, airport], 0 from public.sightings
      where callsign = any (${callsigns}) and direction = 'arr' and far_airport is not null and not inferred
        and status in ('scheduled', 'airborne')
        and expected_at between ${now}::timestamptz - interval '1 hour' and ${now}::timestamptz + interval '12 hours'
        and not exists (select from public.routes where callsign = sightings.callsign and cardinality(airports) > 2)
    ) known order by callsign, rank
  `.execute(db);
  return new Map(
    rows.map(({ callsign, airports }) => [callsign, airports.map((code) => airportByCode(code))]),
  );
}
