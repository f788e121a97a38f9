import { sql } from 'kysely';
import type { Clock } from 'pg-boss';
import type { Db } from '../database/connect.ts';

/** For pg-boss's timers, which on the wall clock would sleep for as long as it is put back. */
export const steadyClock: Clock = {
  now: () => Math.round(performance.timeOrigin + performance.now()),
  setTimeout: (run, ms) => setTimeout(run, ms),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  setInterval: (run, ms) => setInterval(run, ms),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
};

const AHEAD = sql`now() + interval '1 minute'`;

function notLaterThanNow(table: string, stamps: string[], alsoSet: string[] = []) {
  const changes = [...stamps, ...alsoSet]
    .map((column) => sql.ref(column))
    .map((column) => sql`${column} = case when ${column} > now() then now() else ${column} end`);
  const latest = sql`greatest(${sql.join(stamps.map((column) => sql.ref(column)))})`;
  return sql`update ${sql.table(table)} set ${sql.join(changes)} where ${latest} > ${AHEAD}`;
}

/** What the queue stamped while the clock was ahead would hold it up until that time comes. */
export async function rewindFutureStamps(db: Db) {
  const repairs = [
    sql`
      update private.job_requests set run_at = run_at - (requested_at - private.now()), requested_at = private.now()
      where requested_at > private.now() + interval '1 minute'
    `,
    notLaterThanNow('pgboss.job', ['created_on', 'started_on', 'heartbeat_on'], ['start_after']),
    notLaterThanNow('pgboss.queue', ['monitor_claim_on', 'monitor_on', 'maintain_on']),
    notLaterThanNow('pgboss.version', ['bam_on', 'flow_on', 'reindex_on'], ['monitor_backoff_on']),
  ];
  for (const repair of repairs) await repair.execute(db);
}
