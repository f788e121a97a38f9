import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { Point } from '@spotter/domain/api/schemas';
import type { PostChange } from '@spotter/domain/posts/input';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { describeAircraft, refuseUnknownAirports } from '../aircraft/index.ts';

/** Holds the row, so that repeated requests for one post take turns. */
export const lockOwnPost = ({ db, member }: Scope, id: string) =>
  db
    .selectFrom('posts')
    .select(['status', 'registration'])
    .where('id', '=', id)
    .where('authorId', '=', member.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** The type and airline of one aircraft do not stay with another. */
export async function withNewAircraft(
  db: Db,
  before: string | null,
  change: PostChange,
): Promise<PostChange> {
  if (!before || !change.registration || registrationKey(before) === registrationKey(change.registration))
    return change;
  const { type, airline } = await describeAircraft(db, change.registration);
  return { aircraftType: type, airline, ...change };
}

export async function changePost(db: Db, id: string, { location, ...details }: PostChange) {
  if (details.airport) await refuseUnknownAirports(db, { airport: details.airport });
  if (Object.keys(details).length > 0)
    await db.updateTable('posts').set(details).where('id', '=', id).execute();
  if (location === null) await db.deleteFrom('postLocations').where('postId', '=', id).execute();
  if (location) {
    await db
      .insertInto('postLocations')
      .values({ postId: id, ...location })
      .onConflict((known) => known.column('postId').doUpdateSet(location))
      .execute();
  }
}

export async function publicPlaceOf(db: Db, { lat, lng }: Point) {
  const spot = await db
    .selectFrom('spots')
    .select(['id', 'name', 'airport', 'lat', 'lng'])
    .where('id', '=', sql<string>`(select private.spot_near(${lat}, ${lng}))`)
    .executeTakeFirst();
  if (spot)
    return {
      airport: spot.airport,
      place: { lat: spot.lat, lng: spot.lng, spot: { id: spot.id, name: spot.name } },
    };

  const { airport } = await db
    .selectNoFrom(sql<string | null>`private.airport_near(${lat}, ${lng})`.as('airport'))
    .executeTakeFirstOrThrow();
  return { airport, place: null };
}
