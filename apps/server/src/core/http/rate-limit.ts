import type { RateLimit } from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Db } from '../database/connect.ts';
import { prepared } from '../database/prepared.ts';
import { unsynced } from '../database/unsynced.ts';
import { schedule } from '../queue/job.ts';

export class RateLimited extends ApiError {
  constructor({ count, seconds }: RateLimit, retryAfterSeconds: number) {
    super(
      'rate_limited',
      `At most ${count} such requests in ${seconds} s. Try again in ${retryAfterSeconds} s.`,
    );
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A window that ends later than a new one would is from a clock that has been put back since. */
const isOpen = sql`(counter.resets_at > private.now() and counter.resets_at <= excluded.resets_at + interval '1 minute')`;

const countUse = prepared(
  () => sql<{ used: number; secondsLeft: number }>`
    insert into private.rate_counters as counter (caller, bucket, used, resets_at)
    values ($1, $2, 1, private.now() + make_interval(secs => $3))
    on conflict (caller, bucket) do update set
      used = case when ${isOpen} then counter.used + 1 else 1 end,
      resets_at = case when ${isOpen} then counter.resets_at else excluded.resets_at end
    returning used, ceil(extract(epoch from resets_at - private.now())) as seconds_left, ${unsynced}
  `,
);

/**
 * Counts one use, in Postgres so that the limit holds across processes. Throws once it is used up. `db` is the pool,
 * never a transaction: a count is not worth waiting for the disk.
 */
export async function spend(db: Db, bucket: string, caller: string, limit: RateLimit) {
  const [counter] = await countUse(caller, bucket, limit.seconds).execute(db);
  if (counter && counter.used > limit.count) throw new RateLimited(limit, counter.secondsLeft);
}

export const rateLimitSweep = schedule('limits.sweep', '17 * * * *', ({ db, clock }) =>
  db.deleteFrom('private.rateCounters').where('resetsAt', '<', clock.now().toISOString()).execute(),
);
