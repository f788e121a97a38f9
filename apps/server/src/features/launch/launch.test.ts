import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startCommons } from '../../testing/commons.ts';
import { fakeTimetable, flight } from '../../testing/flights.ts';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { startTestServer } from '../../testing/server.ts';

const [overpass, weather, outlook, commons] = await Promise.all([
  startLoopbackVendor(),
  startLoopbackVendor(),
  startLoopbackVendor(),
  startCommons(),
]);
const server = await startTestServer({
  services: fakeTimetable([flight('OS 201', '2027-02-06T13:00:00Z', { registration: 'OE-LBO' })]).services,
  settings: {
    OFFLINE: '0',
    ADSB: '0',
    OVERPASS_URL: overpass.url,
    WEATHER_URL: weather.url,
    OUTLOOK_URL: outlook.url,
    COMMONS_URL: commons.url,
    LEGAL_IMPRINT: 'Spotterverein e. V.',
  },
});
const [admin, lena] = await Promise.all([server.member({ role: 'admin' }), server.member()]);
afterAll(() =>
  [overpass.stop, weather.stop, outlook.stop, commons[Symbol.dispose]].forEach((stop) => stop()),
);
afterAll(server.stop);

const viewpoint = (id, lat, lon, tags = {}) => ({
  type: 'node',
  id,
  lat,
  lon,
  tags: { tourism: 'viewpoint', ...tags },
});
const spots = () => lena.api('GET /spots', { query: { airport: 'FRA' } });
const open = async () =>
  Object.fromEntries(
    (await admin.api('GET /admin/launch'))
      .filter(({ done }) => !done)
      .map(({ name, missing }) => [name, missing]),
  );

test('with no spot and no wind, the light still has a side', async () => {
  const advice = (at) =>
    lena.api('GET /airports/:airport/advice', {
      params: { airport: 'FRA' },
      query: { direction: 'arr', at },
    });
  // The runways run from 070° to 250°, which is where the February sun sets.
  const times = ['11:30', '16:10', '20:00'].map((time) => advice(`2027-02-06T${time}:00Z`));
  expect((await Promise.all(times)).map(({ litSide }) => litSide)).toEqual(['S', 'along', null]);
  const { stints } = await lena.api('GET /airports/:airport/plan', { params: { airport: 'FRA' }, query: {} });
  expect(stints[0]).toMatchObject({ best: null, litSide: 'S', runways: [] });
});

test('the checklist is for admins, and names all that an empty community lacks', async () => {
  await expect(lena.api('GET /admin/launch')).rejects.toMatchObject({ code: 'forbidden' });
  expect(await open()).toEqual({
    flights: [],
    mail: [],
    legal: ['LEGAL_PRIVACY', 'LEGAL_TERMS'],
    spots: [],
    timetable: [],
    posts: [],
    lounge: [],
  });
});

test('choosing a home airport brings its viewpoints, the wind, the week and its photos', async () => {
  weather.answer(200, []);
  overpass.answer(200, {
    elements: [
      viewpoint(1, 50.0385, 8.5925, { name: 'Luftbrückenblick' }),
      viewpoint(2, 50.0386, 8.5926, { name: 'Luftbrückenblick' }),
      viewpoint(3, 50.041, 8.495),
      viewpoint(4, 50.075, 8.56, { name: 'Mainblick' }),
      viewpoint(5, 50.03, 8.56, { name: 'Tower', access: 'private' }),
    ],
  });
  await server.runScheduled('sightings.scan');
  await lena.api('PATCH /me', { body: { homeAirport: 'FRA' } });
  await server.runJobs();

  expect(new URLSearchParams(String(overpass.last().bytes)).get('data')).toContain(
    'nwr[tourism=viewpoint](around:',
  );
  expect([commons.searched, weather.last()?.path]).toEqual([['OE-LBO'], expect.stringContaining('EDDF')]);
  expect(outlook.last()?.path).toContain('locationforecast');
  expect(await spots()).toMatchObject([
    { name: 'Aussichtspunkt 07L', lat: 50.041, lng: 8.495, unconfirmed: true, fromOsm: true },
    { name: 'Luftbrückenblick', unconfirmed: true },
  ]);
  expect(Object.keys(await open())).toEqual(['mail', 'legal', 'spots', 'posts', 'lounge']);
  expect((await open()).spots).toEqual(['FRA']);
});

test('a viewpoint that was confirmed or deleted stays so after the next import', async () => {
  const [unnamed, named] = await spots();
  await admin.api('DELETE /spots/:id', { params: { id: unnamed.id } });
  await lena.api('PUT /spots/:id/check-in', { params: { id: named.id }, query: { metres: 10, accuracy: 5 } });
  overpass.answer(200, {
    elements: [viewpoint(3, 50.041, 8.495), viewpoint(6, 50.02, 8.54, { name: 'Neu' })],
  });
  server.clock.advance({ hours: 30 * 24 });
  await spots();
  await server.runJobs();
  expect(await spots()).toMatchObject([{ id: named.id, unconfirmed: false }, { name: 'Neu' }]);
  expect(await open()).not.toHaveProperty('spots');
});

test('streams are offered once there is one, and no AI without its token', async () => {
  expect(await lena.api('GET /offers')).toEqual({ streams: false, ai: false });
  await server.db
    .insertInto('streams')
    .values({ id: randomUUID(), title: 'FRA', startsAt: '2027-04-01T10:00:00Z', videoId: 'abcdefghijk' })
    .execute();
  expect(await lena.api('GET /offers')).toMatchObject({ streams: true });
});
