import type { Thread, ThreadQuery } from '@spotter/domain/forum/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import { seenCount } from '../../core/database/seen-count.ts';
import type { Scope } from '../../core/http/implement.ts';
import { isWithheld } from '../moderation/index.ts';
import { present, writtenColumns } from './present.ts';

const EXCERPT_LENGTH = 240;
/** By all upvotes, so that an index serves every reader. */
const ORDER = {
  new: ['pinned', 'createdAt', 'id'],
  top: ['pinned', 'upvoteCount', 'createdAt', 'id'],
} as const;

const replyCount = seenCount('replyCount', sql`private.unseen_replies()`, 'threads.id');
const seenUpvotes = seenCount('upvoteCount', sql`private.unseen_upvotes()`, 'threads.id');

const threads = (db: Db) =>
  db
    .selectFrom('threads')
    .select([...writtenColumns, 'categoryId', 'title', 'pinned', 'locked', 'upvoteCount'])
    .select([replyCount.as('replyCount'), seenUpvotes.as('seenUpvotes')])
    .select(sql<boolean>`exists (select from thread_upvotes where thread_id = threads.id)`.as('upvoted'));

const asSeen = <Row extends { seenUpvotes: number }>({ seenUpvotes: upvoteCount, ...row }: Row) => ({
  ...row,
  upvoteCount,
});

function hasWords(words: string) {
  const patterns = sql`(private.forum_patterns(${words}))`;
  return sql<boolean>`id in (
    select thread_id from private.forum_texts where folded_text like ${patterns}[1] and folded_text like all (${patterns}[2:])
  )`;
}

export async function listThreads(scope: Scope, { categoryId, sort, q, ...page }: ThreadQuery) {
  let listed = threads(scope.db)
    .select(sql<string>`left(body, ${EXCERPT_LENGTH})`.as('body'))
    .where(isWithheld, '=', false);
  if (categoryId) listed = listed.where('categoryId', '=', categoryId);
  if (q) listed = listed.where(hasWords(q));
  const { items, nextCursor } = await paginate(listed, page, [...ORDER[sort]]);
  return { items: await present(scope, items.map(asSeen)), nextCursor };
}

export async function readThread(scope: Scope, id: string) {
  const row = await threads(scope.db).select('body').where('id', '=', id).executeTakeFirstOrThrow();
  const [thread] = await present(scope, [asSeen(row)]);
  return thread as Thread;
}

export const manageThread = (
  db: Db,
  id: string,
  { pinned, locked, categoryId }: Partial<Pick<Thread, 'pinned' | 'locked' | 'categoryId'>>,
) =>
  sql`select private.manage_thread(${id}, ${pinned ?? null}, ${locked ?? null}, ${categoryId ?? null})`.execute(
    db,
  );
