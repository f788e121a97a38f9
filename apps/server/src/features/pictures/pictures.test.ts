import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { storedKeys } from '../../backup/contents.ts';
import { storage } from '../../services/storage/index.ts';
import { startCommons } from '../../testing/commons.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const commons = await startCommons();
const server = await startTestServer({ settings: { OFFLINE: '0', COMMONS_URL: commons.url } });
const lena = await server.member();
afterAll(commons[Symbol.dispose]);
afterAll(server.stop);
beforeEach(() => {
  Object.assign(commons, { refusal: undefined, searched: [], downloaded: [] });
});

const ask = async (registration, day?, member = lena) =>
  (
    await member.api('GET /aircraft-pictures', {
      query: { of: day ? `${registration}@${day}` : registration },
    })
  )[0];
async function found(registration, day?) {
  await ask(registration, day);
  await server.runJobs();
  return (await ask(registration, day)).picture;
}
async function aircraft(registration, files, livery?) {
  commons.files[registration] = files;
  await server.db.insertInto('aircraft').values({ registration }).execute();
  if (livery)
    await server.db
      .insertInto('liveries')
      .values({ registration, name: 'Retro', ...livery })
      .execute();
}

test('a photo is fetched once, credited, and kept where backups look', async () => {
  await aircraft('10+99', [
    { name: 'older', taken: '2024-05-01' },
    { name: 'newer', taken: 'Taken on\u00a04 May 2026, 12:33', artist: 'M&uuml;ller &amp; <b>Sohn</b>' },
  ]);
  expect(await ask('10+99')).toEqual({ picture: null, searching: true });
  const picture = await found('10+99');
  expect(picture).toMatchObject({
    author: 'Müller & Sohn',
    takenOn: '2026-05-04',
    origin: { licence: 'CC BY-SA 4.0', pageUrl: 'https://commons.wikimedia.org/wiki/File:newer.jpg' },
  });
  await found('10+99');
  expect(commons).toMatchObject({ searched: ['10+99'], downloaded: ['newer'] });

  const { width, exif } = await sharp(await (await fetch(picture.thumbUrl)).arrayBuffer()).metadata();
  expect([width, exif]).toEqual([480, undefined]);
  expect(await storedKeys(server.context.use(storage))).toHaveLength(2);
});

test('no photo from before or after a livery stands for it, nor the livery for the plain aircraft', async () => {
  const files = [
    { name: 'before', taken: '2025-02-28' },
    { name: 'during', taken: '2025-03-01 10:00:00' },
    { name: 'after', taken: '2026-07-01' },
  ];
  await aircraft('D-AXAA', files, { startsOn: '2025-03-01', endsOn: '2026-06-30' });
  expect(await found('D-AXAA', '2026-01-01')).toMatchObject({ takenOn: '2025-03-01', livery: 'Retro' });
  expect(await found('daxaa')).toMatchObject({ takenOn: '2026-07-01', livery: null });

  await server.db
    .insertInto('liveries')
    .values({ registration: 'D-AXAA', name: 'Fanhansa', startsOn: '2026-12-01' })
    .execute();
  expect(await found('D-AXAA')).toBeNull();
});

test.each(
  [
    ['is from before an undated livery was listed', { taken: '2025-04-30' }, { listedOn: '2026-05' }],
    ['may show an earlier airframe', { taken: '1998-04-30' }],
    ['has no date', { taken: undefined }],
    ['has only the date of its upload', { taken: '2026-05-01 (original upload date)' }],
    ['is dated in the future', { taken: '2028-05-01' }],
    ['has no free licence', { licence: 'CC BY-NC 2.0' }],
    ['names no author', { artist: '' }],
    ['shows the cabin', { name: 'Business cabin' }],
    ['is upright', { info: { width: 3000 } }],
    ['is damaged', { name: 'damaged' }],
  ].map(([why, file, livery], index) => ({ why, file, livery, registration: `D-AXB${'ABCDEFGHIJ'[index]}` })),
)('a file that $why is not shown', async ({ file, livery, registration }) => {
  await aircraft(registration, [{ name: 'side', taken: '2026-05-01', ...file }], livery);
  await found(registration);
  expect(commons.searched).toEqual([registration]);
  expect(await ask(registration)).toEqual({ picture: null, searching: false });
});

test("the community's photo goes first, unless the reader may not see it", async () => {
  await aircraft('D-AXCA', [{ name: 'side', taken: '2027-01-01' }]);
  const jonas = await server.member();
  const postId = await uploadPost(jonas, { registration: 'D-AXCA' });
  await server.runJobs();
  const picture = await found('D-AXCA');
  expect([picture.origin, commons.searched]).toEqual([{ postId }, []]);
  expect((await fetch(picture.url)).status).toBe(200);
  await jonas.api('PUT /blocks/:id', { params: { id: lena.id } });
  expect(await found('D-AXCA')).toMatchObject({ author: 'Erika Muster' });
});

test('an unknown or private aircraft is not searched for', async () => {
  await server.db.insertInto('aircraft').values({ registration: 'D-EXDA', owner: 'private' }).execute();
  expect([await found('D-EXDA'), await found('D-AXDB'), commons.searched]).toEqual([null, null, []]);
});

test.each([
  ['D-AXEA', 'D-AXEB', () => new Response('', { status: 429, headers: { 'retry-after': '300' } })],
  ['D-AXEC', 'D-AXED', () => Response.json({ error: { code: 'ratelimited' } })],
])(
  'after a refusal of %s nothing is asked for a while, and then all that waits',
  async (first, second, refusal) => {
    for (const registration of [first, second])
      await aircraft(registration, [{ name: 'side', taken: '2026-05-01' }]);
    commons.refusal = refusal;
    expect([await found(first), await found(second), commons.searched]).toEqual([null, null, [first]]);
    commons.refusal = undefined;
    server.clock.advance({ minutes: 5 });
    await server.runJobs();
    expect(commons.searched).toEqual([first, second, first]);
    expect((await ask(first)).picture).not.toBeNull();
  },
);

test('a photo that Commons has deleted goes within a week, with its files', async () => {
  await aircraft('D-AXFA', [{ name: 'side', taken: '2026-05-01' }]);
  const { url } = await found('D-AXFA');
  const files = await storedKeys(server.context.use(storage));
  delete commons.files['D-AXFA'];
  server.clock.advance({ hours: 7 * 24, minutes: 1 });
  expect([await found('D-AXFA'), (await fetch(url)).status]).toEqual([null, 404]);
  expect(await storedKeys(server.context.use(storage))).toHaveLength(files.length - 2);
});

test.each([{ OFFLINE: '1' }, { DEMO: '1' }, { COMMONS_PHOTOS: '0' }])(
  'with %o Commons is left alone',
  async (off) => {
    await using quiet = await startTestServer({
      settings: { OFFLINE: '0', COMMONS_URL: commons.url, ...off },
    });
    expect(await ask('OE-LBO', undefined, await quiet.member())).toEqual({ picture: null, searching: false });
    await quiet.runScheduled('pictures.fetch');
    expect(commons.searched).toEqual([]);
  },
);
