import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { fakeTimetable, flight } from '../../testing/flights.ts';
import { uploadAttachment } from '../../testing/media.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';
import { publicSite } from './site.ts';

const timetable = fakeTimetable();
const server = await startTestServer({ services: timetable.services });
afterAll(server.stop);

const get = (path, headers = {}) => fetch(new URL(path, server.url), { headers });
async function textOf(path, headers?) {
  const response = await get(path, headers);
  expect(response.status, path).toBe(200);
  return response.text();
}
const previewOf = (page) =>
  Object.fromEntries(
    [...page.matchAll(/property="og:([\w:]+)" content="([^"]*)"/g)].map(([, name, value]) => [
      name,
      value.replaceAll('&amp;', '&'),
    ]),
  );
const fresh = () => ({ id: randomUUID() });

async function photographer(displayName, isPublic, details = {}) {
  const member = await server.member({ displayName, bio: `Über ${displayName}`, homeAirport: 'LEJ' });
  const avatarId = await uploadAttachment(member, 'avatar');
  const postId = await uploadPost(member, {
    caption: `Bild von ${displayName}`,
    registration: 'D-AZZA',
    airport: 'FRA',
    ...details,
  });
  await server.runJobs();
  await member.api('PATCH /me', { body: { avatarId, ...(isPublic && { isPublic }) } });
  const [{ id: fileId }] = (await member.api('GET /posts/:id', { params: { id: postId } })).media;
  const pictures = [fileId, avatarId].map((id) => `/public/pictures/${id}/feed.jpg`);
  return {
    ...member,
    postId,
    fileId,
    avatarId,
    paths: [`/post/${postId}`, pictures[0], `/member/${member.id}`, pictures[1]],
  };
}

const statusesOf = (paths) => Promise.all(paths.map(async (path) => (await get(path)).status));

async function listLivery(registration, name) {
  await server.db
    .insertInto('liveries')
    .values({ registration, name, type: 'A320', airline: 'DLH', startsOn: '2020-01-01' })
    .execute();
}

/** A flight with a special livery, as if that source had told of it. */
async function scanned(source, flightNo, registration) {
  await listLivery(registration, 'Bunt');
  timetable.show([flight(flightNo, '2027-02-06T14:05:00Z', { registration })]);
  await server.runScheduled('sightings.scan');
  const { id } = await server.db
    .updateTable('sightings')
    .set({ source })
    .where('registration', '=', registration)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

const open = await scanned('adsb.lol', 'LH101', 'D-AZZA');
const licensed = await scanned('aerodatabox', 'LH9876', 'D-AZZB');

test('a walk along every public route finds nothing of a member who has not opted in, nor a place or a timetable', async () => {
  const location = { lat: 50.043219, lng: 8.591234, source: 'exif', shared: true };
  const shown = await photographer('Offen', true, { location, takenAt: '2027-02-05T06:47:00' });
  const shy = await photographer('Ozelot', false);
  const onlyShy = await uploadPost(shy, { registration: 'D-EOZE', aircraftType: 'C172', airport: 'FRA' });
  await server.runJobs();
  for (const id of [shown.postId, shy.postId, onlyShy])
    await shy.api('PUT /posts/:id/like', { params: { id } });
  await shy.api('PUT /comments/:id', {
    params: fresh(),
    body: { postId: shown.postId, body: 'Ozelot meint' },
  });
  await shy.api('PUT /tips/:id', {
    params: fresh(),
    body: {
      airport: 'FRA',
      direction: 'arr',
      expectedAt: '2027-02-06T17:00:00Z',
      registration: 'A6-EUV',
      body: 'Ozelot weiß es',
    },
  });
  await shown.api('PUT /trips/:id', {
    params: fresh(),
    body: {
      flightNo: 'LH4321',
      day: '2027-02-06',
      fromAirport: 'FRA',
      toAirport: 'JFK',
      nameShownTo: 'members',
    },
  });
  await server.runJobs();

  const waiting = new Set([
    '/robots.txt',
    '/sitemap.xml',
    ...shy.paths,
    `/flight/${licensed}`,
    '/aircraft/D-AZZB',
    '/aircraft/D-EOZE',
  ]);
  // The shipped liveries and the other airports have pages too, on which no member of this test can be.
  const isElsewhere = /^\/(aircraft\/(?!D-AZZ|A6-EUV)|airport\/(?!FRA))/;
  const found = new Map();
  for (const path of waiting) {
    const response = await get(path);
    expect([200, 404], path).toContain(response.status);
    if (!response.ok) continue;
    const text = response.headers.get('content-type').startsWith('image/jpeg') ? '' : await response.text();
    found.set(path, text);
    for (const [, link] of text.matchAll(/(?:(?:href|src|image" content)="|<loc>)([^"<]+)/g)) {
      const { origin, pathname, search } = new URL(
        link.replace('webcal:', 'http:').replaceAll('&amp;', '&'),
        server.url,
      );
      if (origin === server.url && !isElsewhere.test(pathname)) waiting.add(pathname + search);
    }
  }

  const reached = [...found.keys()].map((path) => path.replace(/\?.*/, ''));
  const unwalked = publicSite(server.context).routes.filter(
    ({ path }) => !reached.some((each) => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(each)),
  );
  expect(unwalked.map(({ path }) => path)).toEqual([]);
  expect(shy.paths.filter((path) => found.has(path))).toEqual([]);
  const secrets = [
    'Ozelot',
    shy.id,
    shy.email,
    shy.postId,
    shy.fileId,
    shy.avatarId,
    onlyShy,
    'Cessna',
    shown.email,
    '50.043',
    '8.5912',
    '06:47',
    'LH4321',
    'LH9876',
    licensed,
  ];
  const leaks = [...found].flatMap(([path, text]) =>
    secrets.filter((secret) => text.includes(secret)).map((secret) => `${secret} in ${path}`),
  );
  expect(leaks).toEqual([]);
  expect(found.get('/sitemap-aircraft.xml')).not.toContain('D-EOZE');
  expect(found.get('/airport/FRA')).toMatch(new RegExp(`D-AZZA.*A6-EUV.*adsb.lol.*${shown.postId}`, 's'));
});

describe('what was public is gone at once, with its pictures', () => {
  const setProfile = (change) => (member) =>
    server.db.updateTable('profiles').set(change).where('id', '=', member.id).execute();
  const [ALL, POST] = [
    [404, 404, 404, 404],
    [404, 404, 200, 200],
  ];
  test.each([
    ['opting out', (member) => member.api('PATCH /me', { body: { isPublic: false } }), ALL],
    ['a suspension', setProfile({ suspendedAt: '2027-02-06T10:00:00Z' }), ALL],
    ['leaving', setProfile({ deletionRequestedAt: '2027-02-06T10:00:00Z' }), ALL],
    ['a hidden profile', setProfile({ moderation: 'hidden' }), ALL],
    [
      'deleting the post',
      (member) => member.api('DELETE /posts/:id', { params: { id: member.postId } }),
      POST,
    ],
    [
      'a hidden post',
      (member) =>
        server.db
          .updateTable('posts')
          .set({ moderation: 'hidden' })
          .where('id', '=', member.postId)
          .execute(),
      POST,
    ],
  ])('after %s', async (_, withdraw, expected) => {
    const member = await photographer('Kurz', true);
    expect(await statusesOf(member.paths)).toEqual([200, 200, 200, 200]);
    const { headers } = await get(member.paths[1]);
    expect(headers.get('cache-control')).toContain('no-cache');
    await withdraw(member);
    expect(await statusesOf(member.paths)).toEqual(expected);
    expect((await get(member.paths[1], { 'if-none-match': headers.get('etag') })).status).toBe(404);
    for (const path of ['/aircraft/D-AZZA', '/airport/FRA', `/flight/${open}`, '/sitemap-photos.xml'])
      expect(await textOf(path)).not.toMatch(new RegExp(`${member.postId}|${member.fileId}`));
  });
});

test("a photo's preview is the photo, in the reader's language, and a member's words stay text", async () => {
  const { postId, paths } = await photographer('Zoë <i>', true, {
    caption: '"><script>x()</script>',
    aircraftType: 'A320',
  });
  const page = await textOf(`/post/${postId}`);
  expect(page).not.toMatch(/<i>|<script>x/);
  expect(previewOf(page)).toMatchObject({
    title: expect.stringMatching(/^D-AZZA · .*A320.* · Foto von Zoë &lt;i&gt;$/),
    image: server.url + paths[1],
  });
  expect(await textOf(`/post/${postId}`, { 'accept-language': 'fr,en-GB;q=0.8,de;q=0.5' })).toContain(
    'Photo by',
  );
  expect(await textOf(`/post/${postId}?lang=de`, { 'accept-language': 'en' })).toContain(
    '/aircraft/D-AZZA?lang=de',
  );
  expect(
    await statusesOf([paths[1].replace('feed', 'full'), '/post/abc', '/airport/XXX', '/aircraft/%3F']),
  ).toEqual([404, 404, 404, 404]);
  expect((await get(`/post/${postId}`, { cookie: 'member=1' })).status).toBe(404);
});

test('without a photo, the preview is a drawing that messengers can read', async () => {
  const { image } = previewOf(await textOf('/aircraft/dazzb'));
  expect(await sharp(await (await get(image)).arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 630,
  });
});

test('the calendar and the Atom feed hold highlights and tips, and follow a change', async () => {
  const tipster = await server.member();
  const note = '</summary>\r\nEND:VEVENT\u0001';
  await tipster.api('PUT /tips/:id', {
    params: fresh(),
    body: {
      airport: 'FRA',
      direction: 'dep',
      expectedAt: '2027-02-08T09:00:00Z',
      registration: 'A7-BEG',
      body: note,
      bodyPublic: true,
    },
  });
  await server.runJobs();
  const atom = await textOf('/public/airports/FRA.atom?lang=en');
  expect(atom).toContain(`<id>urn:uuid:${open}</id>`);
  expect(atom).toMatch(/<title>Tip: A7-BEG · Formula 1.*&lt;\/summary&gt;\nEND:VEVENT <\/summary>/s);

  const eventOf = async () =>
    (await textOf('/public/airports/FRA.ics'))
      .split('\r\nBEGIN:VEVENT')
      .find((event) => event.includes(open));
  const sequenceOf = (event) => Number(/SEQUENCE:(\d+)/.exec(event)[1]);
  const calendar = await textOf('/public/airports/FRA.ics');
  expect(calendar.match(/^END:VEVENT/gm)).toHaveLength(calendar.match(/^BEGIN:VEVENT/gm).length);
  const before = await eventOf();
  expect(before).toMatch(/DTSTART:20270206T140500Z.*STATUS:CONFIRMED/s);

  server.clock.advance({ minutes: 5 });
  timetable.show([flight('LH101', '2027-02-06T14:05:00Z', { registration: 'D-AZZA', status: 'cancelled' })]);
  await server.runScheduled('sightings.scan');
  await server.db.updateTable('sightings').set({ source: 'adsb.lol' }).where('id', '=', open).execute();
  const after = await eventOf();
  expect(after).toContain('STATUS:CANCELLED');
  expect(sequenceOf(after)).toBeGreaterThan(sequenceOf(before));
  expect(await statusesOf(['/public/airports/XXX.ics', '/public/airports/FRA.pdf'])).toEqual([404, 404]);
});

test("a business jet's movements are not public, unless it is a state's", async () => {
  const tipster = await server.member();
  const statuses = [];
  for (const registration of ['D-AJET', '14+05']) {
    const params = fresh();
    const body = {
      airport: 'MUC',
      direction: 'arr',
      expectedAt: '2027-02-06T17:00:00Z',
      registration,
      type: 'GLEX',
    };
    await tipster.api('PUT /tips/:id', { params, body });
    await server.runJobs();
    const { sightingId } = await tipster.api('GET /tips/:id', { params });
    statuses.push((await get(`/flight/${sightingId}`)).status);
  }
  expect(statuses).toEqual([404, 200]);
  expect(await textOf('/public/airports/MUC.atom')).not.toContain('D-AJET');
});

test('a stranger cannot keep the server busy with sitemaps', async () => {
  server.clock.advance({ minutes: 2 });
  const statuses = await statusesOf(Array(61).fill('/sitemap-photos.xml'));
  expect(statuses.filter((status) => status !== 200)).toEqual([429]);
  expect(await statusesOf(['/robots.txt', '/airport/FRA'])).toEqual([200, 200]);
});
