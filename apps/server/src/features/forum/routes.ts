import { forumEndpoints } from '@spotter/domain/forum/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { listReplies, saveReply } from './replies.ts';
import { listThreads, readThread, setUpvote } from './threads.ts';

export const forumRoutes = implement(forumEndpoints, {
  'GET /forum/categories': ({ db }) =>
    db
      .selectFrom('forumCategories')
      .select(['id', 'nameDe', 'nameEn'])
      .orderBy('position')
      .orderBy('id')
      .execute(),
  'PUT /admin/forum/categories/:id': ({ db, params, body }) =>
    db
      .insertInto('forumCategories')
      .values({
        ...params,
        ...body,
        position: sql`(select coalesce(max(position), 0) + 1 from forum_categories)`,
      })
      .onConflict((known) => known.column('id').doUpdateSet(body))
      .execute(),
  'PUT /admin/forum/category-order': ({ db, body }) =>
    db
      .updateTable('forumCategories')
      .set({ position: sql`coalesce(array_position(${body.ids}::uuid[], id), position)` })
      .execute(),
  'DELETE /admin/forum/categories/:id': ({ db, params }) =>
    db.deleteFrom('forumCategories').where('id', '=', params.id).execute(),

  'GET /threads': (scope) => listThreads(scope, scope.query),
  'GET /threads/:id': (scope) => readThread(scope, scope.params.id),
  'PUT /threads/:id': ({ db, params, body }) =>
    db
      .insertInto('threads')
      .values({ ...params, ...body })
      .onConflict((known) => known.column('id').doUpdateSet(body))
      .execute(),
  'DELETE /threads/:id': ({ db, params }) => db.deleteFrom('threads').where('id', '=', params.id).execute(),
  'PATCH /admin/threads/:id': ({ db, params, body: { pinned = null, locked = null, categoryId = null } }) =>
    sql`select private.manage_thread(${params.id}, ${pinned}, ${locked}, ${categoryId})`.execute(db),
  'PUT /threads/:id/upvote': ({ db, params, body }) => setUpvote(db, params.id, body.upvoted),

  'GET /threads/:id/replies': (scope) => listReplies(scope, scope.params.id, scope.query),
  'PUT /replies/:id': (scope) => saveReply(scope, scope.params.id, scope.body),
  'DELETE /replies/:id': ({ db, params }) => db.deleteFrom('replies').where('id', '=', params.id).execute(),
});
