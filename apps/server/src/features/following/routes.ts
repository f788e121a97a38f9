import { followingEndpoints } from '@spotter/domain/following/endpoints';
import { sql } from 'kysely';
import { paginate } from '../../core/database/paging.ts';
import { implement } from '../../core/http/implement.ts';
import { summaryColumns, toMemberSummary } from '../account/index.ts';

const SIDES = {
  following: { own: 'followerId', other: 'followedId' },
  followers: { own: 'followedId', other: 'followerId' },
} as const;

export const followingRoutes = implement(followingEndpoints, {
  'GET /members/:id/follow': ({ db, member, params }) =>
    db
      .selectFrom('profiles')
      .select([
        sql<boolean>`exists (select from public.follows where follower_id = ${member.id} and followed_id = id)`.as(
          'followed',
        ),
        sql<number>`private.follower_count(id)`.as('followerCount'),
      ])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(),
  'PUT /members/:id/follow': async ({ db, params }) => {
    // Whoever has blocked the caller is not found, like someone who does not exist.
    await db.selectFrom('profiles').select('id').where('id', '=', params.id).executeTakeFirstOrThrow();
    await db
      .insertInto('follows')
      .values({ followedId: params.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },
  'DELETE /members/:id/follow': ({ db, params }) =>
    db.deleteFrom('follows').where('followedId', '=', params.id).execute(),
  'GET /follows': async (scope) => {
    const { own, other } = SIDES[scope.query.side];
    const members = scope.db
      .selectFrom('follows')
      .innerJoin('profiles', 'profiles.id', other)
      .select([...summaryColumns, 'follows.createdAt'])
      .where(own, '=', scope.member.id);
    const page = await paginate(members, scope.query, ['follows.createdAt', 'profiles.id']);
    return { ...page, items: page.items.map((row) => toMemberSummary(scope, row)) };
  },
});
