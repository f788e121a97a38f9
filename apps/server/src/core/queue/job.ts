import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../database/connect.ts';

export interface Job<Payload> {
  name: string;
  /** Never set: it only carries the payload's type. */
  payload?: Payload;
}

interface JobOptions {
  /** Further tries after a failure, with growing pauses. */
  retries?: number;
  /** A run that takes longer counts as failed. */
  timeoutSeconds?: number;
  /** Runs at once in one worker. */
  concurrency?: number;
  /** For work that nobody waits for: a run starts when no job waits in these queues, or after a minute. */
  yieldsTo?: Job<unknown>[];
}

export interface JobHandler extends JobOptions {
  name: string;
  cron?: string;
  run(context: Context, payload: never): Promise<unknown>;
}

export const defineJob = <Payload extends object = Record<string, never>>(name: string): Job<Payload> => ({
  name,
});

interface Queueing {
  /** By the injected clock. */
  runAt?: Date;
  /** Whose turn it takes, since every queue serves members in turn. In a member's transaction, theirs. */
  memberId?: string;
}

/** Queues the job if the transaction commits. */
export async function enqueue<Payload>(
  db: Db,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { runAt, memberId }: Queueing = {},
) {
  await sql`
    select private.enqueue(${job.name}, ${JSON.stringify(payload)}::jsonb, ${runAt ?? null}, ${memberId ?? null})
  `.execute(db);
}

export const handle = <Payload>(
  job: Job<Payload>,
  run: (context: Context, payload: Payload) => Promise<unknown>,
  options?: JobOptions,
): JobHandler => ({ name: job.name, run, ...options });

/** Repeats by `cron`, in Berlin time. It can also be queued by its name. */
export const schedule = (
  name: string,
  cron: string,
  run: (context: Context) => Promise<unknown>,
  options?: JobOptions,
): JobHandler => ({ name, cron, run, retries: 1, ...options });
