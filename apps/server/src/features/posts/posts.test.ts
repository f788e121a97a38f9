import { randomUUID } from 'node:crypto';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { afterAll, describe, expect, test } from 'vitest';
import { plainImage, statusOf } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const SPOT = { lat: 50.039, lng: 8.597 };
const NEAR_SPOT = { lat: 50.03941, lng: 8.59723 };
const HOME = { lat: 50.08123, lng: 8.63456 };
const spotId = randomUUID();
await server.db
  .insertInto('spots')
  .values({ id: spotId, name: 'Südhügel', ...SPOT })
  .execute();

async function published(details, files) {
  const [author, reader] = [await server.member(), await server.member()];
  const params = { id: await uploadPost(author, details, files) };
  await server.runJobs();
  return { author, reader, params, seenBy: (member) => member.api('GET /posts/:id', { params }) };
}

const found = async (member, query) => (await member.api('GET /posts', { query })).items.map(({ id }) => id);
const refusal = (code) => ({ code });

describe('the place', () => {
  const location = (point, shared = false) => ({ ...point, source: 'exif', shared });

  test("of a photo from home is the author's alone, also in the tables", async () => {
    const { author, reader, seenBy } = await published({ airport: 'FRA', location: location(HOME) });
    expect(await seenBy(author)).toMatchObject({
      location: location(HOME),
      locationSource: 'exif',
      place: null,
    });
    const moderator = await server.member({ role: 'mod' });
    for (const other of [reader, moderator]) {
      expect(await seenBy(other)).toMatchObject({
        airport: 'FRA',
        place: null,
        location: null,
        locationSource: 'none',
      });
      const tables = await other.direct(async (db) => [
        await db.selectFrom('posts').selectAll().execute(),
        await db.selectFrom('postLocations').selectAll().execute(),
      ]);
      expect(JSON.stringify(tables)).not.toContain(String(HOME.lat));
    }
  });

  test('at a known spot is shown as that spot', async () => {
    const { reader, params, seenBy } = await published({ location: location(NEAR_SPOT) });
    const place = { ...SPOT, spot: { id: spotId, name: 'Südhügel' } };
    expect((await seenBy(reader)).place).toEqual(place);
    expect(await found(reader, { spot: spotId })).toEqual([params.id]);
    expect(await reader.api('POST /posts/place', { body: NEAR_SPOT })).toEqual({ airport: 'FRA', place });
    expect(await reader.api('POST /posts/place', { body: HOME })).toEqual({ airport: 'FRA', place: null });
    expect(await reader.api('POST /posts/place', { body: { lat: 40, lng: -40 } })).toEqual({
      airport: null,
      place: null,
    });
  });

  test("under a hub's approach belongs to the hub, although an airfield is nearer", async () => {
    const reader = await server.member();
    const { airport } = await reader.api('POST /posts/place', { body: { lat: 50.02, lng: 8.435 } });
    expect(airport).toBe('FRA');
  });

  test('is not given away by a spot that is added later', async () => {
    const garden = { lat: 50.1, lng: 8.5 };
    const { author, reader, params, seenBy } = await published({ location: location(garden) });
    await server.db
      .insertInto('spots')
      .values({ id: randomUUID(), name: 'Guess', ...garden })
      .execute();
    await author.api('PATCH /posts/:id', { params, body: { caption: 'Edited', location: location(garden) } });
    expect((await seenBy(reader)).place).toBeNull();
  });

  test('can be shared, taken back and cleared', async () => {
    const { author, reader, params, seenBy } = await published({ location: location(HOME, true) });
    expect((await seenBy(reader)).place).toEqual({ ...HOME, spot: null });
    await author.api('PATCH /posts/:id', { params, body: { location: location(HOME) } });
    expect((await seenBy(reader)).place).toBeNull();
    await author.api('PATCH /posts/:id', { params, body: { location: location(NEAR_SPOT, true) } });
    expect(await author.api('PATCH /posts/:id', { params, body: { location: null } })).toMatchObject({
      place: null,
      locationSource: 'none',
    });
  });
});

test('airport, type and airline that are left open are filled in, and what is cleared stays so', async () => {
  const details = { registration: 'dabyn', location: { ...HOME, source: 'exif', shared: false } };
  const open = await published(details);
  expect(await open.seenBy(open.reader)).toMatchObject({
    airport: 'FRA',
    aircraftType: 'B748',
    airline: 'DLH',
  });

  const chosen = { airport: null, aircraftType: 'B744', airline: null };
  const { reader, seenBy } = await published({ ...details, ...chosen });
  expect(await seenBy(reader)).toMatchObject(chosen);
});

test("the camera's clock and settings are kept as they are", async () => {
  const exif = {
    IFD0: { Make: 'Canon', Model: 'EOS R5' },
    IFD2: { FNumber: '71/10', BodySerialNumber: 'SN1' },
  };
  const content = await plainImage().withExif(exif).jpeg().toBuffer();
  const time = { takenAt: '2026-03-29T02:30:00', takenOffsetMinutes: -300 };
  const { reader, seenBy } = await published(time, [{ content }, { content, camera: { iso: 400 } }]);
  const post = await seenBy(reader);
  expect(post).toMatchObject(time);
  expect(post.cameras).toEqual([{ make: 'Canon', model: 'EOS R5', aperture: 7.1 }, { iso: 400 }]);
});

test('filters combine, and words forgive case, umlauts and endings', async () => {
  const details = { registration: 'HB-JNA', aircraftType: 'B77W', airline: 'SWR', airport: 'ZRH' };
  const { author, reader, params } = await published({ ...details, caption: 'Landeanflug in Zürich!' });
  await published({
    registration: 'HB-JNB',
    aircraftType: 'A333',
    airline: 'EDW',
    airport: 'GVA',
    caption: 'Start',
  });
  for (const query of [
    ...Object.entries(details).map(([name, value]) => ({ [name]: value })),
    { registration: 'hbjna' },
    { author: author.id },
    { words: 'ZUERICH lande' },
    { words: "zurich & ' | !", airline: 'SWR' },
  ]) {
    expect(await found(reader, query)).toEqual([params.id]);
  }
  for (const query of [{ words: 'zurich start' }, { words: '?!' }, { airline: 'SWR', airport: 'GVA' }]) {
    expect(await found(reader, query)).toEqual([]);
  }
});

test('only the author edits and deletes, and an unknown airport is named', async () => {
  const { author, reader, params, seenBy } = await published({ caption: 'Mine' });
  await expect(reader.api('PATCH /posts/:id', { params, body: { caption: 'Yours' } })).rejects.toMatchObject(
    refusal('not_found'),
  );
  await reader.api('DELETE /posts/:id', { params });
  await expect(author.api('PATCH /posts/:id', { params, body: { airport: 'QQQ' } })).rejects.toThrow(
    'no airport QQQ',
  );
  expect((await seenBy(reader)).caption).toBe('Mine');
});

test('a blocked member and a signed-out caller get nothing', async () => {
  const { author, reader, params, seenBy } = await published({ caption: 'Geheimtipp' });
  await author.api('PUT /blocks/:id', { params: { id: reader.id } });
  await expect(seenBy(reader)).rejects.toMatchObject(refusal('not_found'));
  expect([await found(reader, { author: author.id }), await found(reader, { words: 'geheimtipp' })]).toEqual([
    [],
    [],
  ]);
  await expect(reader.api('PUT /posts/:id/like', { params })).rejects.toMatchObject(refusal('not_found'));
  await expect(reader.api('GET /posts/:id/comments', { params })).rejects.toMatchObject(refusal('not_found'));
  await expect(
    reader.direct((db) =>
      db.insertInto('comments').values({ id: randomUUID(), postId: params.id, body: 'Hi' }).execute(),
    ),
  ).rejects.toThrow('row-level security');
  await expect(seenBy(server.signedOut)).rejects.toMatchObject(refusal('unauthorized'));
  await expect(server.signedOut.direct((db) => db.selectFrom('posts').selectAll().execute())).rejects.toThrow(
    'permission denied',
  );
});

test("a removed post's files stop being served, except to its author and moderators", async () => {
  const { author, reader, params, seenBy } = await published();
  const urlFor = async (member) => pictureUrl((await seenBy(member)).media[0], 'feed');
  const handedOut = await urlFor(reader);
  await server.db.updateTable('posts').set({ moderation: 'removed' }).where('id', '=', params.id).execute();
  expect(await statusOf(handedOut)).toBe(404);
  await expect(seenBy(reader)).rejects.toMatchObject(refusal('not_found'));
  expect((await seenBy(author)).hidden).toBe(true);
  expect(await found(author, { author: author.id })).toEqual([]);
  expect(await statusOf(await urlFor(author))).toBe(200);
  expect(await statusOf(await urlFor(await server.member({ role: 'mod' })))).toBe(200);
});

test('a like counts once and tells the author once', async () => {
  const { author, reader, params, seenBy } = await published();
  await Promise.all([1, 2, 3].map(() => reader.api('PUT /posts/:id/like', { params })));
  expect([await seenBy(reader), await seenBy(author)]).toMatchObject([
    { liked: true, likeCount: 1 },
    { liked: false, likeCount: 1 },
  ]);
  expect(await reader.api('DELETE /posts/:id/like', { params })).toEqual({ liked: false, likeCount: 0 });
  await reader.api('PUT /posts/:id/like', { params });
  expect((await author.api('GET /notifications')).items).toHaveLength(1);
});

test("comments are edited by their writer, and deleted by them or the post's author", async () => {
  const { author, reader, params, seenBy } = await published();
  const stranger = await server.member();
  const comment = { id: randomUUID() };
  const write = (member, body) =>
    member.api('PUT /comments/:id', { params: comment, body: { postId: params.id, body } });
  await write(reader, 'Schön');
  expect(await write(reader, 'Schön')).toMatchObject({ editedAt: null });
  expect(await write(reader, 'Sehr schön')).toMatchObject({ editedAt: expect.any(String) });
  await expect(write(author, 'Forged')).rejects.toMatchObject(refusal('forbidden'));
  await stranger.api('DELETE /comments/:id', { params: comment });
  expect((await stranger.api('GET /posts/:id/comments', { params })).items).toMatchObject([
    { body: 'Sehr schön', author: { id: reader.id } },
  ]);
  expect((await seenBy(stranger)).commentCount).toBe(1);
  expect((await author.api('GET /notifications')).items).toHaveLength(1);

  await stranger.api('PUT /blocks/:id', { params: { id: reader.id } });
  expect((await stranger.api('GET /posts/:id/comments', { params })).items).toEqual([]);
  await author.api('DELETE /comments/:id', { params: comment });
  expect((await seenBy(stranger)).commentCount).toBe(0);
});
