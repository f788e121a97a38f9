import { categoryInput, forumEndpoints, replyInput, threadInput } from '@spotter/domain/forum/endpoints';
import { sql } from 'kysely';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { reorderCategories } from './category-order.ts';
import { listReplies, saveReply } from './replies.ts';
import { listThreads, manageThread, readThread } from './threads.ts';

const putCategory = ({ db, params, body }: Saving<typeof categoryInput>) =>
  db
    .insertInto('forumCategories')
    .values({
      ...params,
      ...body,
      position: sql`(select coalesce(max(position), 0) + 1 from forum_categories)`,
    })
    .onConflict((known) => known.column('id').doUpdateSet(body))
    .execute();

const putThread = ({ db, params, body }: Saving<typeof threadInput>) =>
  db
    .insertInto('threads')
    .values({ ...params, ...body })
    .onConflict((known) => known.column('id').doUpdateSet(body))
    .execute();

const putReply = (scope: Saving<typeof replyInput>) => saveReply(scope, scope.params.id, scope.body);

export const forumRoutes = implement(forumEndpoints, {
  'GET /forum/categories': ({ db }) =>
    db
      .selectFrom('forumCategories')
      .select(['id', 'nameDe', 'nameEn'])
      .orderBy('position')
      .orderBy('id')
      .execute(),
  'PUT /admin/forum/categories/:id': putCategory,
  'PATCH /admin/forum/categories/:id': editing('forumCategories', categoryInput, putCategory),
  'PUT /admin/forum/category-order': ({ db, body }) => reorderCategories(db, body.ids),
  'DELETE /admin/forum/categories/:id': ({ db, params }) =>
    db.deleteFrom('forumCategories').where('id', '=', params.id).execute(),

  'GET /threads': (scope) => listThreads(scope, scope.query),
  'GET /threads/:id': (scope) => readThread(scope, scope.params.id),
  'PUT /threads/:id': putThread,
  'PATCH /threads/:id': editing('threads', threadInput, putThread),
  'DELETE /threads/:id': ({ db, params }) => db.deleteFrom('threads').where('id', '=', params.id).execute(),
  'PUT /admin/threads/:id/pin': ({ db, params }) => manageThread(db, params.id, { pinned: true }),
  'DELETE /admin/threads/:id/pin': ({ db, params }) => manageThread(db, params.id, { pinned: false }),
  'PUT /admin/threads/:id/lock': ({ db, params }) => manageThread(db, params.id, { locked: true }),
  'DELETE /admin/threads/:id/lock': ({ db, params }) => manageThread(db, params.id, { locked: false }),
  'PUT /admin/threads/:id/category': ({ db, params, body }) => manageThread(db, params.id, body),
  'PUT /threads/:id/upvote': ({ db, params }) =>
    db
      .insertInto('threadUpvotes')
      .values({ threadId: params.id })
      .onConflict((known) => known.doNothing())
      .execute(),
  'DELETE /threads/:id/upvote': ({ db, params }) =>
    db.deleteFrom('threadUpvotes').where('threadId', '=', params.id).execute(),

  'GET /threads/:id/replies': (scope) => listReplies(scope, scope.params.id, scope.query),
  'PUT /replies/:id': putReply,
  'PATCH /replies/:id': editing('replies', replyInput, putReply),
  'DELETE /replies/:id': ({ db, params }) => db.deleteFrom('replies').where('id', '=', params.id).execute(),
});
