import { DAY_MS } from '@spotter/domain/time/units';
import type { Context } from '../core/context.ts';

const OVERDUE_AFTER_DAYS = { nightly: 2, byHand: 7 };

/** Without any backup, the days count from the first member. */
export async function backupState({ db, settings, clock }: Context) {
  const last = await db
    .selectFrom('private.backups')
    .selectAll()
    .orderBy('madeAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const founder = db.selectFrom('profiles').select('createdAt').orderBy('createdAt').limit(1);
  const since = last?.madeAt ?? (await founder.executeTakeFirst())?.createdAt;
  const days = since ? Math.floor((clock.now().getTime() - Date.parse(since)) / DAY_MS) : 0;
  // A hosted project may be left to Supabase's own backups.
  const isExpected = !settings.DEMO && Boolean(last ?? settings.BACKUP_DIR ?? !settings.SUPABASE_URL);
  return {
    last,
    days,
    isOverdue: isExpected && days >= OVERDUE_AFTER_DAYS[settings.BACKUP_DIR ? 'nightly' : 'byHand'],
  };
}
