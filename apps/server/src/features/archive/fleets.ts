import type { Fleet, FleetName } from '@spotter/domain/archive/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';

const MOST_FLEETS = 500;

/** An aircraft counts for the fleet that it flies in today, whoever flew it when it was seen. */
export async function listFleets(db: Db) {
  const { rows: fleets } = await sql<Fleet>`
    with own as (
      select coalesce(listed.airline, logged.airline) as airline, coalesce(listed.type, logged.type) as type,
        count(distinct listed.key) as seen, count(distinct registration_key) filter (where listed.key is null) as unlisted
      from private.logged_current logged
      left join aircraft listed on listed.key = registration_key and listed.airline is not null and listed.type is not null
      group by 1, 2
    ), counted as (
      select airline, type, seen, unlisted, 0 as total from own
      union all
      select airline, type, 0, 0, count(*) from aircraft where airline in (select airline from own) group by 1, 2
    )
    select airline, coalesce(family, type) as family,
      sum(seen)::integer as seen, sum(total)::integer as total, sum(unlisted)::integer as unlisted
    from counted left join aircraft_types on icao = type
    where type is not null
    group by 1, 2 having sum(total) > 0 and sum(seen + unlisted) > 0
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

export function listFleetAircraft(
  db: Db,
  { airline, family, seen, ...page }: FleetName & PageRequest & { seen: boolean },
) {
  const aircraft = db
    .selectFrom('aircraft')
    .leftJoin('aircraftTypes', 'icao', 'type')
    .select(['key', 'registration', 'type', 'airline', 'msn'])
    .where('airline', '=', airline)
    .where(sql`coalesce(family, type)`, '=', family)
    .where(
      sql`(select count(*) > 0 from private.logged_current where registration_key = aircraft.key)`,
      '=',
      seen,
    );
  return paginate(aircraft, page, ['key'], 'asc');
}
