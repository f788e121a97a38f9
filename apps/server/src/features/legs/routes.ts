import { registrationKey } from '@spotter/domain/aircraft/registration';
import { legEndpoints, type AircraftHistory } from '@spotter/domain/legs/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { implement } from '../../core/http/implement.ts';
import { listObserved } from './observed.ts';
import { selectLegs } from './store.ts';

const LAST_LEGS = 5;

/** A take-off proves a visit too, unless it follows a landing there that is already counted. */
async function visitsOf(db: Db, key: string) {
  const { rows } = await sql<AircraftHistory['airports'][number]>`
    with flown as (
      select *, lag(case when landing is not null then to_airport end) over (order by first_at) as landed_before
      from public.legs where registration_key = ${key}
    )
    select airport, city, count(*) filter (where is_visit) as visits, max(at) as last_at
    from flown, lateral (values
      (to_airport, landing, true), (from_airport, take_off, landed_before is distinct from from_airport)
    ) ends (airport, at, is_visit)
    left join public.airports on code = airport
    where airport is not null and at is not null
    group by airport, city order by last_at desc
  `.execute(db);
  return rows;
}

export const legRoutes = implement(legEndpoints, {
  async 'GET /aircraft/:registration/history'({ db, params }) {
    const key = registrationKey(params.registration);
    const legs = await selectLegs(db)
      .where('registrationKey', '=', key)
      .orderBy('firstAt', 'desc')
      .limit(LAST_LEGS)
      .execute();
    return { airports: await visitsOf(db, key), legs };
  },
  'GET /airports/:airport/observed': ({ db, params, query }) => listObserved(db, params.airport, query),
});
