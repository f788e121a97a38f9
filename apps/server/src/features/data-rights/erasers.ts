import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';
import { STORAGE_AREAS } from '../../services/storage/storage.ts';

/** Each erases a purged member in one place outside our tables, and is safe to repeat. */
export const erasers: Record<string, (context: Context, memberId: string) => Promise<unknown>> = {
  files: (context, memberId) =>
    Promise.all(STORAGE_AREAS.map((area) => context.use(storage).remove(`${area}/${memberId}/`))),

  // Waiting jobs are left to run: they may be the ones that clean up after the member.
  async jobHistory({ db }, memberId) {
    const { rows } = await sql`select 1 where to_regclass('pgboss.job') is not null`.execute(db);
    if (rows.length === 0) return;
    await sql`delete from pgboss.job where state > 'active' and strpos(data::text, ${memberId}) > 0`.execute(db);
  },
};
