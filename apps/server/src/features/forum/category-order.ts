import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** The named categories change places among themselves, so that a move elsewhere in the list holds too. */
export async function reorderCategories(db: Db, ids: string[]) {
  const rows = await db
    .selectFrom('forumCategories')
    .select(['id', 'position'])
    .orderBy('id')
    .forUpdate()
    .execute();
  const before = rows.sort((a, b) => a.position - b.position).map(({ id }) => id);
  const named = [...new Set(ids)].filter((id) => before.includes(id));
  const after = before.map((id) => (ids.includes(id) ? named.shift() : id));
  await db
    .updateTable('forumCategories')
    .set({ position: sql`coalesce(array_position(${after}::uuid[], id), position)` })
    .execute();
}
