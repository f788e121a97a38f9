import { quotaEndpoints, type MemberStorage, type OwnStorage } from '@spotter/domain/quota/endpoints';
import { sql } from 'kysely';
import { backupState } from '../../backup/state.ts';
import type { Db } from '../../core/database/connect.ts';
import { paginate, readCursor } from '../../core/database/paging.ts';
import { afterCommit, implement, type Scope } from '../../core/http/implement.ts';
import { measureDisk } from '../../services/storage/reserve.ts';

async function readQuota(db: Db, whose: 'own' | 'default') {
  const quota = sql<number>`private.${sql.raw(whose)}_quota()`;
  return (await db.selectNoFrom(quota.as('bytes')).executeTakeFirstOrThrow()).bytes;
}

async function ownStorage({ db, member }: Scope): Promise<OwnStorage> {
  const { rows: byPurpose } = await sql<OwnStorage['byPurpose'][number]>`
    select purpose, sum(bytes) as bytes, count(*) as files from private.counted_files
    where owner_id = ${member.id} group by purpose order by 2 desc, 1
  `.execute(db);
  const total = (field: 'bytes' | 'files') => byPurpose.reduce((sum, part) => sum + part[field], 0);
  return {
    usedBytes: total('bytes'),
    quotaBytes: await readQuota(db, 'own'),
    files: total('files'),
    byPurpose,
  };
}

export const quotaRoutes = implement(quotaEndpoints, {
  'GET /me/storage': ownStorage,
  'GET /admin/storage': () =>
    afterCommit(async (context) => {
      const { last, isOverdue } = await backupState(context);
      return {
        quotaBytes: await readQuota(context.db, 'default'),
        disk: context.settings.GCS_BUCKET ? null : await measureDisk(context.settings),
        lastBackupAt: last?.madeAt ?? null,
        backupOverdue: isOverdue,
      };
    }),
  'PUT /admin/storage': ({ db, body: { quotaBytes: bytes } }) =>
    db
      .insertInto('defaultStorageQuota')
      .values({ bytes })
      .onConflict((known) => known.column('id').doUpdateSet({ bytes }))
      .execute(),
  'GET /admin/storage/members': ({ db, query }) => {
    const [bytes = null, id = null] = query.cursor ? readCursor(query.cursor, 2) : [];
    const members =
      sql<MemberStorage>`private.storage_by_member(${query.q}, ${bytes}, ${id}, ${query.limit + 1})`.as(
        'members',
      );
    return paginate(db.selectFrom(members).selectAll(), query, ['usedBytes', 'id']);
  },
  'PUT /admin/storage/members/:id': ({ db, params, body: { quotaBytes: bytes } }) =>
    bytes === null
      ? db.deleteFrom('storageQuotas').where('memberId', '=', params.id).execute()
      : db
          .insertInto('storageQuotas')
          .values({ memberId: params.id, bytes })
          .onConflict((known) => known.column('memberId').doUpdateSet({ bytes }))
          .execute(),
});
