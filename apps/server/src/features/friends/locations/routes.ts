import { ApiError } from '@spotter/domain/api/errors';
import { liveLocationEndpoints } from '@spotter/domain/friends/live-location';
import { sql } from 'kysely';
import { implement } from '../../../core/http/implement.ts';
import { enqueue } from '../../../core/queue/job.ts';
import { memberSummaries } from '../../account/index.ts';
import { expiryJob } from './queue.ts';

const databaseNow = sql<string>`private.now()`;

// A trigger tells the friends of each change, in the statement that makes it.
export const locationRoutes = implement(liveLocationEndpoints, {
  'GET /locations': async (scope) => {
    const rows = await scope.db
      .selectFrom('liveLocations')
      .selectAll()
      .where('sharingUntil', '>', databaseNow)
      .execute();
    const others = rows.filter(({ userId }) => userId !== scope.member.id);
    const summaryOf = await memberSummaries(
      scope,
      others.map(({ userId }) => userId),
    );
    return {
      now: scope.now.toISOString(),
      sharingUntil: rows.find(({ userId }) => userId === scope.member.id)?.sharingUntil ?? null,
      friends: others.flatMap(({ userId, ...location }) => {
        const member = summaryOf(userId);
        return member ? [{ ...location, member }] : [];
      }),
    };
  },

  'PUT /me/sharing': async ({ db, body: { minutes, lat, lng } }) => {
    const share = { lat, lng, sharingUntil: sql<string>`private.now() + make_interval(mins => ${minutes})` };
    const { sharingUntil } = await db
      .insertInto('liveLocations')
      .values(share)
      .onConflict((known) => known.column('userId').doUpdateSet({ ...share, updatedAt: databaseNow }))
      .returning('sharingUntil')
      .executeTakeFirstOrThrow();
    await enqueue(db, expiryJob, {}, new Date(sharingUntil));
  },

  'PUT /me/location': async ({ db, member, body }) => {
    const { numUpdatedRows } = await db
      .updateTable('liveLocations')
      .set({ ...body, updatedAt: databaseNow })
      .where('userId', '=', member.id)
      .where('sharingUntil', '>', databaseNow)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new ApiError('not_sharing', 'Sharing has ended. Start it again first.');
  },

  'DELETE /me/sharing': ({ db, member }) =>
    db.deleteFrom('liveLocations').where('userId', '=', member.id).execute(),
});
