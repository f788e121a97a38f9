import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import type { Db } from '../database/connect.ts';
import { recent } from '../recent.ts';
import type { Job } from './job.ts';
import type { JobRequest } from './requests.ts';

// A queue works in rounds, and a round holds one job of each member. pg-boss knows a round as a priority.

/** Before every round: for the single job of a member who has asked nothing of this queue for a while. */
const EXPRESS = -1;
const NEWCOMER_AFTER_MS = MINUTE_MS;
const LULL_POLL_MS = 250;
/** So that a queue that never rests does not stop the one that yields to it. */
const LULL_PATIENCE_MS = MINUTE_MS;

const isWaiting = sql`state < 'active' and not blocked and start_after <= now()`;

async function waitingRounds(db: Db, queue: string) {
  const { rows } = await sql<{ memberId: string | null; first: number | null; last: number }>`
    select group_id as member_id, min(-priority) filter (where -priority > ${EXPRESS}) as first, max(-priority) as last
    from pgboss.job where name = ${queue} and ${isWaiting} group by group_id
  `.execute(db);
  const current = rows.reduce((least, { first }) => Math.min(least, first ?? least), Infinity);
  return {
    current: Number.isFinite(current) ? current : 0,
    lastOf: new Map(rows.map(({ memberId, last }) => [memberId, last])),
  };
}

/** Gives the function that makes jobs of one queue's requests, each placed in its member's next turn. */
export function turnTaking() {
  const askedAt = recent<number>(10_000);

  return async (db: Db, queue: string, requests: JobRequest[]) => {
    const { current, lastOf } = await waitingRounds(db, queue);
    const byMember = Map.groupBy(requests, ({ memberId }) => memberId);
    return requests.map(({ data, memberId }) => {
      const [key, last] = [`${queue} ${memberId}`, lastOf.get(memberId)];
      const isNewcomer = performance.now() - (askedAt.get(key) ?? -Infinity) > NEWCOMER_AFTER_MS;
      const isSingle = byMember.get(memberId)?.length === 1;
      // Whoever returns after each job joins the next round, or the current one would never end.
      const opening = !isNewcomer ? current + 1 : isSingle ? EXPRESS : current;
      const round = last === undefined ? opening : Math.max(last + 1, current);
      askedAt.keep(key, performance.now());
      lastOf.set(memberId, round);
      return { data, priority: -round, ...(memberId && { group: { id: memberId } }) };
    });
  };
}

/** Waits until no job waits in any of these queues, or the worker stops. */
export async function lullIn(db: Db, jobs: Job<unknown>[], stopping: AbortSignal) {
  const waiting = sql`select from pgboss.job where name = any (${jobs.map(({ name }) => name)}) and ${isWaiting} limit 1`;
  const end = performance.now() + LULL_PATIENCE_MS;
  while (!stopping.aborted && performance.now() < end && (await waiting.execute(db)).rows.length > 0)
    await setTimeout(LULL_POLL_MS);
}
