import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { CronExpressionParser } from 'cron-parser';
import { sql } from 'kysely';
import type { Db } from '../database/connect.ts';
import { enqueue, type JobHandler } from './job.ts';

// pg-boss's own scheduler keeps, also in memory, how far it has come, and waits for a corrected clock to get there again.

const nextAfter = (time: string | Date, cron: string) =>
  CronExpressionParser.parse(cron, { currentDate: time, tz: AIRPORT_ZONE }).next().toDate();

/** A schedule that is known keeps its due time, so what was missed while no worker ran is made up for. */
export async function registerSchedules(db: Db, handlers: JobHandler[]) {
  for (const { name, cron } of handlers) {
    if (!cron) continue;
    await sql`
      insert into private.schedules as known (name, cron, due_at) values (${name}, ${cron}, ${nextAfter(new Date(), cron)})
      on conflict (name) do update set cron = excluded.cron, due_at = excluded.due_at where known.cron <> excluded.cron
    `.execute(db);
  }
}

/** A schedule that was last queued in the future is due too: the clock has been put back since. */
export const queueDueSchedules = (db: Db, handlers: JobHandler[]) =>
  db.transaction().execute(async (tx) => {
    const { rows } = await sql<{ name: string; cron: string; now: string }>`
      select name, cron, clock_timestamp() as now from private.schedules
      where name = any (${handlers.map(({ name }) => name)}) and (due_at <= now() or queued_at > clock_timestamp())
      for update skip locked
    `.execute(tx);
    for (const { name, cron, now } of rows) {
      await enqueue(tx, { name }, {});
      await tx
        .updateTable('private.schedules')
        .set({ queuedAt: now, dueAt: nextAfter(now, cron).toISOString() })
        .where('name', '=', name)
        .execute();
    }
  });
