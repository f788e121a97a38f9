import { randomUUID } from 'node:crypto';
import { airportByCode } from '@spotter/domain/aircraft/airports';
import { bearing, destination } from '@spotter/domain/geo/sphere';
import { expect, test } from 'vitest';
import { startFlightVendor } from '../../testing/flights.ts';
import { startTestServer } from '../../testing/server.ts';

const ROUTES = [
  'Callsign,Code,Number,AirlineCode,AirportCodes',
  'AUA201,AUA,201,AUA,LEMD-EDDF',
  'AUA202,AUA,202,AUA,EDDF-LEMD',
  'AUA203,AUA,203,AUA,LEMD-EKCH',
  'AUA204,AUA,204,AUA,ESSA-EDDF',
  'AUA205,AUA,205,AUA,KJFK-KLAX',
].join('\n');
const [FRA, MAD] = [airportByCode('FRA'), airportByCode('MAD')];

/** The retro jet between Madrid and Frankfurt, heading north-east. */
function retroJet(km: number, details = {}) {
  const { lat, lng } = destination(FRA, bearing(FRA, MAD), km * 1000);
  const track = bearing({ lat, lng }, FRA);
  return {
    hex: '440000',
    flight: 'AUA0201 ',
    r: 'OE-LBO',
    t: 'A320',
    alt_baro: 36000,
    gs: 450,
    lat,
    lon: lng,
    track,
    seen_pos: 1,
    ...details,
  };
}

async function start(settings: (url: string) => object = (url) => ({ ADSB_LOL_URL: url })) {
  const sky = {
    aircraft: [] as object[],
    refusal: undefined as (() => Response) | undefined,
    routes: ROUTES,
  };
  const vendor = await startFlightVendor(({ pathname }) => {
    const now = +server.clock.now();
    if (pathname === '/routes.csv') return new Response(sky.routes);
    if (pathname === '/aircraft.json') return Response.json({ now: now / 1000, aircraft: sky.aircraft });
    const [, , by, list = ''] = pathname.split('/');
    const field = { hex: 'hex', mil: 'none', reg: 'r', type: 't', callsign: 'flight' }[by];
    const ac = sky.aircraft.filter((each) => !field || list.split(',').includes(each[field]?.trim()));
    return sky.refusal?.() ?? Response.json({ ac, now, total: ac.length, msg: 'No error' });
  });
  const server = await startTestServer({
    settings: { ROUTES_URL: `${vendor.url}/routes.csv`, ...settings(vendor.url) },
  });
  const member = await server.member({ homeAirport: 'FRA', role: 'admin' });
  async function check(minutes = 30) {
    server.clock.advance({ minutes });
    await server.runScheduled('alerts.check');
  }
  await server.db.deleteFrom('liveries').where('registration', '!=', 'OE-LBO').execute();
  await check(0);
  vendor.requests.length = 0;
  return {
    server,
    member,
    sky,
    check,
    lookups: () => vendor.requests.filter(({ url }) => url.includes('/v2/')),
    alerts: async () => (await member.api('GET /alerts/history')).items.flatMap(({ alerts }) => alerts),
    sightings: async () => (await member.api('GET /sightings')).items,
    async [Symbol.asyncDispose]() {
      vendor[Symbol.dispose]();
      await server.stop();
    },
  };
}

test('it fetches the route table by itself, keeps the regional part, and outlasts a bad copy', async () => {
  await using live = await start();
  const callsigns = async () =>
    (await live.server.db.selectFrom('routes').select('callsign').execute()).map((each) => each.callsign);
  expect(await callsigns()).toEqual(['AUA201', 'AUA202', 'AUA204']);
  live.sky.routes = '<html>Maintenance</html>';
  await expect(live.check(8 * 24 * 60)).rejects.toThrow('not a route table');
  expect(await callsigns()).toHaveLength(3);
});

test('an inbound livery gives one sighting, marked as an estimate, and one alert', async () => {
  await using live = await start();
  for (const km of [1000, 590, 170]) {
    live.sky.aircraft = [retroJet(km)];
    await live.check();
  }
  expect(await live.alerts()).toMatchObject([{ change: 'new', registration: 'OE-LBO', airport: 'FRA' }]);
  expect(await live.sightings()).toMatchObject([
    {
      reasons: ['livery'],
      inferred: true,
      farAirport: 'MAD',
      airlineIcao: 'AUA',
      expectedAt: '2027-02-06T12:52:00.000Z',
      position: { altitudeFeet: 36000 },
    },
  ]);
});

test.each([
  ['turns back', retroJet(1250, { track: 230 })],
  [
    'stands at another airport under no callsign',
    retroJet(800, { alt_baro: 'ground', gs: 0, flight: undefined }),
  ],
])('whoever was told of an arrival hears that it is off when the aircraft %s', async (_, elsewhere) => {
  await using live = await start();
  for (const aircraft of [[retroJet(1000)], [elsewhere], [elsewhere]]) {
    live.sky.aircraft = aircraft;
    await live.check();
  }
  expect((await live.member.api('GET /notifications')).items.map(({ body }) => body)).toEqual([
    'Kommt doch nicht nach FRA',
    'Landet ca. 13:52 in FRA',
  ]);
  expect(await live.sightings()).toMatchObject([{ status: 'diverted' }]);
});

test('an arrival that was withdrawn is on again when the aircraft comes after all', async () => {
  await using live = await start();
  for (const aircraft of [retroJet(1000), retroJet(1250, { track: 230 }), retroJet(900)]) {
    live.sky.aircraft = [aircraft];
    await live.check();
  }
  expect((await live.alerts()).map(({ change }) => change)).toEqual(['new', 'diverted', 'new']);
  expect(await live.sightings()).toMatchObject([{ status: 'airborne' }]);
});

test('an aircraft that is out of reach, or has landed and left again, withdraws nothing', async () => {
  await using live = await start();
  for (const aircraft of [[retroJet(400)], [], [], [retroJet(700, { flight: 'AUA202', track: 230 })]]) {
    live.sky.aircraft = aircraft;
    await live.check();
  }
  expect(await live.alerts()).toMatchObject([{ change: 'new' }]);
});

test('an overflight, an outbound leg, a stale route and a private aircraft give nothing', async () => {
  await using live = await start();
  const outbound = { flight: 'AUA202', track: 230 };
  for (const aircraft of [
    retroJet(300, { flight: 'AUA203' }),
    retroJet(30, { alt_baro: 37000 }),
    retroJet(300, outbound),
    retroJet(300, { flight: 'AUA204' }),
    retroJet(300, { dbFlags: 8 }),
    retroJet(300, { dbFlags: 4 }),
    retroJet(300, { alt_baro: 'ground' }),
  ]) {
    live.sky.aircraft = [aircraft];
    await live.check();
    expect(await live.sightings()).toEqual([]);
  }
  expect(await live.alerts()).toEqual([]);
});

test('watched registrations, families and airlines are looked up', async () => {
  await using live = await start((url) => ({ ADSB_LOL_URL: url, ADSB_LOL_KEY: 'key' }));
  for (const [kind, value] of [
    ['registration', 'dkaaa'],
    ['type', 'Boeing 757'],
    ['airline', 'Condor'],
  ]) {
    await live.member.api('PUT /alerts/rules/:id', { params: { id: randomUUID() }, body: { kind, value } });
  }
  for (let round = 0; round < 6; round++) await live.check(5);
  const asked = live
    .lookups()
    .map(({ url }) => url)
    .join(' ');
  for (const part of ['D-KAAA', 'B752', '/v2/point/']) expect(asked).toContain(part);
  expect(live.lookups().map(({ headers }) => headers.get('x-api-key'))).not.toContain(null);
});

test('an expired key falls back to the keyless quota, and the admin is told once', async () => {
  await using live = await start((url) => ({
    ADSB_LOL_URL: url,
    ADSB_LOL_KEY: 'old',
    CONTACT: 'club@example.org',
  }));
  live.sky.refusal = () => new Response('Invalid key', { status: 401 });
  await live.check();
  live.sky.refusal = undefined;
  live.sky.aircraft = [retroJet(1000)];
  await live.check(5);
  const [refused, ...later] = live.lookups().map(({ headers }) => headers.get('x-api-key'));
  expect([refused, new Set(later)]).toEqual(['old', new Set([null])]);
  expect(live.lookups()[0].headers.get('user-agent')).toContain('club@example.org');
  expect(await live.sightings()).toHaveLength(1);
  const notices = (await live.member.api('GET /notifications')).items;
  expect(notices.filter(({ title }) => title.includes('Schlüssel'))).toHaveLength(1);
  const health = (await live.member.api('GET /admin/flight-sources')).find(({ name }) => name === 'adsb.lol');
  expect(health.problems).toContainEqual(expect.stringContaining('ADSB_LOL_KEY'));
});

test('a refusal ends the sweep, and Retry-After is kept', async () => {
  await using live = await start();
  live.sky.refusal = () => new Response('Over quota', { status: 429, headers: { 'retry-after': '7200' } });
  await live.check();
  await live.check(115);
  expect(live.lookups()).toHaveLength(1);
  expect(await live.member.api('GET /admin/flight-sources')).toContainEqual(
    expect.objectContaining({
      name: 'adsb.lol',
      problems: [expect.stringContaining('answered 429. Over quota')],
    }),
  );
  await live.check(5);
  expect(live.lookups()).toHaveLength(2);
});

test('an own receiver needs only the transponder address', async () => {
  await using live = await start((url) => ({ ADSB_RECEIVER_URL: `${url}/aircraft.json` }));
  await live.server.db.updateTable('aircraft').set({ icao24: '440000' }).where('key', '=', 'OELBO').execute();
  live.sky.aircraft = [retroJet(250, { r: undefined, t: undefined })];
  await live.check(5);
  expect(await live.sightings()).toMatchObject([
    { registration: 'OE-LBO', typeIcao: 'A320', source: 'receiver' },
  ]);
});
