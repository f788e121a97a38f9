import { billingEndpoints } from '@spotter/domain/billing/endpoints';
import { houseAdInput } from '@spotter/domain/billing/house-ad';
import { sql } from 'kysely';
import { editing, type Saving } from '../../core/http/editing.ts';
import { afterCommit, implement } from '../../core/http/implement.ts';
import { readNamiEvent } from '../../services/subscriptions/nami.ts';
import { recordSubscription, runningSources, setTestPurchase } from './entitlements.ts';
import { listHouseAds } from './house-ads.ts';

const putAd = ({ db, params, body }: Saving<typeof houseAdInput>) =>
  db
    .insertInto('houseAds')
    .values({ ...params, ...body })
    .onConflict((known) => known.column('id').doUpdateSet(body))
    .execute();

export const billingRoutes = implement(billingEndpoints, {
  'GET /premium': async ({ db, now, settings }) => ({
    sources: await runningSources(db, now),
    testPurchase: settings.DEMO,
  }),
  'PUT /premium/test-purchase': ({ member }) =>
    afterCommit((context) => setTestPurchase(context, member.id, true)),
  'DELETE /premium/test-purchase': ({ member }) =>
    afterCommit((context) => setTestPurchase(context, member.id, false)),
  'PUT /admin/members/:id/premium': ({ db, params, body }) =>
    sql`select private.grant_premium(${params.id}, ${body.until})`.execute(db),
  'POST /webhooks/nami': async ({ context, request }) => {
    const state = await readNamiEvent(request, context.settings.NAMI_WEBHOOK_SECRET);
    if (state) await recordSubscription(context.db, state);
  },
  'GET /ads': (scope) => (scope.member.premium ? [] : listHouseAds(scope, { onlyActive: true })),
  'GET /admin/ads': (scope) => listHouseAds(scope, { onlyActive: false }),
  'PUT /admin/ads/:id': putAd,
  'PATCH /admin/ads/:id': editing('houseAds', houseAdInput, putAd),
  'DELETE /admin/ads/:id': ({ db, params }) =>
    db.deleteFrom('houseAds').where('id', '=', params.id).execute(),
});
