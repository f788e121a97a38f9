import type { MemberSummary } from '@spotter/domain/account/member';
import { friendEndpoints } from '@spotter/domain/friends/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { befriend, findMembers, listFriends, suggestFriends, unfriend } from './friendships.ts';

export const friendRoutes = implement(friendEndpoints, {
  'GET /members': (scope) => findMembers(scope, scope.query.q),
  'GET /friends': listFriends,
  'GET /friends/suggestions': suggestFriends,
  'PUT /friends/:id': async (scope) => ({ friendship: await befriend(scope, scope.params.id) }),
  'DELETE /friends/:id': (scope) => unfriend(scope, scope.params.id),
  'GET /blocks': async ({ db }) =>
    (await sql<MemberSummary>`select *, null as avatar_url from private.blocked_members()`.execute(db)).rows,
  'PUT /blocks/:id': ({ db, params }) =>
    db
      .insertInto('blocks')
      .values({ blockedId: params.id })
      .onConflict((known) => known.doNothing())
      .execute(),
  'DELETE /blocks/:id': ({ db, params }) =>
    db.deleteFrom('blocks').where('blockedId', '=', params.id).execute(),
});
