import type { Point } from '@spotter/domain/api/schemas';
import type { ArchiveEntriesQuery } from '@spotter/domain/archive/endpoints';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { selectEntries, toEntry } from '../logbook/index.ts';

export async function listEntries(
  scope: Scope,
  { unlocated, airport, south, west, north, east, ...page }: ArchiveEntriesQuery,
) {
  let entries = selectEntries(scope.db);
  if (unlocated) entries = entries.where('lat', 'is', null);
  if (airport) entries = entries.where('airport', '=', airport);
  if (south !== undefined) entries = entries.where('lat', '>=', south);
  if (north !== undefined) entries = entries.where('lat', '<', north);
  if (west !== undefined) entries = entries.where('lng', '>=', west);
  if (east !== undefined) entries = entries.where('lng', '<', east);
  const { items, nextCursor } = await paginate(entries, page, ['seenAt', 'id']);
  return { items: items.map((row) => toEntry(scope, row)), nextCursor };
}

export async function locate(db: Db, ids: string[], point: Point) {
  // Row security leaves out the entries of posts, which follow their post.
  await db.updateTable('logEntries').set(point).where('id', 'in', ids).execute();
  const posts = await db
    .selectFrom('logEntries')
    .select('postId')
    .where('id', 'in', ids)
    .where('postId', 'is not', null)
    .$narrowType<{ postId: string }>()
    .execute();
  if (posts.length === 0) return;
  const location = { ...point, source: 'manual', shared: false };
  await db
    .insertInto('postLocations')
    .values(posts.map(({ postId }) => ({ postId, ...location })))
    .onConflict((known) => known.column('postId').doUpdateSet(location))
    .execute();
}
