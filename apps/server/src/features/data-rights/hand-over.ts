import { COMMUNITY_PURPOSES } from '@spotter/domain/attachments/limits';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';

/** Gives the community's files that a member uploaded to the longest-standing admin, before the purge takes the rest. */
export async function handOverCommunityFiles({ db, use }: Context, memberId: string) {
  const heir = await db
    .selectFrom('profiles')
    .select('id')
    .where('role', '=', 'admin')
    .where(sql<boolean>`private.is_staff(id)`)
    .orderBy('createdAt')
    .executeTakeFirst();
  if (!heir) return;
  const inUse = await db
    .selectFrom('attachments')
    .select(['id', 'folder'])
    .where('ownerId', '=', memberId)
    .where('purpose', 'in', COMMUNITY_PURPOSES)
    .where('uses', '>', 0)
    .execute();
  const files = use(storage);
  for (const { id, folder } of inUse) {
    // A key names its owner, and the purge erases all that name this one.
    for (const key of await files.list(folder))
      await files.write(key.replace(memberId, heir.id), await files.read(key));
    await db.updateTable('attachments').set({ ownerId: heir.id }).where('id', '=', id).execute();
  }
  await db.updateTable('loungeItems').set({ authorId: heir.id }).where('authorId', '=', memberId).execute();
}
