import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { chatCarrier } from '../../services/chat/index.ts';
import { eraseAtMoEngage } from '../../services/push/moengage.ts';
import { storage } from '../../services/storage/index.ts';
import { isBackingUp } from '../../services/storage/removal.ts';
import { STORAGE_AREAS } from '../../services/storage/storage.ts';

/** Erases a purged member in one place outside our tables, and is safe to repeat. `later` asks for another turn. */
type Eraser = (context: Context, memberId: string) => Promise<unknown>;

const eraseFiles: Eraser = async ({ db, use }, memberId) => {
  if (await isBackingUp(db)) return 'later';
  await Promise.all(STORAGE_AREAS.map((area) => use(storage).remove(`${area}/${memberId}/`)));
};

/** Jobs that still wait may be the ones that clean up after the member, so they run first. */
const eraseJobHistory: Eraser = async ({ db }, memberId) => {
  const finds = async (query: ReturnType<typeof sql>) => (await query.execute(db)).rows.length > 0;
  if (await finds(sql`select from private.job_requests as job where strpos(job::text, ${memberId}) > 0`))
    return 'later';
  if (!(await finds(sql`select where to_regclass('pgboss.job') is not null`))) return;
  await sql`delete from pgboss.job where state > 'active' and strpos(concat(data, group_id), ${memberId}) > 0`.execute(
    db,
  );
  if (await finds(sql`select from pgboss.job where strpos(concat(data, group_id), ${memberId}) > 0`))
    return 'later';
};

export const erasers: Record<string, Eraser> = {
  files: eraseFiles,
  jobHistory: eraseJobHistory,
  moEngage: eraseAtMoEngage,
  twilio: async ({ use }, memberId) => use(chatCarrier)?.erase(memberId),
};
