import { ApiError } from '@spotter/domain/api/errors';
import { liveLocationEndpoints } from '@spotter/domain/friends/live-location';
import { sql } from 'kysely';
import { prepared } from '../../../core/database/prepared.ts';
import { unsynced } from '../../../core/database/unsynced.ts';
import { implement } from '../../../core/http/implement.ts';
import { enqueue } from '../../../core/queue/job.ts';
import { memberSummaries } from '../../account/index.ts';
import { expiryJob } from './queue.ts';

const databaseNow = sql<string>`private.now()`;

// Commits that broadcast take turns, so waiting for the disk would cap the rate. The next position is seconds away.
const move = prepared(
  () => sql`
    update live_locations set lat = $2, lng = $3, updated_at = ${databaseNow}
    where user_id = $1 and sharing_until > ${databaseNow}
    returning ${unsynced}
  `,
);

// A trigger tells the friends of each change, in the statement that makes it.
export const locationRoutes = implement(liveLocationEndpoints, {
  'GET /locations': async (scope) => {
    const rows = await scope.db
      .selectFrom('liveLocations')
      .selectAll()
      .where('sharingUntil', '>', databaseNow)
      .execute();
    const others = rows.filter(({ userId }) => userId !== scope.member.id);
    // Row security leaves the check-ins of friends that still count.
    const checkIns = await scope.db
      .selectFrom('checkIns')
      .innerJoin('spots', 'spots.id', 'spotId')
      .select(['userId', 'spotId', 'name as spotName', 'airport', 'lat', 'lng'])
      .where('userId', '!=', scope.member.id)
      .orderBy('at', 'desc')
      .execute();
    const summaryOf = await memberSummaries(
      scope,
      [...others, ...checkIns].map(({ userId }) => userId),
    );
    const withMember = <Row extends { userId: string }>({ userId, ...row }: Row) => {
      const member = summaryOf(userId);
      return member ? [{ ...row, member }] : [];
    };
    return {
      now: scope.now.toISOString(),
      sharingUntil: rows.find(({ userId }) => userId === scope.member.id)?.sharingUntil ?? null,
      friends: others.flatMap(withMember),
      checkIns: checkIns.flatMap(withMember),
    };
  },

  'GET /locations/:memberId': ({ db, params }) =>
    db
      .selectFrom('liveLocations')
      .select(['userId as memberId', 'lat', 'lng', 'updatedAt', 'sharingUntil'])
      .where('userId', '=', params.memberId)
      .executeTakeFirstOrThrow(),

  'PUT /me/sharing': async ({ db, body: { minutes, lat, lng } }) => {
    const share = { lat, lng, sharingUntil: sql<string>`private.now() + make_interval(mins => ${minutes})` };
    const { sharingUntil } = await db
      .insertInto('liveLocations')
      .values(share)
      .onConflict((known) => known.column('userId').doUpdateSet({ ...share, updatedAt: databaseNow }))
      .returning('sharingUntil')
      .executeTakeFirstOrThrow();
    await enqueue(db, expiryJob, {}, { runAt: new Date(sharingUntil) });
  },

  'PUT /me/location': async ({ db, member, body }) => {
    const [moved] = await move(member.id, body.lat, body.lng).execute(db);
    if (!moved) throw new ApiError('not_sharing', 'Sharing has ended. Start it again first.');
  },

  'DELETE /me/sharing': ({ db, member }) =>
    db.deleteFrom('liveLocations').where('userId', '=', member.id).execute(),
});
