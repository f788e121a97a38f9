import { createHash } from 'node:crypto';
import { crashEndpoints, type CrashReport } from '@spotter/domain/crashes/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';

/** Anyone can report, so the table has a lid. */
const MAX_KINDS = 200;

export const crashRoutes = implement(crashEndpoints, {
  'POST /crashes': async ({ context: { db }, body }) => {
    const report = JSON.stringify(body);
    await db
      .insertInto('crashes')
      .values({ id: createHash('sha256').update(report).digest('hex'), report })
      .onConflict((known) =>
        known.column('id').doUpdateSet({ count: sql`crashes.count + 1`, lastAt: sql`private.now()` }),
      )
      .execute();
    const beyond = db.selectFrom('crashes').select('id').orderBy('lastAt', 'desc').offset(MAX_KINDS);
    await db.deleteFrom('crashes').where('id', 'in', beyond).execute();
  },
  'GET /admin/crashes': async ({ db }) => {
    const rows = await db.selectFrom('crashes').selectAll().orderBy('lastAt', 'desc').execute();
    return rows.map(({ report, ...counted }) => ({ ...(report as CrashReport), ...counted }));
  },
});
