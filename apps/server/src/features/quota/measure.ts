import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';

const FILES_PER_RUN = 2000;

/** Notes what each complete file takes in the storage, the newest first. */
export async function measureFiles({ db, use }: Context) {
  const media = use(storage);
  const files = await db
    .selectFrom('attachments')
    .select(['id', 'folder'])
    .where(sql<boolean>`complete and stored_bytes is null`)
    .orderBy('createdAt', 'desc')
    .limit(FILES_PER_RUN)
    .execute();
  for (const { id, folder } of files) {
    let storedBytes = 0;
    for (const key of await media.list(folder)) storedBytes += (await media.size(key)) ?? 0;
    await db.updateTable('attachments').set({ storedBytes }).where('id', '=', id).execute();
  }
}
