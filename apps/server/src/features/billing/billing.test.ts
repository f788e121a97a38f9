import { createHmac, randomUUID } from 'node:crypto';
import { API_PATH } from '@spotter/domain/api/endpoint';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const SECRET = 'the webhook secret';
const server = await startTestServer({ settings: { NAMI_WEBHOOK_SECRET: SECRET } });
afterAll(server.stop);
const admin = await server.member({ role: 'admin' });

const stateOf = ({ id }, created, expiration, type = 'user.subscription.renewed') => ({
  id: randomUUID(),
  event_type: type,
  created_date: created,
  user_id: randomUUID(),
  external_ids: [{ key: 'external_id', value: id }],
  active_entitlements: expiration === undefined ? [] : [{ entitlement_ref_id: 'premium', expiration }],
});

async function deliver(event, secret = SECRET, url = server.url) {
  const body = JSON.stringify(event);
  const headers = { 'nami-signature': createHmac('sha256', secret).update(body).digest('hex') };
  return (await fetch(`${url}${API_PATH}/webhooks/nami`, { method: 'POST', headers, body })).status;
}

const me = (member) => member.api('GET /me');
const grant = ({ id }, until, by = admin) =>
  by.api('PUT /admin/members/:id/premium', { params: { id }, body: { until } });

test('only a signed event counts, and one that is not about a member is taken and dropped', async () => {
  const lena = await server.member();
  const purchase = stateOf(lena, '2027-02-06T10:00:00.123456Z', '2027-03-06T10:00:00+00:00');
  expect(await deliver(purchase, 'another secret')).toBe(401);
  expect(await deliver({ ...purchase, event_type: 'purchase.updated' })).toBe(204);
  expect(await deliver(stateOf({ id: randomUUID() }, '2027-02-06T10:00:00Z', null))).toBe(204);
  expect(await deliver({ ...purchase, created_date: 'soon' })).toBe(400);
  expect(await me(lena)).toMatchObject({ premium: false });

  expect(await deliver(purchase)).toBe(204);
  expect(await me(lena)).toMatchObject({ premium: true, premiumUntil: '2027-03-06T10:00:00.000Z' });
  expect(await lena.api('GET /premium')).toEqual({ sources: ['store'], testPurchase: false });
});

test('events in any order and with repeats end in the latest state', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 }), async (order) => {
      const lena = await server.member();
      const events = [
        stateOf(lena, '2026-12-01T00:00:00Z', '2028-01-01T00:00:00Z'),
        stateOf(lena, '2027-01-01T00:00:00Z', undefined, 'user.subscription.expired'),
        stateOf(lena, '2027-02-01T00:00:00', '2027-03-01T00:00:00', 'user.subscription.cancelled'),
      ];
      for (const index of order) await deliver(events[index]);
      expect(await me(lena)).toMatchObject({ premiumUntil: '2027-03-01T00:00:00.000Z' });
    }),
    { seed: 7, numRuns: 8 },
  );
});

test("an admin's grant and a subscription do not undo each other, and nobody else grants", async () => {
  const [lena, moderator] = await Promise.all([server.member(), server.member({ role: 'mod' })]);
  await expect(grant(lena, '2030-01-01T00:00:00Z', moderator)).rejects.toMatchObject({ code: 'forbidden' });
  const selfGrant = (db) =>
    db
      .insertInto('entitlements')
      .values({ userId: lena.id, source: 'grant', endsAt: '2030-01-01' })
      .execute();
  await expect(lena.direct(selfGrant)).rejects.toThrow(/permission/);

  await grant(lena, '2030-01-01T00:00:00Z');
  await deliver(stateOf(lena, '2027-02-01T00:00:00Z', undefined));
  expect(await me(lena)).toMatchObject({ premium: true });
  await deliver(stateOf(lena, '2027-02-02T00:00:00Z', '2027-03-02T00:00:00Z'));
  await grant(lena, null);
  expect(await me(lena)).toMatchObject({ premium: true, premiumUntil: '2027-03-02T00:00:00.000Z' });
  expect(await moderator.direct((db) => db.selectFrom('entitlements').selectAll().execute())).toEqual([]);
});

test('when premium ends the three oldest rules stay on, with one notice, and the rest return with it', async () => {
  const lena = await server.member({ homeAirport: 'FRA' });
  await grant(lena, new Date(server.clock.now().getTime() + 60_000).toISOString());
  for (const [value, active] of [
    ['A388', false],
    ['B748', true],
    ['B744', true],
    ['A346', true],
    ['A343', true],
    ['A359', true],
  ]) {
    server.clock.advance({ seconds: 1 });
    const params = { id: randomUUID() };
    await lena.api('PUT /alerts/rules/:id', { params, body: { kind: 'type', value } });
    if (!active) await lena.api('DELETE /alerts/rules/:id/active', { params });
  }
  const active = async () =>
    (await lena.api('GET /alerts/rules')).rules.filter((rule) => rule.active).map(({ value }) => value);

  server.clock.advance({ minutes: 1 });
  await server.runScheduled('billing.fit-rules');
  await server.runScheduled('billing.fit-rules');
  expect(await active()).toEqual(['', 'B748', 'B744', 'A346']);
  expect((await lena.api('GET /notifications')).items).toMatchObject([
    { category: 'account', link: '/alerts' },
  ]);

  await grant(lena, '2030-01-01T00:00:00Z');
  await server.runJobs();
  expect(await active()).toEqual(['', 'B748', 'B744', 'A346', 'A343', 'A359']);
});

test('only the demo has a test purchase, and without a secret no event is believed', async () => {
  const buy = (member) => member.api('PUT /premium/test-purchase');
  await expect(buy(await server.member())).rejects.toMatchObject({ code: 'not_found' });

  await using demo = await startTestServer({ settings: { DEMO: '1' } });
  const lena = await demo.member();
  expect(await deliver(stateOf(lena, '2027-02-01T00:00:00Z', null), '', demo.url)).toBe(401);
  await buy(lena);
  expect(await me(lena)).toMatchObject({ premium: true });
  await lena.api('DELETE /premium/test-purchase');
  expect(await me(lena)).toMatchObject({ premium: false });
});

test('free members see the active house ads, premium members none, and only admins write them', async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member({ premium: true })]);
  const imageId = await uploadAttachment(admin, 'ad');
  await server.runJobs();
  const ad = {
    advertiser: 'Fotoladen',
    title: 'Tele',
    body: '',
    link: 'https://shop.example/tele',
    imageId,
    active: true,
  };
  const save = (member, more) =>
    member.api('PUT /admin/ads/:id', { params: { id: randomUUID() }, body: { ...ad, ...more } });
  await save(admin);
  await save(admin, { title: 'Entwurf', imageId: null, active: false });

  expect(await lena.api('GET /ads')).toMatchObject([{ title: 'Tele', image: { status: 'ready' } }]);
  expect(await jonas.api('GET /ads')).toEqual([]);
  await expect(save(lena)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(save(admin, { link: 'javascript:alert(1)' })).rejects.toMatchObject({ code: 'invalid_input' });
  await lena.direct((db) => db.deleteFrom('houseAds').execute());
  expect(await admin.api('GET /admin/ads')).toHaveLength(2);
});

test('a shorter grant leaves a longer one as it is', async () => {
  const [granter, member] = [await server.member({ role: 'admin' }), await server.member()];
  const grant = (until) => granter.api('PUT /admin/members/:id/premium', { params: member, body: { until } });
  await grant('2099-01-01T00:00:00.000Z');
  await grant('2098-01-01T00:00:00.000Z');
  expect(await member.api('GET /me')).toMatchObject({ premiumUntil: '2099-01-01T00:00:00.000Z' });
});
