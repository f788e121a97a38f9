import { setImmediate as nextTurn } from 'node:timers/promises';
import { networksOf } from '@spotter/domain/forecast/bases';
import { flownReader } from '@spotter/domain/forecast/flown';
import { LegMemory, MEMORY_DAYS } from '@spotter/domain/forecast/memory';
import { daysAfter } from '@spotter/domain/time/days-after';
import { slicesOf } from '@spotter/domain/time/paced';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

const LEGS_PER_SLICE = 500;

type Row = [
  registration: string,
  flight: string | null,
  type: string | null,
  from: string | null,
  to: string | null,
  takeOff: number | null,
  landing: number | null,
];

/** As one JSON value, which takes a fraction of the time and memory that as many rows do. */
async function legsOfDay(db: Db, now: Date, daysAgo: number) {
  const { rows } = await sql<{ legs: string | null }>`
    select json_agg(json_build_array(
      registration, coalesce(callsign, flight_no), type_icao, from_airport, to_airport,
      (date_part('epoch', take_off) * 1000)::bigint,
      case when landing <= ${now} then (date_part('epoch', landing) * 1000)::bigint end
    ))::text as legs
    from (
      select * from public.legs
      where first_at > ${daysAfter(now, -daysAgo - 1)} and first_at <= ${daysAfter(now, -daysAgo)} order by first_at
    ) as in_order
  `.execute(db);
  return JSON.parse(rows[0]?.legs ?? '[]') as Row[];
}

/** The legs that a forecast can learn from. They come a day at a time, and the next while one is filed. */
export async function recallLegs(db: Db, now: Date) {
  const [memory, toFlown] = [new LegMemory(), flownReader()];
  async function file(legs: Row[]) {
    for (const slice of slicesOf(legs, LEGS_PER_SLICE)) {
      for (const [registration, flight, type, from, to, takeOff, landing] of slice)
        memory.add(toFlown({ registration, flight, type, from, to, takeOff, landing }));
      await nextTurn();
    }
  }
  let legs = await legsOfDay(db, now, MEMORY_DAYS);
  for (let daysAgo = MEMORY_DAYS - 1; daysAgo >= 0; daysAgo--)
    [legs] = await Promise.all([legsOfDay(db, now, daysAgo), file(legs)]);
  await file(legs);
  return memory;
}

/** The route table's word on the airlines of these aircraft. */
export async function recallNetworks(db: Db, memory: LegMemory) {
  const airlines = [...new Set(memory.fleet().map((legs) => legs.at(-1)?.operator))];
  return networksOf(
    await db
      .selectFrom('routes')
      .select(['airline', 'airports'])
      .distinct()
      .where('airline', '=', sql<string>`any (${airlines})`)
      .execute(),
  );
}
