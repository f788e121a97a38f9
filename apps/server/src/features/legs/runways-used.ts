import { IN_USE_MS, type RunwayUse } from '@spotter/domain/spots/forecast/runway-in-use';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** The landings and take-offs that still say which runways are in use, the latest first. */
export async function runwaysUsed(db: Db, airport: string, now: Date) {
  const since = new Date(+now - IN_USE_MS);
  const { rows } = await sql<RunwayUse>`
    select 'arr' as direction, landing_runway as runway, landing as at from public.legs
    where to_airport = ${airport} and landing between ${since} and ${now} and landing_runway is not null
    union all
    select 'dep', take_off_runway, take_off from public.legs
    where from_airport = ${airport} and take_off between ${since} and ${now} and take_off_runway is not null
    order by at desc
  `.execute(db);
  return rows;
}
