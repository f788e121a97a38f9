import type { ObservedMovement, ObservedQuery } from '@spotter/domain/legs/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';

const ENDS = {
  arr: { airport: 'toAirport', at: 'landing', runway: 'landingRunway' },
  dep: { airport: 'fromAirport', at: 'takeOff', runway: 'takeOffRunway' },
} as const;

/** The ends of legs at an airport, by time. */
export function listObserved(db: Db, airport: string, { from, to, ...page }: ObservedQuery) {
  function ends(direction: ObservedMovement['direction']) {
    const end = ENDS[direction];
    return db
      .selectFrom('legs')
      .select(['registration', 'registrationKey', 'typeIcao', 'flightNo'])
      .select((eb) => [
        sql<string>`id || ${sql.lit(direction)}`.as('id'),
        sql.lit(direction).as('direction'),
        eb.ref(end.at).$notNull().as('at'),
        eb.ref(end.runway).as('runway'),
      ])
      .where(end.airport, '=', airport)
      .where(end.at, '>=', from)
      .where(end.at, '<', to);
  }
  const observed = db
    .selectFrom(ends('arr').unionAll(ends('dep')).as('ends'))
    .leftJoin('aircraft', 'aircraft.key', 'ends.registrationKey')
    .select(['ends.id', 'direction', 'at', 'runway', 'ends.registration', 'flightNo'])
    .select((eb) => [eb.fn.coalesce('typeIcao', 'aircraft.type').as('typeIcao'), 'airline as airlineIcao']);
  return paginate(observed, page, ['at', 'ends.id'], 'asc');
}
