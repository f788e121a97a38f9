import { ApiError } from '@spotter/domain/api/errors';
import { isOnSite, isTooFar, type Whereabouts } from '@spotter/domain/spots/presence';
import { MAX_FIX_METRES, spotDetails, type SpotInput } from '@spotter/domain/spots/spot';
import { sql } from 'kysely';
import type { Scope } from '../../core/http/implement.ts';

const notYours = () => new ApiError('forbidden', 'Only its creator and moderators can change this spot.');

const findSpot = ({ db }: Scope, id: string) =>
  db.selectFrom('spots').select('closedReason').where('id', '=', id);

async function createSpot({ db }: Scope, id: string, { position, ...details }: SpotInput) {
  if (!position)
    throw new ApiError('invalid_input', 'A new spot needs a position.', { position: 'Required' });
  const { accuracy, ...point } = position;
  if (accuracy !== undefined && accuracy > MAX_FIX_METRES) {
    throw new ApiError('fix_too_rough', `A spot needs a GPS fix within ${MAX_FIX_METRES} m.`);
  }
  await db
    .insertInto('spots')
    .values({ id, ...details, ...point, fixMetres: accuracy })
    .onConflict((known) => known.doNothing())
    .execute();
}

export const detailsOf = ({ db }: Scope, id: string) =>
  db.selectFrom('spots').select(spotDetails.keyof().options).where('id', '=', id).executeTakeFirstOrThrow();

export async function saveSpot(scope: Scope, id: string, input: SpotInput) {
  if (!(await findSpot(scope, id).executeTakeFirst())) return createSpot(scope, id, input);
  const { position, ...details } = input;
  // A GPS fix belongs to the creation. When that is sent again the fix has wavered, which is no move.
  const placed = position?.accuracy === undefined ? position : undefined;
  await scope.db
    .updateTable('spots')
    .set({ ...details, lat: placed?.lat, lng: placed?.lng })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notYours);
}

export async function deleteSpot(scope: Scope, id: string) {
  await scope.db.deleteFrom('spots').where('id', '=', id).execute();
  if (await findSpot(scope, id).executeTakeFirst()) throw notYours();
}

export const setClosure = ({ db }: Scope, id: string, closedReason: string | null) =>
  db.updateTable('spots').set({ closedReason }).where('id', '=', id).execute();

export async function rateSpot(scope: Scope, spotId: string, stars: number) {
  await findSpot(scope, spotId).executeTakeFirstOrThrow();
  await scope.db
    .insertInto('spotRatings')
    .values({ spotId, stars })
    .onConflict((known) => known.columns(['spotId', 'userId']).doUpdateSet({ stars }))
    .execute();
}

/** One that waited for a signal counts from its tap, so nobody shows at a spot that they have long left. */
export async function checkIn(
  scope: Scope,
  spotId: string,
  { at: tappedAt, ...where }: Whereabouts & { at?: string },
) {
  const { closedReason } = await findSpot(scope, spotId).executeTakeFirstOrThrow();
  if (closedReason) throw new ApiError('spot_closed', 'This spot is closed.');
  if (isTooFar(where)) throw new ApiError('too_far', 'A check-in is made within 2 km of the spot.');
  const at = sql<string>`least(${tappedAt ?? null}::timestamptz, private.now())`;
  // Check-ins from two devices arrive in any order, and the later tap holds.
  await sql`select pg_advisory_xact_lock(hashtext(${`check-in ${scope.member.id}`}))`.execute(scope.db);
  const own = scope.db.selectFrom('checkIns').select('spotId').where('userId', '=', scope.member.id);
  if (await own.where('at', '>', at).executeTakeFirst()) return;
  await scope.db.deleteFrom('checkIns').where('userId', '=', scope.member.id).execute();
  await scope.db
    .insertInto('checkIns')
    .values({ spotId, at })
    .onConflict((known) => known.columns(['spotId', 'userId']).doUpdateSet({ at }))
    .execute();
  if (isOnSite(where)) await sql`select private.confirm_spot(${spotId})`.execute(scope.db);
}
