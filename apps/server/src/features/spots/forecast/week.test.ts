import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startFlightVendor } from '../../../testing/flights.ts';
import { startTestServer } from '../../../testing/server.ts';
import { save } from '../../../testing/watching.ts';
import { storeLegs } from '../../legs/index.ts';

const HOUR_MS = 3_600_000;
/** A Tuesday. */
const NOW = '2027-05-18T06:00:00Z';
const [SATURDAY, SUNDAY] = ['2027-05-22', '2027-05-23'];
const MODIFIED = 'Tue, 18 May 2027 05:30:00 GMT';

/** Hourly for two days, then every six hours, as the service has it. Saturday is clear with an easterly, and the rest is wet. */
const timeseries = [...Array(48).keys(), ...Array.from({ length: 28 }, (_, index) => 48 + 6 * index)].map(
  (hours) => {
    const time = new Date(Date.parse(NOW) + hours * HOUR_MS).toISOString().replace('.000', '');
    const isFine = time.startsWith(SATURDAY);
    const details = {
      air_temperature: 17.6,
      cloud_area_fraction: isFine ? 10 : 100,
      wind_from_direction: isFine ? 68.4 : 251.2,
      wind_speed: 6.2,
    };
    const rain = (span: number) => ({ details: { precipitation_amount: isFine ? 0 : span / 2 } });
    return {
      time,
      data: { instant: { details }, next_6_hours: rain(6), ...(hours < 48 && { next_1_hours: rain(1) }) },
    };
  },
);

let refusal: number | undefined;
const vendor = await startFlightVendor((_, { headers }) => {
  const cache = { 'last-modified': MODIFIED, expires: 'Tue, 18 May 2027 10:00:00 GMT' };
  const status = refusal ?? (headers.get('if-modified-since') === MODIFIED ? 304 : undefined);
  return status
    ? new Response(null, { status, headers: cache })
    : Response.json({ properties: { timeseries } }, { headers: cache });
});
const server = await startTestServer({ now: NOW, settings: { OFFLINE: '0', OUTLOOK_URL: vendor.url } });
afterAll(vendor[Symbol.dispose]);
afterAll(server.stop);
const lena = await server.member();

async function refresh(time = NOW) {
  server.clock.set(time);
  await server.runScheduled('spots.refresh-outlooks');
  return vendor.requests.splice(0);
}
const planOf = (day: string) =>
  lena.api('GET /airports/:airport/plan', { params: { airport: 'FRA' }, query: { day } });
const weekAt = async (airports: string, day: string) =>
  (await lena.api('GET /week', { query: { airports } })).days.find((each) => each.day === day).airports;

test('Saturday has wind, cloud and a landing direction', async () => {
  expect(await weekAt('FRA', SATURDAY)).toMatchObject([{ weather: null }]);
  const [request] = await refresh();
  expect(request.url).toMatch(/locationforecast\/2\.0\/compact\?lat=\d+\.\d{1,4}&lon=\d+\.\d{1,4}$/);

  expect(await weekAt('FRA,MUC', SATURDAY)).toMatchObject([
    {
      airport: 'FRA',
      weather: { sky: 'sunny', wind: { direction: 70, knots: 12 }, celsius: 18, runway: '07R' },
    },
    { airport: 'MUC', weather: { runway: expect.stringMatching(/^08/) } },
  ]);
  expect(await weekAt('FRA', SUNDAY)).toMatchObject([{ weather: { sky: 'rain', runway: '25L' } }]);
  const { spells, stints } = await planOf(SATURDAY);
  expect(spells.map(({ sky }) => sky)).toEqual(['sunny', 'sunny', 'sunny']);
  expect(stints[0]).toMatchObject({ likely: true, runways: ['07R', '07L'], weather: { source: 'model' } });
});

test('the service is asked only once its answer has expired, left alone when it says so, and not believed for ever', async () => {
  expect(await refresh('2027-05-18T09:30:00Z')).toEqual([]);
  const again = await refresh('2027-05-18T10:00:00Z');
  expect(new Set(again.map(({ headers }) => headers.get('if-modified-since')))).toEqual(new Set([MODIFIED]));
  expect(await weekAt('FRA', SATURDAY)).toMatchObject([{ weather: { sky: 'sunny' } }]);

  refusal = 429;
  expect(await refresh('2027-05-20T11:00:00Z')).toHaveLength(1);
  expect(await weekAt('FRA', SATURDAY)).toMatchObject([{ weather: null }]);
  server.clock.set(NOW);
});

test('what came on most Saturdays is what usually comes', async () => {
  const landed = (day: string, time: string, registration: string, typeIcao: string, callsign: string) => ({
    registration,
    typeIcao,
    callsign,
    flightNo: null,
    from: 'DXB',
    to: 'FRA',
    takeOff: null,
    landing: `2027-05-${day}T${time}:00Z`,
    takeOffRunway: null,
    landingRunway: null,
  });
  await storeLegs(server.db, [
    landed('01', '11:05', 'A6-EUA', 'A388', 'UAE45'),
    landed('08', '11:16', 'A6-EUB', 'A388', 'UAE45'),
    landed('15', '11:20', 'A6-EUC', 'A388', 'UAE45'),
    landed('08', '06:00', 'OE-LBO', 'A320', 'AUA1'),
    landed('15', '17:00', 'OE-LBO', 'A320', 'AUA7'),
    landed('15', '09:00', 'UR-82027', 'A124', 'ADB1'),
    ...['01', '08', '15'].map((day) => landed(day, '08:00', 'D-AIZZ', 'A320', 'DLH1')),
  ]);
  server.clock.advance({ minutes: 5 });
  expect((await planOf(SATURDAY)).usual).toMatchObject([
    {
      registration: null,
      typeIcao: 'A388',
      airlineIcao: 'UAE',
      from: 'DXB',
      time: '13:15',
      days: 3,
      ofDays: 3,
    },
    { registration: 'OE-LBO', livery: expect.any(String), time: null, days: 2 },
  ]);
  expect((await planOf(SUNDAY)).usual).toEqual([]);
  expect(await weekAt('FRA', SATURDAY)).toMatchObject([{ usualLiveries: 1, usualRare: 1 }]);
});

test('tips count on their day by the airport’s clock, and two of one flight are one', async () => {
  const tips = [
    ['10+01', `${SATURDAY}T09:00:00Z`],
    ['10+01', `${SATURDAY}T09:20:00Z`],
    ['10+02', `${SATURDAY}T22:30:00Z`],
  ];
  for (const [registration, expectedAt] of tips) {
    const body = { airport: 'FRA', direction: 'arr', registration, expectedAt };
    await (await server.member()).api('PUT /tips/:id', { params: { id: randomUUID() }, body });
    await server.runJobs();
  }
  expect(await weekAt('FRA,MUC', SATURDAY)).toMatchObject([{ tips: 1 }, { tips: 0 }]);
  expect(await weekAt('FRA', SUNDAY)).toMatchObject([{ tips: 1 }]);
});

test("my airports are my home, my rules' and a neighbour, and after sunset the week begins tomorrow", async () => {
  const reto = await server.member();
  await server.db.updateTable('profiles').set({ homeAirport: 'ZRH' }).where('id', '=', reto.id).execute();
  await save(reto, { airports: ['GVA'] });
  await save(lena, { airports: ['HAM'] });
  server.clock.set('2027-05-18T20:00:00Z');
  const { airports, days } = await reto.api('GET /week');
  expect(airports).toEqual(['ZRH', 'GVA', expect.stringMatching(/^(BSL|STR|MUC)$/)]);
  expect([days[0].day, days.length]).toEqual(['2027-05-19', 7]);
  await expect(reto.api('GET /week', { query: { airports: 'QQQ' } })).rejects.toMatchObject({
    code: 'not_found',
  });
});
