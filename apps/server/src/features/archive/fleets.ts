import type { Fleet, FleetName } from '@spotter/domain/archive/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';

const MOST_FLEETS = 500;

/** An aircraft counts for the fleet that it flies in today, whoever flew it when it was seen. */
export async function listFleets(db: Db) {
  const { rows: fleets } = await sql<Fleet>`
    with logged as (
      select *, fleet_airline is not null and fleet_family is not null as is_listed from private.logged_current
    ), begun as (
      select case when is_listed then fleet_airline else airline end as airline,
        case when is_listed then fleet_family else coalesce((select family from aircraft_types where icao = type), type) end as family,
        (count(*) filter (where is_listed))::integer as seen, (count(*) filter (where not is_listed))::integer as unlisted
      from logged group by 1, 2
    ), sizes as (
      select airline, coalesce(family, type) as family, sum(size)::integer as total
      from (select airline, type, count(*)::integer as size from aircraft where airline is not null group by 1, 2) as types
      left join aircraft_types on icao = type group by 1, 2
    )
    select airline, family, seen, total, unlisted from begun join sizes using (airline, family)
    order by seen desc, total desc, airline, family limit ${MOST_FLEETS}
  `.execute(db);
  // Only the airframe table gives construction numbers.
  const numbered = await db
    .selectFrom('aircraft')
    .select('key')
    .where('msn', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return { fleets, hasTable: !!numbered };
}

/** A type with no family, or one that the list lacks, stands for itself. */
const typesOf = (family: string) => sql`
  select icao from aircraft_types where family = ${family}
  union all select ${family} where not exists (select from aircraft_types where icao = ${family} and family is not null)
`;

export function listFleetAircraft(
  db: Db,
  { airline, family, seen, ...page }: FleetName & PageRequest & { seen: boolean },
) {
  const aircraft = db
    .selectFrom('aircraft')
    .select(['key', 'registration', 'type', 'airline', 'msn'])
    .where('airline', '=', airline)
    .where('type', '=', sql<string>`any (array(${typesOf(family)}))`)
    .where(
      sql`(select count(*) > 0 from private.logged_current where registration_key = aircraft.key)`,
      '=',
      seen,
    );
  return paginate(aircraft, page, ['key'], 'asc');
}
