import { ApiError } from '@spotter/domain/api/errors';
import { addMonths } from 'date-fns/addMonths';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import type { SubscriptionState } from '../../services/subscriptions/nami.ts';

/** The latest statement wins, and of two at one moment the longer, so repeats and their order do not matter. */
export const recordSubscription = (db: Db, { memberId, endsAt, statedAt }: SubscriptionState) =>
  sql`
    insert into entitlements as known (user_id, source, ends_at, stated_at)
    select id, 'store', ${endsAt}, ${statedAt} from profiles where id = ${memberId}
    on conflict (user_id, source) do update set ends_at = excluded.ends_at, stated_at = excluded.stated_at
    where (excluded.stated_at, excluded.ends_at) > (known.stated_at, known.ends_at)
  `.execute(db);

export async function setTestPurchase({ db, settings, clock }: Context, userId: string, active: boolean) {
  if (!settings.DEMO) throw new ApiError('not_found', 'Only the demo has a test purchase.');
  const endsAt = addMonths(clock.now(), active ? 1 : 0).toISOString();
  await db
    .insertInto('entitlements')
    .values({ userId, source: 'test', endsAt })
    .onConflict((known) => known.columns(['userId', 'source']).doUpdateSet({ endsAt }))
    .execute();
}

export async function runningSources(db: Db, now: Date) {
  const running = await db
    .selectFrom('entitlements')
    .select('source')
    .where('endsAt', '>', now.toISOString())
    .execute();
  return running.map(({ source }) => source as 'store' | 'grant' | 'test');
}
