import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../database/connect.ts';
import { unsynced } from '../database/unsynced.ts';
import type { JobHandler } from './job.ts';

export interface JobRequest {
  name: string;
  data: object;
  memberId: string | null;
}

/** Removes the due requests for these jobs from the table that `private.enqueue` fills. A crash may put them back. */
export async function takeDueRequests(db: Db, handlers: JobHandler[], limit: number) {
  // The payload comes as text, so that the database layer leaves its keys alone.
  const { rows } = await sql<Omit<JobRequest, 'data'> & { payload: string }>`
    with taken as (
      delete from private.job_requests
      where id = any (array(
        select id from private.job_requests
        where run_at <= (select private.now()) and name = any (${handlers.map(({ name }) => name)})
        order by run_at, id limit ${limit} for update skip locked
      ))
      returning *, ${unsynced}
    )
    select name, member_id, payload::text from taken order by run_at, id
  `.execute(db);
  return rows.map(({ payload, ...request }): JobRequest => ({
    ...request,
    data: JSON.parse(payload) as object,
  }));
}

/** Runs what is due, and what that queues, right here and with no retries: for replays, seeding and tests. */
export async function runDueJobs(context: Context, handlers: JobHandler[]) {
  for (;;) {
    const [request] = await takeDueRequests(context.db, handlers, 1);
    if (!request) return;
    await handlers.find(({ name }) => name === request.name)?.run(context, request.data as never);
  }
}
