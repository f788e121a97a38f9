import { RARE_TYPES } from '@spotter/domain/sightings/rarity';
import { USUAL_WEEKS, usualAmong, type PastLanding } from '@spotter/domain/spots/forecast/usual';
import type { UsualArrival } from '@spotter/domain/spots/forecast/week';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import { defineService } from '../../../core/context.ts';
import type { Scope } from '../../../core/http/implement.ts';
import { recent } from '../../../core/recent.ts';

const KEPT = { answers: 500, ms: 5 * MINUTE_MS };

const weekdayOf = (day: string) => new Date(day).getUTCDay();

/** Says for each of the `wanted` days what its weekday has usually brought to an airport, by the last weeks' whole days. */
async function readUsual(
  { db, now }: Pick<Scope, 'db' | 'now'>,
  airport: string,
  timeZone: string,
  wanted: string[],
) {
  const today = sql`(${now}::timestamptz at time zone ${timeZone})::date`;
  const landed = sql`public.legs where to_airport = ${airport} and landing >= begins and landing < ends`;
  const { rows: days } = await sql<{ day: string; landings: PastLanding[] }>`
    with worn as (
      select distinct on (registration_key) registration_key, name from public.liveries
      where state = 'verified' and (starts_on > ${today}) is not true and (ends_on < ${today}) is not true
      order by registration_key, starts_on desc nulls last
    ), days as (
      select day, day::timestamp at time zone ${timeZone} as begins, (day + 1)::timestamp at time zone ${timeZone} as ends
      from (select ${today} - generate_series(1, ${7 * USUAL_WEEKS}::int) as day) as past
      where extract(dow from day) = any (${wanted.map(weekdayOf)})
    ), special as (
      -- Most legs are passed over in the index.
      select landing at time zone ${timeZone} as clock, * from public.legs left join worn using (registration_key)
      where id = any (array(
        select id from days, lateral (select id, registration_key, type_icao from ${landed} offset 0) as leg
        where type_icao = any (${RARE_TYPES}) or registration_key in (select registration_key from worn)
      ))
    )
    select day::text, coalesce(
      json_agg(json_build_object(
        'day', day, 'minute', (extract(epoch from clock::time) / 60)::int, 'registration', registration, 'livery', name,
        'typeIcao', type_icao, 'flight', coalesce(callsign, flight_no), 'from', from_airport
      ) order by landing) filter (where clock is not null), '[]'
    ) as landings
    from days left join special on clock::date = day
    where (select true from ${landed} limit 1)
    group by day
  `.execute(db);

  return wanted.map((day) => {
    const alike = days.filter((each) => weekdayOf(each.day) === weekdayOf(day));
    return usualAmong(
      alike.flatMap(({ landings }) => landings),
      alike.length,
    );
  });
}

const answers = defineService(() => recent<{ at: number; usual: UsualArrival[][] }>(KEPT.answers));

/** The same for every member, and a hub's weeks are tens of thousands of legs, so an answer serves for a few minutes. */
export async function usualArrivals(
  scope: Pick<Scope, 'db' | 'now' | 'use'>,
  airport: string,
  timeZone: string,
  wanted: string[],
) {
  const [kept, key] = [scope.use(answers), `${airport} ${wanted}`];
  const known = kept.get(key);
  if (known && Math.abs(+scope.now - known.at) < KEPT.ms) return known.usual;
  return kept.keep(key, { at: +scope.now, usual: await readUsual(scope, airport, timeZone, wanted) }).usual;
}
