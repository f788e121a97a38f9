import { placesRefreshed } from '@spotter/domain/places/endpoints';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';

const RETRY_MINUTES = 10;

/** Succeeds for one of several workers, and holds the others off until a retry is due. */
const claim = ({ db }: Context, airport: string, source: string, now: Date) => {
  const dueAt = addMinutes(now, RETRY_MINUTES).toISOString();
  return db
    .insertInto('placeImports')
    .values({ airport, source, dueAt })
    .onConflict((known) =>
      known
        .columns(['airport', 'source'])
        .doUpdateSet({ dueAt })
        .where('placeImports.dueAt', '<=', now.toISOString()),
    )
    .returning('source')
    .executeTakeFirst();
};

export const isImportDue = async (db: Db, airport: string, source: string) =>
  !(await db
    .selectFrom('placeImports')
    .select('source')
    .where('airport', '=', airport)
    .where('source', '=', source)
    .where('dueAt', '>', sql<string>`private.now()`)
    .executeTakeFirst());

/** Runs an airport's import from a source unless the last is still fresh, and notes how it went. */
export async function importIfDue(
  context: Context,
  airport: string,
  { name: source, freshMinutes }: { name: string; freshMinutes: number },
  work: (now: Date) => Promise<void>,
) {
  const now = context.clock.now();
  if (!(await claim(context, airport, source, now))) return;
  const record = (outcome: { failed: boolean; dueAt?: string }) =>
    context.db
      .updateTable('placeImports')
      .set(outcome)
      .where('airport', '=', airport)
      .where('source', '=', source)
      .execute();
  try {
    await work(now);
    await record({ failed: false, dueAt: addMinutes(now, freshMinutes).toISOString() });
  } catch (err) {
    context.log.warn({ err, airport, source }, 'A source of places failed');
    await record({ failed: true });
  }
  await publish(context.db, 'community', placesRefreshed, { airport });
}
