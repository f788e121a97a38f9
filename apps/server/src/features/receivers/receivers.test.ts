import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { API_PATH } from '@spotter/domain/api/endpoint';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { flying } from '../../testing/sky.ts';

const server = await startTestServer();
afterAll(server.stop);
const { db, clock } = server;
const [moderator, stranger] = await Promise.all([server.member({ role: 'mod' }), server.member()]);

beforeEach(async () => {
  clock.set('2027-02-06T11:00:00Z');
  await sql`truncate receivers, reception, sightings, legs, flight_source_health, private.tracks cascade`.execute(
    db,
  );
  await db.updateTable('private.positionState').set({ heardUntil: null }).execute();
});

const GOVERNMENT = flying({ hex: '3ea12c', flight: 'GAF901', r: '10+01', t: 'A359' }, 'MAD', 'FRA', '11:08');
const LOW = { hex: '3c0001', flight: 'DLH1', alt_baro: 'ground', gs: 5 };

const post = (token: string, body: string | Uint8Array, headers = {}) =>
  fetch(`${server.url}${API_PATH}/receivers/push`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });

async function addReceiver({ approved = true, airport = 'FRA' } = {}) {
  const owner = await server.member();
  const params = { id: randomUUID() };
  await owner.api('PUT /receivers/:id', { params, body: { name: 'Dach', airport } });
  const { token } = await owner.api('POST /receivers/:id/token', { params });
  if (approved) await moderator.api('PUT /admin/receivers/:id/approval', { params });
  const push = (...aircraft: object[]) =>
    post(token, gzipSync(JSON.stringify({ now: +clock.now() / 1000, aircraft })), {
      'content-encoding': 'gzip',
    });
  return { owner, params, token, push };
}
const heard = () => GOVERNMENT(+clock.now());
async function arrivals() {
  await server.runScheduled('alerts.check');
  return (await stranger.api('GET /sightings')).items.map(
    ({ registration, airport }) => `${registration} ${airport}`,
  );
}

test('a receiver counts from its approval until it is revoked', async () => {
  const { owner, params, push } = await addReceiver({ approved: false });
  expect((await moderator.api('GET /notifications')).items[0]).toMatchObject({ link: '/admin/receivers' });
  expect((await push(heard())).status).toBe(204);
  expect(await owner.api('GET /receivers')).toMatchObject([{ state: 'pending', aircraft: 1 }]);
  expect(await arrivals()).toEqual([]);

  await moderator.api('PUT /admin/receivers/:id/approval', { params });
  await push(heard());
  expect(await arrivals()).toEqual(['10+01 FRA']);

  await moderator.api('DELETE /admin/receivers/:id/approval', { params });
  expect((await push(heard())).status).toBe(403);
  expect((await owner.api('GET /notifications')).items.map(({ title }) => title).sort()).toEqual([
    'Empfänger freigegeben',
    'Empfänger gesperrt',
  ]);
});

test('its pushes give a landing, and a coverage that names no receiver', async () => {
  const { push } = await addReceiver();
  for (let step = 1; step <= 18; step++) {
    clock.advance({ seconds: 30 });
    await push(heard());
    if (step % 2 === 0) await server.runScheduled('alerts.follow');
  }
  expect(await db.selectFrom('legs').selectAll().execute()).toMatchObject([
    { toAirport: 'FRA', landingRunway: expect.stringMatching(/^25/) },
  ]);
  expect(await stranger.api('GET /reception')).toContainEqual({ airport: 'FRA', level: 'ground' });
  clock.advance({ hours: 25 });
  expect(await stranger.api('GET /reception')).toEqual([]);
});

test('one receiver cannot invent an aircraft where two others listen, nor beyond its range', async () => {
  const [liar, far, ...honest] = await Promise.all([
    addReceiver(),
    addReceiver({ airport: 'VIE' }),
    addReceiver(),
    addReceiver(),
  ]);
  const { lat, lon } = heard();
  for (const { push } of honest) await push({ ...LOW, lat, lon });
  await liar.push(heard());
  await far.push(heard());
  expect(await arrivals()).toEqual([]);
  expect(await moderator.api('GET /admin/receivers')).toMatchObject([
    { id: liar.params.id, doubted: expect.closeTo(0.1) },
    ...Array(3).fill({ doubted: 0 }),
  ]);
});

test('nor move one against the others', async () => {
  const [liar, ...honest] = await Promise.all([addReceiver(), addReceiver(), addReceiver()]);
  await liar.push(flying({ hex: '3ea12c', r: '10+01', t: 'A359' }, 'MAD', 'STR', '11:06')(+clock.now()));
  for (const { push } of honest) await push(heard());
  expect(await arrivals()).toEqual(['10+01 FRA']);
});

test('only its owner and moderators know of it, and only they can act on it', async () => {
  const { owner, params, token } = await addReceiver();
  expect(await stranger.api('GET /receivers')).toEqual([]);
  expect(await stranger.direct((db) => db.selectFrom('receivers').selectAll().execute())).toEqual([]);
  for (const { api } of [stranger, moderator]) {
    await expect(api('POST /receivers/:id/token', { params })).rejects.toMatchObject({ code: 'not_found' });
    await expect(
      api('PUT /receivers/:id', { params, body: { name: 'Meiner', airport: 'MUC' } }),
    ).rejects.toThrow();
    await api('DELETE /receivers/:id', { params });
  }
  await expect(owner.api('PUT /admin/receivers/:id/approval', { params })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(
    owner.direct((db) => db.updateTable('receivers').set({ state: 'approved' }).execute()),
  ).rejects.toThrow('permission denied');

  await owner.api('PUT /receivers/:id', { params, body: { name: 'Dach', airport: 'MUC' } });
  expect(await owner.api('GET /receivers')).toMatchObject([{ state: 'pending' }]);
  await owner.api('POST /receivers/:id/token', { params });
  expect((await post(token, '{}')).status).toBe(401);
});

test('a bad push is refused with its cause', async () => {
  const { token } = await addReceiver();
  const now = +clock.now() / 1000;
  const gzip = { 'content-encoding': 'gzip' };
  for (const [body, headers, cause] of [
    ['<html>', {}, 'not readsb'],
    ['null', {}, 'not readsb'],
    ['plain', gzip, 'not readsb'],
    [JSON.stringify({ now: now - 600, aircraft: [] }), {}, 'clock'],
    [JSON.stringify({ now, aircraft: Array(1501).fill({}) }), {}, 'at most 1500'],
    [gzipSync(' '.repeat(3 * 2 ** 20)), gzip, 'larger than'],
  ])
    expect((await (await post(token, body, headers)).json()).error.message).toContain(cause);
  const odd = [null, { hex: '\0' }, { ...heard(), r: '\0', lat: 1e9 }, { ...heard(), t: '\ud800', gs: -1 }];
  expect((await post(token, JSON.stringify({ now, aircraft: odd }))).status).toBe(204);
  await expect(arrivals()).resolves.toEqual([]);
});
