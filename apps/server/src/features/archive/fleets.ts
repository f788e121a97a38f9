import type { Fleet, FleetName } from '@spotter/domain/archive/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';

const MOST_FLEETS = 500;

/** An aircraft counts for the fleet that it flies in today, whoever flew it when it was seen. */
export async function listFleets(db: Db) {
  const { rows: fleets } = await sql<Fleet>`
    with logged as materialized (
      select registration_key, airline, type, is_in_fleet from private.logged_current
    ), counted as (
      select airline, type, count(*)::integer as total, 0 as unlisted,
        (count(*) filter (where key in (select registration_key from logged)))::integer as seen
      from aircraft where airline is not null group by 1, 2
      union all
      select airline, type, 0, count(distinct registration_key)::integer, 0 from logged where not is_in_fleet group by 1, 2
    )
    select airline, coalesce(family, type) as family,
      sum(seen)::integer as seen, sum(total)::integer as total, sum(unlisted)::integer as unlisted
    from counted left join aircraft_types on icao = type
    where type is not null
    group by 1, 2 having sum(total) > 0 and sum(seen) + sum(unlisted) > 0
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
