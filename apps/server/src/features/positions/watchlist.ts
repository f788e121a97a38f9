import type { Point } from '@spotter/domain/api/schemas';
import type { Watchlist } from '@spotter/domain/positions/wants';
import { RARE_TYPES } from '@spotter/domain/sightings/rarity';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

export async function readWatchlist(db: Db): Promise<Watchlist> {
  const { rows } = await sql<{ kind: string; value: string }>`
    with rules as (select kind, value, count(*) as watchers from public.alert_rules where active group by kind, value)
    select kind, value from (
      select 'registration' as kind, registration as value, 1 as watchers from public.liveries
      where state = 'verified' and (ends_on is null or ends_on >= (private.now() at time zone 'Europe/Berlin')::date)
      union all
      select kind, value, watchers from rules where kind in ('registration', 'airline')
      union all
      select kind, coalesce(icao, value), watchers from rules left join public.aircraft_types on family = value
      where kind = 'type'
      union all
      select 'registration', registration, 0 from rules join public.aircraft on key ^@ private.registration_key(rtrim(value, '*'))
      where kind = 'registration' and value like '%*'
      union all
      select 'takeOff', value, 1 from public.alert_rules where active and kind = 'registration' and take_off
      union all
      select 'state', hex, 1 from private.state_aircraft where not is_military
      union all
      select 'callsign', private.flown_callsign(flight_no, callsign, from_airport, to_airport), 1
      from public.trips join public.airports on code = to_airport and watched
      where callsign is not null and day between private.now()::date - 1 and private.now()::date + 1
    ) as wanted
    group by kind, value order by sum(watchers) desc, value
  `.execute(db);
  const valuesOf = (kind: string) => rows.filter((row) => row.kind === kind).map(({ value }) => value);
  return {
    registrations: valuesOf('registration'),
    takeOffs: valuesOf('takeOff'),
    types: [...new Set([...valuesOf('type'), ...RARE_TYPES])],
    airlines: valuesOf('airline'),
    callsigns: valuesOf('callsign'),
    stateAddresses: valuesOf('state'),
  };
}

/** The airports where somebody stands at the fence, and no receiver hears the approach. */
export async function unheardFences(db: Db, now: Date) {
  const { rows } = await sql<Point>`
    select lat, lng from private.fences join public.airports on code = airport
    where attended_until > ${now} and not exists (
      select from public.reception
      where airport = code and level <> 'overhead' and heard_at > ${now}::timestamptz - interval '10 minutes'
    )
  `.execute(db);
  return rows;
}
