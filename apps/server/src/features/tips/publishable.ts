import { OPEN_SOURCES, type PublicMovement } from '@spotter/domain/tips/public-movement';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { TIP_STATE } from './state.ts';

const MAX_MOVEMENTS = 200;

/** An airport's highlights and tips, or any movements of one aircraft, in a span; or one movement by its sighting's id. */
type Wanted = { id: string } | ({ from: Date; to: Date } & ({ airport: string } | { registration: string }));

function conditionOf(wanted: Wanted) {
  if ('id' in wanted) return sql`sightings.id = ${wanted.id}`;
  return 'airport' in wanted
    ? sql`sightings.airport = ${wanted.airport} and (
        sightings.id in (select sighting_id from highlights where reason <> 'trip' union select sighting_id from tips)
      )`
    : sql`sightings.registration_key = private.registration_key(${wanted.registration})`;
}

/** Where no table names the owner, a business jet or a light aircraft counts as somebody's own, as for the legs. */
const isPrivate = sql`(
  exists (select from aircraft where key = private.registration_key(movements.registration) and owner = 'private')
  or movements.type in (select icao from aircraft_types where category in ('business', 'light'))
    and (select 'state' <> all (traits) from chosen where id = movements.sighting_id)
)`;

/** The first tip of each movement that may be passed on. */
const publicTips = sql`
  select distinct on (sighting_id) tips.*, case when body_public then nullif(body, '') end as note,
    coalesce(tips.type, aircraft.type) as type_icao, coalesce(tips.airline, aircraft.airline) as airline_icao
  from tips join chosen as sightings on sightings.id = sighting_id join profiles on profiles.id = author_id
    left join aircraft on key = private.registration_key(tips.registration)
  where stands and not held and ${TIP_STATE} <> 'off' and deletion_requested_at is null and suspended_at is null
  order by sighting_id, tips.created_at, tips.id
`;

/**
 * Movements as anyone may see them, by time. It needs the server's rights.
 *
 * Nothing in them comes from a provider that forbids that: a tip on such a flight keeps to its author's own words. Left
 * out are private aircraft, and tips that are held, disputed, contradicted or withheld.
 */
export async function publishableMovements(db: Db, wanted: Wanted) {
  const isOpen = sql`source = any (${Object.keys(OPEN_SOURCES)}) and certainty <> 'tip'`;
  const isListed = sql`tip.id is not null or chosen.id in (select sighting_id from highlights where reason <> 'trip')`;
  const { rows } = await sql<Omit<PublicMovement, 'credit'> & { source: string }>`
    with chosen as materialized (select * from sightings where ${conditionOf(wanted)}), tip as (${publicTips}),
    movements as (
      select coalesce(tip.id, chosen.id) as id, chosen.id as sighting_id, case when tip.id is null then 'highlight' else 'tip' end as kind,
        chosen.airport, chosen.direction, chosen.expected_at, chosen.registration, chosen.type_icao as type,
        chosen.airline_icao as airline, coalesce(flight_no, callsign) as flight_no, far_airport, certainty, reason, traits,
        diverted_from, last_here_on, status in ('cancelled', 'diverted') as off, note, source, updated_at
      from chosen left join tip on sighting_id = chosen.id
      where ${isOpen} and coalesce(chosen.registration, chosen.type_icao) is not null and (${!('airport' in wanted)} or ${isListed})
      union all
      select tip.id, chosen.id, 'tip', tip.airport, tip.direction, tip.expected_at, tip.registration, tip.type_icao,
        tip.airline_icao, null, null, 'tip', jsonb_build_object('kind', 'tip', 'confirmations', confirmations), '{}',
        null, null, false, note, 'tip', coalesce(edited_at, created_at)
      from tip join chosen on chosen.id = sighting_id where not (${isOpen})
    )
    select movements.*,
      (select name from private.livery_on(private.registration_key(registration), (expected_at at time zone 'Europe/Berlin')::date)) as livery
    from movements
    where ${'from' in wanted ? sql`expected_at >= ${wanted.from} and expected_at < ${wanted.to}` : sql`true`}
      and ${isPrivate} is not true
    order by expected_at, id limit ${MAX_MOVEMENTS}
  `.execute(db);
  return rows.map(({ source, ...row }): PublicMovement => ({ ...row, credit: OPEN_SOURCES[source] ?? null }));
}
