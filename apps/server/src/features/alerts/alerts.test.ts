import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { tell } from '../../testing/notices.ts';
import { historyOf, save, startWatching, visit } from '../../testing/watching.ts';
import { queueAllDue } from './engine.ts';

const { server, pushes, scan, reset } = await startWatching();
const accept = pushes.answer;
afterAll(server.stop);
beforeEach(reset);

const rulesOf = async (member) => (await member.api('GET /alerts/rules')).rules;

test('a rule that was just saved is checked at once, and its push opens the flight', async () => {
  const lena = await server.member({ timeZone: 'Europe/London' });
  await pushes.addPhone(lena);
  await scan([visit('06T14:00')]);
  expect(await save(lena)).toMatchObject({ value: 'D-ABCD', leadHours: 4 });
  await server.takeBroadcasts();
  await server.runJobs();

  const [alert] = await historyOf(lena);
  expect(pushes.take()).toMatchObject([
    { title: 'D-ABCD · Airbus A320', body: 'Landet 15:00 in FRA', link: `/flight/${alert.sightingId}` },
  ]);
  expect(await server.takeBroadcasts()).toMatchObject([
    { topic: `user:${lena.id}`, event: 'notification-added' },
  ]);
  await scan();
  expect(pushes.take()).toEqual([]);
});

test('the history outlives the sighting', async () => {
  const lena = await server.member();
  await save(lena);
  await scan([visit('06T14:00')]);
  server.clock.advance({ hours: 8 * 24 });
  await scan([]);
  expect(await server.db.selectFrom('sightings').select('id').execute()).toEqual([]);
  expect(await historyOf(lena)).toMatchObject([{ change: 'new', registration: 'D-ABCD', airport: 'FRA' }]);
});

test('a rule that is turned on again is checked at once', async () => {
  const lena = await server.member();
  const rule = await lena.api('DELETE /alerts/rules/:id/active', { params: await save(lena) });
  await scan([visit('06T14:00')]);
  expect(await historyOf(lena)).toEqual([]);
  await lena.api('PUT /alerts/rules/:id/active', { params: rule });
  await server.runJobs();
  expect(await historyOf(lena)).toHaveLength(1);
});

test('a home airport that was just chosen is checked at once', async () => {
  const lena = await server.member();
  await scan(['FRA', 'MUC'].map((airport) => visit('06T14:00', { registration: 'OE-LBO', airport })));
  for (const homeAirport of ['FRA', 'MUC']) {
    await lena.api('PATCH /me', { body: { homeAirport } });
    await server.runJobs();
    expect((await historyOf(lena)).map(({ airport }) => airport)).toContain(homeAirport);
  }
});

test('an alert stays in the history although its device fails for days', async () => {
  const lena = await server.member();
  await Promise.all([pushes.addPhone(lena), save(lena)]);
  pushes.answer = () => Promise.reject(new Error('refused'));
  await scan([visit('06T14:00')]);
  for (let step = 0; step < 12; step++) {
    server.clock.advance({ hours: 4 });
    await scan();
  }
  expect(await historyOf(lena)).toMatchObject([{ registration: 'D-ABCD' }]);
});

test('a bundle that is made afresh keeps its id, since the push may only have seemed to fail', async () => {
  const lena = await server.member();
  await Promise.all([pushes.addPhone(lena), save(lena)]);
  let id;
  pushes.answer = async (_, message) => {
    id = message.id;
    throw new Error('no answer in time');
  };
  await scan([visit('06T14:00')]);
  pushes.answer = accept;
  server.clock.advance({ minutes: 5 });
  await server.runScheduled('alerts.check');
  expect(pushes.take()).toMatchObject([{ id }]);
});

test("the night's notices wait for its alerts, so the morning has one push however slow the scan", async () => {
  const lena = await server.member();
  await Promise.all([pushes.addPhone(lena), save(lena)]);
  server.clock.set('2027-02-07T04:00:00Z');
  await scan([visit('07T07:30')]);
  await tell(server.db, lena, 'Treffen');

  server.clock.set('2027-02-07T06:00:00Z');
  await server.runScheduled('notifications.push');
  await scan();
  expect(pushes.take()).toMatchObject([{ body: 'Landet 08:30 in FRA\n+ 1 im Posteingang' }]);
});

test('engines side by side deliver once', async () => {
  const lena = await server.member();
  await scan([visit('06T14:00')]);
  await save(lena);
  await Promise.all([1, 2, 3, 4].map(() => queueAllDue(server.db)));
  expect(await historyOf(lena)).toHaveLength(1);
});

test('an alert that was read in the app is withdrawn, although its push never got out', async () => {
  const lena = await server.member();
  await save(lena);
  await scan([visit('06T14:00')]);
  await server.db
    .updateTable('notifications')
    .set({ pushAt: '2027-02-06T12:30:00Z', pushAttempts: 1 })
    .execute();
  await lena.api('POST /notifications/read', { body: {} });
  server.clock.advance({ hours: 1 });
  await scan([visit('06T14:00', { status: 'cancelled' })]);
  expect((await historyOf(lena)).map(({ change }) => change)).toEqual(['cancelled', 'new']);
});

test('a free member has three active rules, also under parallel requests and past the API', async () => {
  const lena = await server.member({ homeAirport: 'FRA' });
  const paused = await lena.api('DELETE /alerts/rules/:id/active', { params: await save(lena) });
  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5, 6].map((number) => save(lena, { value: `N${number}` })),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'rule_limit',
    'rule_limit',
    'rule_limit',
  ]);

  expect(await save(lena, { leadHours: 2 }, paused.id)).toMatchObject({ leadHours: 2, active: false });
  await expect(lena.api('PUT /alerts/rules/:id/active', { params: paused })).rejects.toMatchObject({
    code: 'rule_limit',
  });
  const activateAll = (db) => db.updateTable('alertRules').set({ active: true }).execute();
  await expect(lena.direct(activateAll)).rejects.toThrow('three rules');
  const { value: saved } = results.find(({ value }) => value);
  expect(await save(lena, { ...saved, leadHours: 6 }, saved.id)).toMatchObject({ leadHours: 6 });

  const jonas = await server.member({ premium: true });
  await Promise.all([1, 2, 3, 4, 5].map((number) => save(jonas, { value: `N${number}` })));
  expect(await rulesOf(jonas)).toHaveLength(5);
});

test('the home airport brings a livery rule that follows a move, stays paused and stays a livery rule', async () => {
  const lena = await server.member({ homeAirport: 'FRA' });
  const [rule] = await rulesOf(lena);
  expect(rule).toMatchObject({
    kind: 'livery',
    airports: ['FRA'],
    leadHours: 4,
    active: true,
    automatic: true,
  });

  await save(lena, { ...rule, airports: ['FRA', 'CGN'] }, rule.id);
  await lena.api('DELETE /alerts/rules/:id/active', { params: rule });
  await lena.api('PATCH /me', { body: { homeAirport: 'MUC' } });
  await lena.api('DELETE /alerts/rules/:id', { params: rule });
  expect(await rulesOf(lena)).toMatchObject([{ airports: ['CGN', 'MUC'], active: false }]);
  await expect(save(lena, {}, rule.id)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('rules are private', async () => {
  const [lena, stranger] = await Promise.all([server.member(), server.member()]);
  const rule = await save(lena);
  await expect(save(stranger, { value: 'D-ABYT' }, rule.id)).rejects.toMatchObject({ code: 'forbidden' });
  await stranger.api('DELETE /alerts/rules/:id', { params: rule });
  await expect(stranger.api('DELETE /alerts/rules/:id/active', { params: rule })).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await rulesOf(stranger)).toEqual([]);
  expect(await rulesOf(lena)).toMatchObject([{ value: 'D-ABCD' }]);
  await expect(rulesOf(server.signedOut)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('the preview counts past matches that were not withdrawn', async () => {
  const lena = await server.member();
  const preview = (more) =>
    lena.api('POST /alerts/preview', { body: { kind: 'airline', value: 'LH', ...more } });
  expect(await preview()).toEqual({ count: 0, days: 0 });
  await scan([
    visit('06T12:00'),
    visit('06T13:00', { direction: 'dep' }),
    visit('06T14:00', { registration: 'D-AIDV', type: 'A321' }),
    visit('06T15:00', { status: 'cancelled' }),
  ]);
  server.clock.advance({ hours: 30 });
  expect(await preview()).toEqual({ count: 3, days: 2 });
  expect(await preview({ direction: 'arr', exclude: [{ kind: 'type', value: 'A321' }] })).toMatchObject({
    count: 1,
  });
});

test('the evening preview names, once and on request, what the night would hide', async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  const settings = await lena.api('GET /notifications/settings');
  await lena.api('PUT /notifications/settings', { body: { ...settings, muted: [] } });
  await Promise.all([lena, jonas].flatMap((member) => [save(member), pushes.addPhone(member)]));
  for (const time of ['19:00', '20:00', '20:30']) {
    server.clock.set(`2027-02-06T${time}:00Z`);
    await scan([visit('07T05:10')]);
    expect(pushes.take().map(({ body }) => body)).toEqual(
      time === '20:00' ? ['D-ABCD · Landet So. 06:10 in FRA'] : [],
    );
  }
});

test('a purge leaves no trace in the engine', async () => {
  const lena = await server.member();
  await save(lena);
  await scan([visit('06T14:00')]);
  const deliveries = () => server.db.selectFrom('private.alertDeliveries').select('userId').execute();
  expect(await deliveries()).toHaveLength(1);
  await sql`delete from auth.users where id = ${lena.id}`.execute(server.db);
  expect(await deliveries()).toEqual([]);
});

test('a rule for new aircraft skips those in the logbook, and waits for a registration', async () => {
  const lena = await server.member();
  const entries = [{ id: randomUUID(), registration: 'dabcd', day: '2020-01-01' }];
  await lena.api('PUT /logbook/entries', { body: { entries } });
  await save(lena, { kind: 'airline', value: 'DLH', newOnly: true });
  await scan([
    visit('06T13:00'),
    visit('06T13:10', { registration: 'D-AIDV' }),
    visit('06T13:20', { registration: undefined, flightNo: 'LH1' }),
  ]);
  expect(await historyOf(lena)).toMatchObject([{ registration: 'D-AIDV' }]);
  const { items } = await lena.api('GET /sightings', { query: { airport: 'FRA' } });
  expect(items.map(({ newForMe }) => newForMe)).toEqual([false, true, false]);
});

test("a rule for a fleet's missing aircraft tells neither other airlines' nor other types", async () => {
  const lena = await server.member();
  const entries = [{ id: randomUUID(), registration: 'dabcd', day: '2020-01-01' }];
  await lena.api('PUT /logbook/entries', { body: { entries } });
  const fleet = { kind: 'type', value: 'Airbus A350', newOnly: true };
  await save(lena, { ...fleet, airline: 'DLH' });
  await save(lena, { ...fleet, airline: 'SIA' });
  await scan([
    visit('06T13:00', { type: 'A359' }),
    visit('06T13:10', { type: 'A359', registration: 'D-AZZA' }),
    visit('06T13:20', { type: 'A359', registration: 'OH-LWA', airlineIcao: 'FIN' }),
    visit('06T13:30', { registration: 'D-AZZB' }),
  ]);
  expect(await historyOf(lena)).toMatchObject([{ registration: 'D-AZZA' }]);
});
