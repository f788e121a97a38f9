import { createHash } from 'node:crypto';
import type { RateLimit } from '@spotter/domain/api/endpoint';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { RateLimited, spend } from '../../core/http/rate-limit.ts';
import type { Call } from './call.ts';
import { lanes } from './lanes.ts';

const [HOUR, DAY] = [3600, 86_400];

/**
 * `here` counts one network's tries at one account, and is all that a single stranger can use up. `everywhere` counts
 * the tries at that account from all networks in which it is not signed in. `network` leaves room for a club on one
 * Wi-Fi.
 */
// prettier-ignore
export const LIMITS = {
  password: { here: { count: 10, seconds: HOUR }, everywhere: { count: 30, seconds: HOUR }, network: { count: 300, seconds: 900 } },
  code: { here: { count: 10, seconds: DAY }, everywhere: { count: 30, seconds: DAY }, network: { count: 300, seconds: 900 } },
  mail: { here: { count: 6, seconds: HOUR }, everywhere: { count: 20, seconds: HOUR }, network: { count: 300, seconds: HOUR } },
  change: { here: { count: 10, seconds: HOUR }, everywhere: { count: 30, seconds: HOUR }, network: { count: 300, seconds: HOUR } },
} satisfies Record<string, Record<string, RateLimit>>;

export const MAIL_LASTS_SECONDS = HOUR;
const ALL_REQUESTS: RateLimit = { count: 3000, seconds: 300 };

export const countRequest = ({ db, use }: Context, network: string) =>
  use(lanes).counting(() => spend(db, 'auth', network, ALL_REQUESTS));

async function isSignedInFromHere({ db, network }: Call, email: string) {
  const { rows } = await sql`
    select from auth.sessions join auth.users on users.id = user_id where email = ${email} and network = ${network}
  `.execute(db);
  return rows.length > 0;
}

/** Counts first, so that requests at the same moment cannot pass together. Gives the function that takes it back. */
async function count(call: Call, kind: keyof typeof LIMITS, email: string) {
  const { db, network } = call;
  const { here, everywhere, network: inNetwork } = LIMITS[kind];
  const bucket = `auth ${kind}`;
  const account = createHash('sha256').update(email).digest('base64url');
  const counters = new Map([
    [`${network} ${account}`, here],
    [network, inNetwork],
  ]);
  if (!(await isSignedInFromHere(call, email))) counters.set(account, everywhere);

  const counted: string[] = [];
  const takeBack = () =>
    db
      .updateTable('private.rateCounters')
      .set((eb) => ({ used: eb('used', '-', 1) }))
      .where('bucket', '=', bucket)
      .where('caller', 'in', counted)
      .execute();
  try {
    for (const [caller, limit] of counters) {
      counted.push(caller);
      await spend(db, bucket, caller, limit);
    }
  } catch (error) {
    if (error instanceof RateLimited) await takeBack();
    throw error;
  }
  return takeBack;
}

/** Runs work within the limits of its kind. It does not count if it fails, or if `isFree` says so of its result. */
export async function limited<Result>(
  call: Call,
  kind: keyof typeof LIMITS,
  email: string,
  work: () => Promise<Result>,
  isFree?: (result: Result) => boolean,
) {
  const takeBack = await call.use(lanes).counting(() => count(call, kind, email));
  const result = await work().catch(async (error: unknown) => {
    await takeBack();
    throw error;
  });
  if (isFree?.(result)) await takeBack();
  return result;
}

/** For a check that gives nothing where the password or code is wrong. Only those count. */
export const asGuess = <Result>(
  call: Call,
  kind: 'password' | 'code',
  email: string,
  check: () => Promise<Result>,
) => limited(call, kind, email, check, Boolean);
