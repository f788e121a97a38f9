import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { archivePhotos } from '../../../testing/archive.ts';
import { statusOf } from '../../../testing/media.ts';
import { uploadPost } from '../../../testing/posts.ts';
import { startTestServer } from '../../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const AT_FRA = { lat: 50.04, lng: 8.56 };
const DAY = '2015-08-30';
const lines = async (member) => (await member.api('GET /logbook/entries')).items;
const photosOf = async (member, query = {}) => (await member.api('GET /logbook/photos', { query })).items;
const files = async (member) => (await member.api('GET /me/storage')).files;
const undo = (member, { params }) => member.api('DELETE /logbook/imports/:id', { params });
const pictured = { photoUrl: expect.any(String) };

async function archive(member, photos, content) {
  const imported = await archivePhotos(member, photos, content);
  await server.runJobs();
  return imported;
}

test('photos join old and new lines, show all over the archive and never in the feed, and undo restores the rest', async () => {
  const lena = await server.member();
  const own = { id: randomUUID(), registration: 'D-ABYT', day: DAY, note: 'Retro' };
  await lena.api('PUT /logbook/entries', { body: { entries: [own] } });
  const before = await lines(lena);
  const imported = await archive(lena, [
    { registrations: ['D-ABYT', 'HB-JMJ'], time: '09:00:00', location: AT_FRA },
    { registrations: ['hbjmj'], time: '09:00:02' },
    { registrations: [] },
  ]);

  expect(imported.addedLines).toBe(1);
  expect(await lines(lena)).toMatchObject([
    { registration: 'HB-JMJ', airport: 'FRA', time: '09:00:00', ...pictured },
    { ...own, location: AT_FRA, ...pictured },
  ]);
  const [{ photoUrl }] = await lines(lena);
  expect(await statusOf(photoUrl)).toBe(200);
  expect(await photosOf(lena, { registration: 'HB-JMJ' })).toHaveLength(2);
  expect(await photosOf(lena, { entryId: own.id })).toHaveLength(1);
  expect(await lena.api('GET /archive/months/:month', { params: { month: '2015-08' } })).toMatchObject([
    pictured,
  ]);
  const view = { south: 50, north: 50.1, west: 8.5, east: 8.6, zoom: 14 };
  expect(await lena.api('GET /archive/map', { query: view })).toMatchObject([
    { entry: pictured },
    { entry: pictured },
  ]);
  const collected = await lena.api('GET /collection/aircraft', { query: { photographed: true } });
  expect(collected.items).toMatchObject([pictured, pictured]);
  expect((await lena.api('GET /posts', { query: { author: lena.id } })).items).toEqual([]);

  expect(await lena.api('DELETE /logbook/imports/:id/photos', imported)).toEqual({ left: 0 });
  await undo(lena, imported);
  expect(await lines(lena)).toEqual(before);
  expect([await files(lena), await statusOf(photoUrl)]).toEqual([0, 404]);
});

test('a second run adds nothing, also after a correction, and goes with the first', async () => {
  const lena = await server.member();
  const first = await archive(lena, [{}]);
  const [line] = await lines(lena);
  await lena.api('PATCH /logbook/entries/:id', { params: line, body: { registration: 'D-ABYA' } });
  expect(await archive(lena, first.photos)).toMatchObject({ addedLines: 0, lackingCopy: [] });
  expect(await lines(lena)).toMatchObject([{ registration: 'D-ABYA', ...pictured }]);
  expect((await lena.api('GET /logbook/imports')).items).toMatchObject([{ entries: 1, photos: 1 }]);
  await undo(lena, first);
  expect([await lines(lena), await files(lena)]).toEqual([[], 0]);
});

test('a second run leaves out the lines and photos that the member has deleted, until they ask for them', async () => {
  const lena = await server.member();
  const registrations = async () => (await lines(lena)).map(({ registration }) => registration).sort();
  const first = await archive(lena, [
    { registrations: ['D-ABYT'] },
    { registrations: ['HB-JMJ', 'OE-LBO'] },
    { registrations: ['D-AIMA'] },
  ]);
  const [single, pair, blurred] = first.photos.map(({ id }) => id);
  for (const line of await lines(lena)) {
    if (['D-ABYT', 'OE-LBO'].includes(line.registration))
      await lena.api('DELETE /logbook/entries/:id', { params: line });
  }
  await lena.api('DELETE /logbook/photos/:id', { params: { id: blurred } });

  expect(await archive(lena, first.photos)).toMatchObject({ addedLines: 0, lackingCopy: [] });
  expect([await registrations(), await files(lena)]).toEqual([['D-AIMA', 'HB-JMJ'], 1]);
  const known = await lena.api('POST /logbook/photos/known', { body: { ids: [single, pair, blurred] } });
  expect(Object.fromEntries(known.map(({ id, stored }) => [id, stored]))).toEqual({
    [single]: 'deleted',
    [pair]: 'copy',
    [blurred]: 'deleted',
  });

  await archive(
    lena,
    first.photos.map((photo) => ({ ...photo, again: true })),
  );
  expect([await registrations(), await files(lena)]).toEqual([['D-ABYT', 'D-AIMA', 'HB-JMJ', 'OE-LBO'], 3]);
});

test('an undone import leaves no memory of what was deleted from it', async () => {
  const lena = await server.member();
  const first = await archive(lena, [{}]);
  await lena.api('DELETE /logbook/photos/:id', { params: first.photos[0] });
  await undo(lena, first);
  expect(await archive(lena, first.photos)).toMatchObject({ addedLines: 1 });
});

test('what a newer folder holds too stays when an older list or folder is undone', async () => {
  const lena = await server.member();
  const list = { params: { id: randomUUID() } };
  const entries = ['D-ABYT', 'OE-LBO'].map((registration) => ({ registration, day: DAY }));
  await lena.api('POST /logbook/imports/:id/entries', { ...list, body: { fileName: 'log.csv', entries } });
  const older = await archive(lena, [{}, { registrations: ['D-AIMA'] }]);
  const newer = await archive(lena, [older.photos[0]]);
  await undo(lena, list);
  await undo(lena, older);
  expect(await lines(lena)).toMatchObject([{ registration: 'D-ABYT', ...pictured }]);
  await undo(lena, newer);
  expect([await lines(lena), await files(lena)]).toEqual([[], 0]);
});

test('lines are made where the quota ends, and a later run brings missing and broken copies', async () => {
  const lena = await server.member();
  await server.db.insertInto('storageQuotas').values({ memberId: lena.id, bytes: 10 }).execute();
  const photos = [{ id: randomUUID() }];
  await expect(archive(lena, photos)).rejects.toMatchObject({ code: 'storage_quota' });
  await archive(lena, photos, Buffer.from('no JPEG'));
  expect(await lines(lena)).toMatchObject([{ photoUrl: null }]);
  await server.db.deleteFrom('storageQuotas').where('memberId', '=', lena.id).execute();
  await archive(lena, photos);
  expect([await lines(lena), await files(lena)]).toMatchObject([[pictured], 1]);
});

test('a deleted cover gives way to the next photo, and a photo goes with its last line', async () => {
  const lena = await server.member();
  const { photos } = await archive(lena, [
    { fileName: 'a' },
    { fileName: 'b', registrations: ['D-ABYT', 'HB-JMJ'] },
  ]);
  await lena.api('DELETE /logbook/photos/:id', { params: { id: photos[0].id } });
  const [one, other] = await lines(lena);
  expect([one.photoUrl, await statusOf(one.photoUrl)]).toEqual([other.photoUrl, 200]);
  await lena.api('DELETE /logbook/entries/:id', { params: one });
  expect(await files(lena)).toBe(1);
  await lena.api('DELETE /logbook/entries/:id', { params: other });
  expect(await files(lena)).toBe(0);
});

test('a photo from the future is refused', async () => {
  await expect(archive(await server.member(), [{ day: '2072-01-01' }])).rejects.toMatchObject({
    code: 'future_day',
  });
});

test('a photo that has joined a post outlives it', async () => {
  const lena = await server.member();
  const id = await uploadPost(lena, { registration: 'D-ABYT', takenAt: `${DAY}T09:00:00` });
  await server.runJobs();
  const posted = await lines(lena);
  await archive(lena, [{ time: '09:01:00' }]);
  expect(await lines(lena)).toEqual(posted);
  await lena.api('DELETE /posts/:id', { params: { id } });
  const [line] = await lines(lena);
  expect([line.postId, await statusOf(line.photoUrl)]).toEqual([null, 200]);
});

test("nobody finds, changes or undoes another's photos, not even an admin", async () => {
  const [lena, admin] = await Promise.all([server.member(), server.member({ role: 'admin' })]);
  const imported = await archive(lena, [{}]);
  const [{ id, copy }] = await photosOf(lena);
  expect(await photosOf(admin)).toEqual([]);
  expect(await admin.api('POST /logbook/photos/known', { body: { ids: [id] } })).toEqual([]);
  await admin.api('DELETE /logbook/photos/:id', { params: { id } });
  await undo(admin, imported);
  await archive(admin, imported.photos);
  const taking = admin.api('PUT /logbook/photos/:id/copy', { params: { id }, body: { copyId: copy.id } });
  await expect(taking).rejects.toMatchObject({ code: 'not_found' });
  expect(await photosOf(lena)).toMatchObject([{ id, copy }]);
  await expect(server.signedOut.api('GET /logbook/photos')).rejects.toMatchObject({ code: 'unauthorized' });
});
