import { networksOf } from '@spotter/domain/forecast/bases';
import { flownReader } from '@spotter/domain/forecast/flown';
import { LegMemory, MEMORY_DAYS } from '@spotter/domain/forecast/memory';
import { daysAfter } from '@spotter/domain/time/days-after';
import { paced, slicesOf } from '@spotter/domain/time/paced';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { selectLegs } from '../legs/index.ts';

const LEGS_PER_SLICE = 500;

/** The legs that a forecast can learn from. They come a day at a time, and the next while one is filed. */
export async function recallLegs(db: Db, now: Date) {
  const legsOfDay = (daysAgo: number) =>
    selectLegs(db)
      .where('firstAt', '>', daysAfter(now, -daysAgo - 1).toISOString())
      .where('firstAt', '<=', daysAfter(now, -daysAgo).toISOString())
      .orderBy('firstAt')
      .execute();
  const [memory, toFlown] = [new LegMemory(), flownReader()];
  async function file(legs: Awaited<ReturnType<typeof legsOfDay>>) {
    for await (const slice of paced(slicesOf(legs, LEGS_PER_SLICE))) {
      for (const leg of slice.map(toFlown)) {
        if (Number(leg.landing) > +now) leg.landing = null;
        memory.add(leg);
      }
    }
  }
  let legs = await legsOfDay(MEMORY_DAYS);
  for (let daysAgo = MEMORY_DAYS - 1; daysAgo >= 0; daysAgo--)
    [legs] = await Promise.all([legsOfDay(daysAgo), file(legs)]);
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
