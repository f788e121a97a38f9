import { ApiError } from '@spotter/domain/api/errors';
import { SHOWN_STATES } from '@spotter/domain/moderation/states';
import { notedPrice, placeEndpoints } from '@spotter/domain/places/endpoints';
import type { MemberPrice } from '@spotter/domain/places/place';
import { sql } from 'kysely';
import { editing, type Saving } from '../../core/http/editing.ts';
import { afterCommit, implement } from '../../core/http/implement.ts';
import { googleSearch } from '../../services/places/index.ts';
import { placeArea } from './area.ts';
import { listPlaces } from './list.ts';

const PRICES_SHOWN = 20;

const putPrice = ({ db, params, body: { placeId, ...price } }: Saving<typeof notedPrice>) =>
  db
    .insertInto('placePrices')
    .values({ id: params.id, placeId, ...price })
    .onConflict((known) => known.column('id').doUpdateSet({ ...price, updatedAt: sql`private.now()` }))
    .execute();

export const placeRoutes = implement(placeEndpoints, {
  'GET /places': (scope) => listPlaces(scope, scope.query.airport),

  'GET /places/google': async (scope) => {
    const google = scope.use(googleSearch);
    if (!google) throw new ApiError('not_found', 'Google Places is not turned on.');
    const { airport } = await placeArea(scope, scope.query.airport);
    return afterCommit(async ({ log }) => ({
      items: await google.search(airport, scope.query.category, scope.now).catch((err: unknown) => {
        log.warn({ err }, 'Google Places failed');
        throw new ApiError('unavailable', 'Google Places does not answer.');
      }),
    }));
  },

  'GET /places/:id/prices': async ({ db, params }) => ({
    items: await db
      .selectFrom('placePrices')
      .select(['id', 'authorId', 'label', 'cents', 'currency', 'updatedAt'])
      .where('placeId', '=', params.id)
      .where('moderation', 'in', SHOWN_STATES)
      .orderBy('updatedAt', 'desc')
      .limit(PRICES_SHOWN)
      .$narrowType<{ currency: MemberPrice['currency'] }>()
      .execute(),
  }),

  'PUT /place-prices/:id': putPrice,
  'PATCH /place-prices/:id': editing('placePrices', notedPrice, putPrice),

  'DELETE /place-prices/:id': ({ db, params }) =>
    db.deleteFrom('placePrices').where('id', '=', params.id).execute(),
});
