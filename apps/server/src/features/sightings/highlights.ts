import { RARE_TYPES, SELDOM_SEEN } from '@spotter/domain/sightings/rarity';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

const addLiveries = (db: Db, since: Date) =>
  sql`
    insert into public.highlights
    select s.id, 'livery' from public.sightings s
    where s.expected_at >= ${since}
      and exists (select from private.livery_on(s.registration_key, (s.expected_at at time zone 'Europe/Berlin')::date))
    on conflict do nothing
  `.execute(db);

const addRareTypes = (db: Db, since: Date, { inferredOnly }: { inferredOnly: boolean }) =>
  sql`
    insert into public.highlights
    select s.id, 'rare' from public.sightings s left join public.aircraft_types t on t.icao = s.type_icao
    where s.expected_at >= ${since} and (s.inferred or not ${inferredOnly})
      and (s.type_icao = any (${RARE_TYPES}) or t.category = 'military' or s.registration like '%+%'
        or s.type_family in (select family from public.aircraft_types where icao = any (${RARE_TYPES}) and category = 'airliner'))
    on conflict do nothing
  `.execute(db);

/** Business jets and light aircraft are left out: nearly each of them would count. */
const addSeldomSeen = (db: Db, since: Date) =>
  sql`
    insert into public.highlights
    select seen.id, 'rare' from (
      select id, expected_at, type_icao, airline_icao,
        count(*) over (partition by airport) as at_airport,
        count(*) over (partition by airport, type_icao) as of_type,
        count(*) over (partition by airport, airline_icao) as of_airline,
        min(expected_at) over (partition by airport) as known_since
      from public.sightings where not inferred
    ) seen join public.aircraft_types t on t.icao = seen.type_icao and t.category = 'airliner'
    where expected_at >= ${since}
      and at_airport >= ${SELDOM_SEEN.amongMovements}
      and known_since <= ${since}::timestamptz - make_interval(days => ${SELDOM_SEEN.afterDays})
      and (of_type <= ${SELDOM_SEEN.movements} or (airline_icao is not null and of_airline <= ${SELDOM_SEEN.movements}))
    on conflict do nothing
  `.execute(db);

/** Chooses anew for all that is still to come. What has passed stays on the day's list. */
export async function chooseHighlights(db: Db, startOfDay: Date, now: Date) {
  await sql`
    delete from public.highlights h using public.sightings s
    where s.id = h.sighting_id and h.reason <> 'trip' and s.expected_at >= ${now}
  `.execute(db);
  await addLiveries(db, startOfDay);
  await addRareTypes(db, startOfDay, { inferredOnly: false });
  await addSeldomSeen(db, startOfDay);
}

/** Between two choices: liveries that have become known, and rare types that only a position could reveal. */
export async function addNewHighlights(db: Db, startOfDay: Date) {
  await addLiveries(db, startOfDay);
  await addRareTypes(db, startOfDay, { inferredOnly: true });
}
