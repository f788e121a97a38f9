import { TZDate } from '@date-fns/tz';
import type { Point } from '@spotter/domain/api/schemas';
import { SHOWN_STATES } from '@spotter/domain/moderation/states';
import { goodLightSpans } from '@spotter/domain/spots/forecast/light';
import { lineOfSight } from '@spotter/domain/spots/forecast/ranking';
import type { Spot, SpotSummary } from '@spotter/domain/spots/spot';
import { startOfDay } from 'date-fns/startOfDay';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { memberSummaries } from '../account/index.ts';
import { attachmentOf, toAttachment } from '../attachments/index.ts';
import { airportLayout, runwayNames } from './layout.ts';

const summaries = (db: Db) =>
  db
    .selectFrom('spots')
    .select([
      'id',
      'airport',
      'name',
      'lat',
      'lng',
      'runways',
      'focalMin',
      'focalMax',
      'ladder',
      'unconfirmed',
      'fromOsm',
      'ratingCount',
    ])
    .select([
      sql<boolean>`closed_reason is not null`.as('closed'),
      sql<number | null>`round(rating_sum::numeric / nullif(rating_count, 0), 1)`.as('ratingAvg'),
      sql<number>`private.members_at_spot(id)`.as('present'),
    ]);

export const spotsAt = (db: Db, airport: string): Promise<SpotSummary[]> =>
  summaries(db)
    .where('airport', '=', airport)
    .where('moderation', 'in', SHOWN_STATES)
    .orderBy('closed')
    .orderBy('unconfirmed')
    .orderBy('ratingAvg', (order) => order.desc().nullsLast())
    .orderBy('name')
    .execute();

export const airportsWithSpots = (db: Db) =>
  db
    .selectFrom('spots')
    .innerJoin('airports', 'airports.code', 'spots.airport')
    .select(({ fn }) => [
      'code as airport',
      'airports.lat',
      'airports.lng',
      fn.countAll<number>().as('spots'),
    ])
    .where('moderation', 'in', SHOWN_STATES)
    .groupBy('code')
    .orderBy('spots', 'desc')
    .execute();

export async function surroundingsOf(db: Db, { lat, lng }: Point) {
  const { airport } = await db
    .selectNoFrom(sql<string | null>`private.airport_near(${lat}, ${lng})`.as('airport'))
    .executeTakeFirstOrThrow();
  if (!airport) return { runways: [], spots: [] };
  return { runways: await runwayNames(db, airport), spots: await spotsAt(db, airport) };
}

async function goodLightToday({ db, now }: Scope, spot: SpotSummary) {
  const { runways, timeZone } = await airportLayout(db, spot.airport);
  const runway = runways.find(({ name }) => name === spot.runways[0]);
  if (!runway) return [];
  const [landing, takeOff] = [lineOfSight(spot, runway, 'arr'), lineOfSight(spot, runway, 'dep')];
  const { facing } = landing.metres <= takeOff.metres ? landing : takeOff;
  return goodLightSpans(spot, facing, startOfDay(new TZDate(now, timeZone)));
}

export async function readSpot(scope: Scope, id: string): Promise<Spot> {
  const { db, member } = scope;
  const spot = await summaries(db)
    .select(['description', 'accessNotes', 'closedReason', 'creatorId'])
    .select((eb) => [
      attachmentOf('spots.photoId').as('photo'),
      eb
        .selectFrom('spotRatings')
        .select('stars')
        .where('spotId', '=', id)
        .where('userId', '=', member.id)
        .as('myStars'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // Row security leaves the caller's own check-in and those of friends.
  const checkIns = await db
    .selectFrom('checkIns')
    .select('userId')
    .where('spotId', '=', id)
    .where('at', '>=', sql<string>`private.check_ins_count_from()`)
    .execute();
  const friendIds = checkIns.map(({ userId }) => userId).filter((userId) => userId !== member.id);
  const summaryOf = await memberSummaries(scope, friendIds);
  return {
    ...spot,
    photo: toAttachment(scope, spot.photo),
    checkedIn: friendIds.length < checkIns.length,
    friendsPresent: friendIds.flatMap((friendId) => summaryOf(friendId) ?? []),
    goodLight: await goodLightToday(scope, spot),
  };
}
