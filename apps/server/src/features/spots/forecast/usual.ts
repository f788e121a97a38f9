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
    with worn as (
      select distinct on (registration_key) registration_key, name from public.liveries
      where state = 'verified' and (starts_on > ${today}) is not true and (ends_on < ${today}) is not true
      order by registration_key, starts_on desc nulls last
    ), days as (
      select ${today} - ago as day, (${today} - ago)::timestamp at time zone ${timeZone} as begins,
        (${today} - ago + 1)::timestamp at time zone ${timeZone} as ends
      from generate_series(1, ${7 * USUAL_WEEKS}::int) as ago
    ), special as (
      select landing at time zone ${timeZone} as clock, * from public.legs left join worn using (registration_key)
      where id = any (array(
        select id from public.legs
        where to_airport = ${airport} and landing >= (select min(begins) from days) and landing < (select max(ends) from days)
          and (type_icao = any (${RARE_TYPES}) or registration_key in (select registration_key from worn))
      ))
    )
    select day::text, coalesce(
      json_agg(json_build_object(
        'day', day, 'minute', (extract(epoch from clock::time) / 60)::int, 'registration', registration, 'livery', name,
        'typeIcao', type_icao, 'flight', coalesce(callsign, flight_no), 'from', from_airport
      ) order by landing) filter (where clock is not null), '[]'
    ) as landings
    from days left join special on clock::date = day
    where (select true from public.legs where to_airport = ${airport} and landing >= begins and landing < ends limit 1)
    group by day
  `.execute(db);

  return (day: string) => {
    const alike = days.filter((each) => weekdayOf(each.day) === weekdayOf(day));
    return usualAmong(
      alike.flatMap(({ landings }) => landings),
      alike.length,
    );
  };
}
