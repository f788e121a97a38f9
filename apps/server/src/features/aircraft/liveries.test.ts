import { randomUUID } from 'node:crypto';
import { readLiveryFile } from '@spotter/domain/aircraft/livery-file';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer({ now: '2027-05-22T10:00:00Z' });
afterAll(server.stop);
const [lena, stranger, moderator] = await Promise.all([
  server.member(),
  server.member(),
  server.member({ role: 'mod' }),
]);

const list = (query) => lena.api('GET /liveries', { query });
const history = async (registration) =>
  (await list({ registration, show: 'all' })).items
    .map(({ name, startsOn, endsOn }) => `${name} ${startsOn} ${endsOn}`)
    .sort();

async function propose(body, member = lena) {
  const params = { id: randomUUID() };
  await member.api('PUT /livery-proposals/:id', { params, body });
  return params;
}
const decide = (params, verified = true, member = moderator) =>
  member.api('POST /livery-proposals/:id/decision', { params, body: { verified } });

async function importFile(file, preview = false) {
  const { rows, problems } = await readLiveryFile(Buffer.from(file), 2027);
  return { problems, ...(await moderator.api('POST /liveries/import', { body: { rows, preview } })) };
}

test('the list ships, and is found by registration, name, airline and type', async () => {
  expect((await list({})).total).toBeGreaterThanOrEqual(440);
  for (const q of ['dabyn', 'lufthansa crane', '747', '74H']) {
    expect((await list({ q, limit: 100 })).items).toContainEqual(
      expect.objectContaining({ registration: 'D-ABYN' }),
    );
  }
  expect((await list({ q: '%' })).total).toBe(0);
});

test('a proposal counts only once a moderator verifies it, and a repaint keeps the history', async () => {
  const first = await propose({ registration: 'daxrt', name: 'Sonnenflug' });
  expect(await history('D-AXRT')).toEqual([]);
  expect((await stranger.api('GET /livery-proposals')).items).toEqual([]);
  await expect(decide(first, true, lena)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(
    lena.direct((db) => db.updateTable('liveries').set({ state: 'verified', proposedBy: null }).execute()),
  ).rejects.toThrow('row-level security');

  await decide(first);
  const second = await propose({ registration: 'D-AXRT', name: 'Nachtstern', startsOn: '2027-05-01' });
  expect((await moderator.api('GET /livery-proposals')).items).toMatchObject([{ replaces: 'Sonnenflug' }]);
  expect((await moderator.api('GET /notifications')).items).toContainEqual(
    expect.objectContaining({ body: 'D-AXRT · Nachtstern', link: '/admin/liveries' }),
  );
  await decide(second);
  expect(await history('D-AXRT')).toEqual(['Nachtstern 2027-05-01 null', 'Sonnenflug null 2027-04-30']);
  expect(await lena.api('GET /aircraft/:registration', { params: { registration: 'daxrt' } })).toMatchObject({
    livery: 'Nachtstern',
  });
  expect((await lena.api('GET /notifications')).items).not.toEqual([]);
});

test('an ended livery leaves the current list; a declined proposal changes nothing', async () => {
  const [worn] = (await list({ registration: 'OE-LBO' })).items;
  const ending = { ...worn, endsLiveryId: worn.id, endsOn: '2027-05-01' };
  await decide(await propose(ending), false);
  expect((await list({ registration: 'OE-LBO' })).total).toBe(1);
  await decide(await propose(ending));
  expect((await list({ registration: 'OE-LBO' })).total).toBe(0);
  expect((await list({ registration: 'OE-LBO', show: 'ended' })).total).toBe(1);
});

test("a member changes neither the list nor another's proposal, and has a limit", async () => {
  const eager = await server.member();
  const params = await propose({ registration: 'D-AXAA', name: 'Mine' }, eager);
  await stranger.api('DELETE /livery-proposals/:id', { params });
  await stranger
    .api('PUT /livery-proposals/:id', { params, body: { registration: 'D-AXAA', name: 'Theirs' } })
    .catch(() => {});
  expect((await eager.api('GET /livery-proposals')).items).toMatchObject([{ name: 'Mine' }]);
  expect(await stranger.direct((db) => db.deleteFrom('liveries').returning('id').execute())).toEqual([]);

  for (let count = 1; count < 20; count++)
    await propose({ registration: 'D-AXAA', name: `No. ${count}` }, eager);
  await expect(propose({ registration: 'D-AXAA', name: 'More' }, eager)).rejects.toMatchObject({
    code: 'proposal_limit',
  });
});

test('an import names each bad row, previews without saving, and is safe to repeat', async () => {
  const file =
    'Kennung;Lackierung;Airline;seit\ndaxkm;Alpenglühen;Condor;01.03.2027\n???;Nichts;;\nD-ABYN;Neu;;01.04.2027\nD-AXKN;X;;bald';
  expect(await importFile(file, true)).toMatchObject({
    outcomes: ['added', 'repainted'],
    problems: [
      { line: 3, cause: 'registration' },
      { line: 5, cause: 'date' },
    ],
  });
  expect(await history('D-AXKM')).toEqual([]);
  await importFile(file);
  expect((await importFile(file)).outcomes).toEqual(['unchanged', 'unchanged']);
  expect(await history('D-ABYN')).toHaveLength(2);
});

test('the export reads back with no change', async () => {
  const { problems, outcomes } = await importFile(await (await moderator.api('GET /liveries/export')).text());
  expect(problems).toEqual([]);
  expect(new Set(outcomes)).toEqual(new Set(['unchanged']));
});

test('a proposal of an earlier livery joins the history, and one of the present livery changes nothing', async () => {
  await decide(await propose({ registration: 'D-AXRU', name: 'Heute', startsOn: '2026-03-01' }));
  await decide(await propose({ registration: 'D-AXRU', name: 'Damals', startsOn: '2019-01-01' }));
  const duplicate = await propose({ registration: 'D-AXRU', name: 'heute' });
  expect(
    (await moderator.api('GET /livery-proposals', { query: { limit: 100 } })).items.find(
      ({ id }) => id === duplicate.id,
    ).replaces,
  ).toBeNull();
  await decide(duplicate);
  expect(await history('D-AXRU')).toEqual(['Damals 2019-01-01 2026-02-28', 'Heute 2026-03-01 null']);

  await decide(await propose({ registration: 'SX-DVQ', name: 'Akropolis', startsOn: '2010-01-01' }));
  expect((await list({ registration: 'SX-DVQ' })).items).toMatchObject([{ name: 'Star Alliance' }]);
});

test('an undated livery is credited to recent sightings only', async () => {
  const veteran = await server.member();
  const log = (day) =>
    veteran.api('POST /logbook/entries', {
      body: { entries: [{ id: randomUUID(), registration: 'EI-DVM', day }] },
    });
  await log('2008-06-01');
  expect(await veteran.api('GET /collection/summary')).toMatchObject({ liveriesSeen: 0 });
  await log('2026-06-01');
  expect((await veteran.api('GET /logbook/entries')).items.map(({ livery }) => livery)).toEqual([
    '1960s retro',
    null,
  ]);
  expect(await veteran.api('GET /collection/summary')).toMatchObject({ liveriesSeen: 1 });
});
