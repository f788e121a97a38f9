import { randomUUID } from 'node:crypto';
import { advise } from '@spotter/domain/spots/forecast/advise';
import { readMetar } from '@spotter/domain/spots/forecast/weather';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackVendor } from '../../../testing/loopback-vendor.ts';
import { startTestServer } from '../../../testing/server.ts';
import { loadAirfield } from './airfield.ts';

const vendor = await startLoopbackVendor();
const server = await startTestServer({
  now: '2027-05-21T10:00:00Z',
  settings: { OFFLINE: '0', WEATHER_URL: vendor.url },
});
const [lena, admin] = await Promise.all([server.member(), server.member({ role: 'admin' })]);
afterAll(vendor.stop);
afterAll(server.stop);

/** With the shipped runways and habits. Times are local; the 21st is a Friday. */
async function adviceFor(airport, direction, localTime, group) {
  const at = new Date(`2027-05-${localTime}:00+02:00`);
  const airfield = await loadAirfield({ ...server.context, now: at }, airport);
  const observed = { ...readMetar(`XXXX 211000Z ${group}`), at: at.toISOString() };
  return advise({ ...airfield, weather: { observed, forecast: [], simulated: false } }, direction, at);
}

// prettier-ignore
test.each([
  ['FRA', 'arr', '21T12:00', '25012KT', '25L 25R', 'preference', false],
  ['FRA', 'dep', '21T12:00', '25012KT', '25C 18', 'preference', false],
  ['FRA', 'arr', '21T12:00', '00000KT', '25L 25R', 'preference', false],
  ['FRA', 'arr', '21T12:00', 'VRB03KT', '25L 25R', 'preference', false],
  ['FRA', 'arr', '21T12:00', 'VRB12KT', '', 'variable', true],
  // Straight from behind: 5 kt are borne, 6 are not.
  ['FRA', 'arr', '21T12:00', '07005KT', '25L 25R', 'preference', true],
  ['FRA', 'arr', '21T12:00', '07006KT', '07R 07L', 'wind', true],
  ['FRA', 'dep', '21T12:00', '07012KT', '07C 18', 'wind', false],
  // 20 kt × cos 30° is 17 kt of tailwind on 18.
  ['FRA', 'dep', '21T12:00', '03020KT', '07C', 'wind', false],
  // A southerly gale favours 18, but nothing lands there.
  ['FRA', 'arr', '21T12:00', '18035KT', '25L 25R', 'wind', true],
  ['MUC', 'arr', '21T12:00', '00000KT', '26R 26L', 'preference', false],
  ['MUC', 'dep', '21T12:00', '06010KT', '08R 08L', 'wind', false],
  // 12 kt × cos 83° is only 1.4 kt from behind.
  ['MUC', 'arr', '21T12:00', '36012KT', '26R 26L', 'preference', false],
  ['ZRH', 'arr', '21T06:30', 'VRB02KT', '34', 'timetable', false],
  ['ZRH', 'arr', '21T07:00', 'VRB02KT', '14', 'preference', false],
  ['ZRH', 'arr', '22T08:30', 'VRB02KT', '34', 'timetable', false],
  ['ZRH', 'arr', '21T20:30', 'VRB02KT', '14', 'preference', false],
  ['ZRH', 'arr', '22T20:30', 'VRB02KT', '28', 'timetable', false],
  ['ZRH', 'dep', '21T22:00', '00000KT', '32 34', 'timetable', false],
  ['ZRH', 'arr', '21T22:00', '06014KT', '34', 'wind', false],
  ['ZRH', 'dep', '21T12:00', '06014KT', '10 16', 'wind', false],
  ['ZRH', 'arr', '21T12:00', '27020KT', '28', 'wind', false],
  ['VIE', 'arr', '21T12:00', '31015KT', '34', 'preference', false],
  ['VIE', 'dep', '21T12:00', '31015KT', '29', 'preference', false],
  ['VIE', 'arr', '21T12:00', '14015KT', '16 11', 'wind', false],
  // 32 kt × sin 74° is 31 kt across 34.
  ['VIE', 'arr', '21T12:00', '27032KT', '29', 'preference', false],
  ['VIE', 'arr', '21T23:30', 'VRB01KT', '29', 'timetable', false],
  // Stuttgart has no habits, so only the wind tells.
  ['STR', 'arr', '21T12:00', '24010KT', '25', 'wind', false],
  ['STR', 'arr', '21T12:00', 'VRB02KT', '', 'calm', true],
  ['STR', 'arr', '21T12:00', '16015KT', '', 'crosswind', true],
])('%s %s at %s with %s: "%s"', async (airport, direction, time, group, names, basis, uncertain) => {
  const { runway } = await adviceFor(airport, direction, time, group);
  expect({ ...runway, names: runway.names.join(' ') }).toMatchObject({ names, basis, uncertain });
});

// Each pair stands about 300 m to either side of the runway, near its threshold.
// prettier-ignore
const SPOTS = [
  ['FRA south', 50.0376, 8.588, '25L'], ['FRA north', 50.0426, 8.585, '25L'],
  ['MUC south', 48.3642, 11.8217, '26R'], ['MUC north', 48.3696, 11.8207, '26R'],
  ['ZRH east', 47.4849, 8.5376, '14'], ['ZRH west', 47.4813, 8.5318, '14'],
  ['VIE east', 48.0893, 16.5952, '34'], ['VIE west', 48.0879, 16.5874, '34'],
];
await server.db
  .insertInto('spots')
  .values(SPOTS.map(([name, lat, lng, runway]) => ({ id: randomUUID(), name, lat, lng, runways: [runway] })))
  .execute();

// On 21 May the sun stands in the south at about 13:20, in the east at 08:30 and in the west at 18:15.
// prettier-ignore
test.each([
  ['FRA', '21T13:20', '25010KT', 'FRA south: behind, FRA north: against'],
  ['FRA', '21T20:45', '25010KT', 'FRA north: behind, FRA south: against'],
  ['FRA', '21T13:20', '25010KT OVC008', 'FRA north: overcast, FRA south: overcast'],
  ['FRA', '21T21:30', '25010KT', 'FRA north: twilight, FRA south: twilight'],
  ['FRA', '21T23:30', '25010KT OVC008', 'FRA north: night, FRA south: night'],
  ['FRA', '21T13:20', '07015KT', ''],
  ['MUC', '21T13:10', '26010KT', 'MUC south: behind, MUC north: against'],
  ['MUC', '21T17:00', '26010KT', 'MUC south: side, MUC north: against'],
  ['ZRH', '21T08:30', '00000KT', 'ZRH east: behind, ZRH west: against'],
  ['ZRH', '21T16:00', '00000KT', 'ZRH west: behind, ZRH east: against'],
  ['VIE', '21T08:30', '33010KT', 'VIE east: behind, VIE west: against'],
  ['VIE', '21T18:00', '33010KT', 'VIE west: behind, VIE east: against'],
])('the light at %s at %s with %s', async (airport, time, group, ranking) => {
  const { spots } = await adviceFor(airport, 'arr', time, group);
  expect(spots.map(({ spot, light }) => `${spot.name}: ${light}`).join(', ')).toBe(ranking);
});

const epoch = (time) => Date.parse(`2027-05-${time}:00Z`) / 1000;
const period = (from, to, change) => ({
  timeFrom: epoch(from),
  timeTo: epoch(to),
  timeBec: null,
  fcstChange: null,
  wdir: null,
  wspd: null,
  clouds: [],
  ...change,
});
const ask = (time) =>
  lena.api('GET /airports/:airport/advice', {
    params: { airport: 'FRA' },
    query: { direction: 'arr', at: `2027-05-${time}:00Z` },
  });

test('the advice follows the METAR, then the lasting changes of the TAF, and then says that it cannot tell', async () => {
  expect((await ask('21T10:30')).runway).toMatchObject({ names: [], basis: 'no_weather' });
  // One answer serves both calls, since each reader skips the rows that are not its own.
  vendor.answer(200, [
    {
      icaoId: 'EDDF',
      obsTime: epoch('21T09:50'),
      rawOb: 'METAR EDDF 210950Z 24011KT CAVOK 18/09 Q1015 BECMG 07010KT',
    },
    { icaoId: 'EDDM', obsTime: 'soon' },
    {
      icaoId: 'EDDF',
      validTimeFrom: epoch('21T06:00'),
      validTimeTo: epoch('22T12:00'),
      fcsts: [
        period('21T06:00', '21T16:00', { wdir: 260, wspd: 8 }),
        period('21T12:00', '21T15:00', { fcstChange: 'TEMPO', wdir: 80, wspd: 25 }),
        period('21T16:00', '21T22:00', {
          fcstChange: 'BECMG',
          timeBec: epoch('21T18:00'),
          wdir: 60,
          wspd: 12,
        }),
        period('21T22:00', '22T12:00', { fcstChange: 'BECMG', clouds: [{ cover: 'OVC', base: 800 }] }),
      ],
    },
  ]);
  await server.runScheduled('spots.refresh-weather');
  expect(vendor.last().path).toMatch(/^\/api\/data\/metar\?ids=.*EDDF.*&format=json$/);

  expect((await ask('21T10:30')).weather).toEqual({
    wind: { direction: 240, knots: 11 },
    overcast: false,
    source: 'metar',
    simulated: false,
  });
  expect((await ask('21T13:00')).weather).toMatchObject({ wind: { direction: 260 }, source: 'taf' });
  expect((await ask('21T17:30')).runway.names).toEqual(['07R', '07L']);
  expect((await ask('22T08:00')).weather).toMatchObject({ wind: { direction: 60 }, overcast: true });
  expect((await ask('22T12:00')).runway.basis).toBe('no_weather');

  // A station that is missing from one of the two answers keeps that report.
  vendor.answer(200, [{ icaoId: 'EDDF', obsTime: epoch('21T09:55'), rawOb: 'EDDF 210955Z 25009KT CAVOK' }]);
  await server.runScheduled('spots.refresh-weather');
  expect((await ask('21T10:30')).weather).toMatchObject({ wind: { direction: 250 }, source: 'metar' });
  expect((await ask('21T13:00')).weather).toMatchObject({ wind: { direction: 260 }, source: 'taf' });

  vendor.answer(204);
  await server.runScheduled('spots.refresh-weather');
  vendor.answer(502);
  await expect(server.runScheduled('spots.refresh-weather')).rejects.toThrow('502');
  expect((await ask('21T10:30')).runway.names).toEqual(['25L', '25R']);
});

const planOf = (day?) =>
  lena.api('GET /airports/:airport/plan', { params: { airport: 'FRA' }, query: { day } });

test("the day plan lists an airport's coming highlights in order, each with its best spot", async () => {
  const flight = (airport, time, status = 'scheduled') => ({
    id: randomUUID(),
    airport,
    direction: 'arr',
    scheduledAt: `2027-05-${time}:00Z`,
    status,
    source: 'file',
  });
  const flights = [
    flight('FRA', '22T21:30'),
    flight('FRA', '21T11:00'),
    flight('FRA', '21T08:00'),
    flight('FRA', '22T22:00'),
    flight('FRA', '21T12:00', 'cancelled'),
    flight('MUC', '21T11:00'),
  ];
  await server.db
    .insertInto('sightings')
    .values([...flights, flight('FRA', '21T13:00')])
    .execute();
  await server.db
    .insertInto('highlights')
    .values(flights.map(({ id }) => ({ sightingId: id, reason: 'rare' })))
    .execute();
  expect((await planOf()).entries).toMatchObject([
    {
      sighting: { id: flights[1].id },
      advice: { spots: [{ spot: { name: 'FRA south' }, light: 'behind' }] },
    },
  ]);
  expect((await planOf('2027-05-22')).entries).toMatchObject([
    { sighting: { id: flights[0].id }, advice: { spots: [], runway: { basis: 'no_weather' } } },
  ]);
});

test('the plan names the runway as far as the forecast reaches, and each direction with a spot beyond it', async () => {
  const lines = async (day) =>
    (await planOf(day)).stints.map(
      ({ from, to, runways, likely, best, litSide }) =>
        `${from.slice(11, 16)}-${to.slice(11, 16)} ${likely ? '' : 'if '}${runways[0]} ${best ? `${best.spot.name} ${best.light}` : litSide}`,
    );
  // In UTC. The easterly TAF ends at noon, and no spot sees 07R.
  expect(await lines('2027-05-22')).toEqual([
    '03:31-06:00 07R along',
    '06:00-12:00 07R S',
    '12:00-13:00 if 25L FRA south behind',
    '13:00-14:00 if 25L FRA south side',
    '14:00-17:00 if 25L FRA north side',
    '17:00-19:14 if 25L FRA north behind',
  ]);
  expect(new Set((await planOf('2027-05-28')).stints.map(({ likely }) => likely))).toEqual(new Set([false]));
});

test('a plan has the sun for a week, says how far flights are known, and refuses a day beyond', async () => {
  const sources = JSON.stringify([{ name: 'file', kind: 'timetable' }]);
  expect(await planOf()).toMatchObject({ day: '2027-05-21', flightsKnownUntil: null });
  await server.db.updateTable('scanState').set({ sources, scannedAt: '2027-05-21T10:00:00Z' }).execute();
  expect(await planOf('2027-05-28')).toMatchObject({
    daylight: { from: expect.stringContaining('28T03:2'), to: expect.stringContaining('28T19:2') },
    flightsKnownUntil: '2027-05-22T22:00:00.000Z',
    entries: [],
  });
  const tip = { airport: 'VIE', direction: 'arr', type: 'C17', expectedAt: '2027-06-10T10:00:00Z' };
  await lena.api('PUT /tips/:id', { params: { id: crypto.randomUUID() }, body: tip });
  await server.runJobs();
  expect(await lena.api('GET /airports/:airport/plan', { params: { airport: 'VIE' } })).toMatchObject({
    flightsKnownUntil: '2027-05-21T22:00:00.000Z',
  });
  for (const day of ['2027-05-30', '0000-01-01']) await expect(planOf(day)).rejects.toThrow('7 days ahead');
});

test('only admins change the habits, and only with runways that exist', async () => {
  const save = (member, arrivals) =>
    member.api('PUT /airports/:airport/habits', {
      params: { airport: 'FRA' },
      body: { habits: [{ name: 'Sanierung', arrivals, departures: ['25C'], maxTailwind: 5, hours: [] }] },
    });
  await expect(save(lena, ['25C'])).rejects.toMatchObject({ code: 'forbidden' });
  await lena.direct((db) => db.updateTable('runwayHabits').set({ habits: '[]' }).execute());
  await expect(save(admin, ['26L'])).rejects.toThrow('FRA has no runway 26L');
  expect((await ask('21T10:30')).runway.names).toEqual(['25L', '25R']);
  await save(admin, ['25C']);
  expect((await ask('21T10:30')).runway.names).toEqual(['25C']);
});
