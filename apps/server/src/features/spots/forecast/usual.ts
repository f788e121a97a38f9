import { RARE_TYPES } from '@spotter/domain/sightings/rarity';
import { USUAL_WEEKS, usualAmong, type PastLanding } from '@spotter/domain/spots/forecast/usual';
import { sql } from 'kysely';
import type { Scope } from '../../../core/http/implement.ts';

const weekdayOf = (day: string) => new Date(day).getUTCDay();

/** Reads the last weeks' whole days at an airport, and says for any day what its weekday has usually brought. */
export async function usualArrivals(
  { db, now }: Pick<Scope, 'db' | 'now'>,
  airport: string,
  timeZone: string,
) {
  const today = sql`(${now}::timestamptz at time zone ${timeZone})::date`;
  const { rows: days } = await sql<{ day: string; landings: PastLanding[] }>`
    with landed as (
      select legs.*, landing at time zone ${timeZone} as clock from public.legs
      where to_airport = ${airport}
        and landing >= (${today} - ${7 * USUAL_WEEKS}::int)::timestamp at time zone ${timeZone}
        and landing < ${today}::timestamp at time zone ${timeZone}
    ), worn as (
      select distinct on (registration_key) registration_key, name from public.liveries
      where state = 'verified' and (starts_on > ${today}) is not true and (ends_on < ${today}) is not true
      order by registration_key, starts_on desc nulls last
    )
    select clock::date::text as day, coalesce(
      json_agg(json_build_object(
        'day', clock::date, 'minute', (extract(epoch from clock::time) / 60)::int, 'registration', registration, 'livery', name,
        'typeIcao', type_icao, 'flight', coalesce(callsign, flight_no), 'from', from_airport
      ) order by landing) filter (where name is not null or type_icao = any (${RARE_TYPES})), '[]'
    ) as landings
    from landed left join worn using (registration_key) group by clock::date
  `.execute(db);

  return (day: string) => {
    const alike = days.filter((each) => weekdayOf(each.day) === weekdayOf(day));
    return usualAmong(
      alike.flatMap(({ landings }) => landings),
      alike.length,
    );
  };
}
