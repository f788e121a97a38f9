import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { defineJob, enqueue, handle, type Job } from '../../core/queue/job.ts';
import { storage } from './index.ts';

// A backup's database names the files that there were when it began, so none may go before it ends. A file's row
// goes first and its bytes after `isBackingUp`: a backup that begins in between no longer has the row.

const LOCK = sql`hashtext('backup')`;

/** The lock ends with its connection, also where the backup is killed. */
export const keepingFiles = <Result>(db: Db, work: () => Promise<Result>) =>
  db.transaction().execute(async (tx) => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx);
    await sql`select pg_advisory_xact_lock(${LOCK})`.execute(tx);
    return work();
  });

export async function isBackingUp(db: Db) {
  const { rows } = await sql`select where not pg_try_advisory_xact_lock_shared(${LOCK})`.execute(db);
  return rows.length > 0;
}

/** During a backup, queues the job for a minute later and says so. */
export async function postponedForBackup<Payload>(
  { db, clock }: Context,
  job: Job<Payload>,
  payload: Payload,
) {
  if (!(await isBackingUp(db))) return false;
  await enqueue(db, job, payload, { runAt: addMinutes(clock.now(), 1) });
  return true;
}

const removalJob = defineJob<{ key: string }>('storage.remove');

/** For a key that no row names any more, and that is never written again. */
export async function removeUnused(context: Context, key: string) {
  if (!(await postponedForBackup(context, removalJob, { key }))) await context.use(storage).remove(key);
}

export const postponedRemoval = handle(removalJob, (context, { key }) => removeUnused(context, key), {
  retries: 20,
});
