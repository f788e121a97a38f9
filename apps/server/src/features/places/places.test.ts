import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { startTestServer } from '../../testing/server.ts';

const vendors = await Promise.all(Array.from({ length: 4 }, startLoopbackVendor));
const [overpass, tankerkoenig, eControl, google] = vendors;
// A Saturday, 12:00 in Frankfurt.
const server = await startTestServer({
  now: '2027-02-06T11:00:00Z',
  settings: {
    OFFLINE: '0',
    OVERPASS_URL: overpass.url,
    TANKERKOENIG_URL: tankerkoenig.url,
    TANKERKOENIG_KEY: 'fuel-key',
    E_CONTROL_URL: eControl.url,
    GOOGLE_PLACES_URL: google.url,
    GOOGLE_PLACES_KEY: 'places-key',
  },
});
const [lena, jonas] = await Promise.all([server.member(), server.member()]);
afterAll(() => vendors.forEach((vendor) => vendor.stop()));
afterAll(server.stop);

const read = (airport) => lena.api('GET /places', { query: { airport } });
async function refreshed(airport) {
  await read(airport);
  await server.runJobs();
  return read(airport);
}
const named = ({ items }, name) => items.find((place) => place.name === name);

const node = (id, tags) => ({ type: 'node', id, lat: 50.05 + id / 100, lon: 8.6, tags });
const ELEMENTS = [
  node(1, { shop: 'bakery', name: 'Bäckerei', opening_hours: 'Mo-Sa 06:00-13:00' }),
  node(2, { amenity: 'fuel', brand: 'Marke', opening_hours: '24/7' }),
  node(3, { amenity: 'fast_food', name: 'Imbiss', opening_hours: 'wenn die Sonne scheint' }),
  node(4, { amenity: 'parking', name: 'Werk', access: 'private' }),
  { type: 'way', id: 1, center: { lat: 50, lon: 8.5 }, tags: { amenity: 'parking', name: 'P1', fee: 'no' } },
];
const STATION = {
  id: 'a',
  name: 'MARKE GMBH',
  brand: '',
  lat: 50.0703,
  lng: 8.6,
  isOpen: true,
  diesel: 1.669,
  e5: false,
  e10: null,
};

test('the first look starts an import, and a station known twice shows once', async () => {
  overpass.answer(200, { elements: ELEMENTS });
  tankerkoenig.answer(200, { ok: true, stations: [STATION] });
  expect(await read('FRA')).toMatchObject({ items: [], loading: true });
  const places = await refreshed('FRA');

  expect(places).toMatchObject({ loading: false, failing: [] });
  expect(places.items.map(({ name }) => name).sort()).toEqual(['Bäckerei', 'Imbiss', 'Marke', 'P1']);
  expect(named(places, 'Bäckerei').opening).toEqual({ open: true, until: '2027-02-06T12:00:00.000Z' });
  expect(named(places, 'Imbiss')).toMatchObject({ hours: 'wenn die Sonne scheint', opening: null });
  expect(named(places, 'Marke').fuel).toMatchObject({
    source: 'tankerkoenig',
    prices: [{ fuel: 'diesel', amount: 1.669 }],
  });
  expect(named(places, 'P1')).toMatchObject({ lat: 50, fee: false });
  expect(new URLSearchParams(String(overpass.last().bytes)).get('data')).toContain(
    'nwr[shop=bakery](around:6000,50.0267,8.5584);',
  );
  expect(tankerkoenig.last().path).toBe(
    '/json/list.php?lat=50.0267&lng=8.5584&rad=6&type=all&sort=dist&apikey=fuel-key',
  );
  expect(eControl.last()).toBeUndefined();
  expect(await server.takeBroadcasts()).toContainEqual(
    expect.objectContaining({ event: 'places.refreshed' }),
  );
});

test('fuel prices are asked for again after ten minutes, and no sooner', async () => {
  tankerkoenig.answer(200, { ok: true, stations: [{ ...STATION, diesel: 1.599 }] });
  server.clock.advance({ minutes: 9 });
  expect(named(await refreshed('FRA'), 'Marke').fuel.prices[0].amount).toBe(1.669);
  server.clock.advance({ minutes: 1 });
  expect(named(await refreshed('FRA'), 'Marke').fuel.prices[0].amount).toBe(1.599);
});

test.each([
  ['are throttled', [429], [503]],
  [
    'refuse with a 200',
    [200, { remark: 'runtime error: Query timed out', elements: [] }],
    [200, { ok: false, message: 'apikey' }],
  ],
  ['talk nonsense', [200, '<html>'], [200, { ok: true, stations: [{}] }]],
])(
  'when the sources %s, the stored places stay, with their age and right hours',
  async (_, osmAnswer, fuelAnswer) => {
    overpass.answer(...osmAnswer);
    tankerkoenig.answer(...fuelAnswer);
    server.clock.advance({ hours: 14 * 24 });
    await server.runScheduled('places.extend-schedules');
    const places = await refreshed('FRA');
    expect(places.failing).toEqual(['osm', 'tankerkoenig']);
    expect(named(places, 'Bäckerei')).toMatchObject({
      updatedAt: '2027-02-06T11:00:00.000Z',
      opening: { open: true },
    });
    expect(named(places, 'Marke').fuel.updatedAt).toBe('2027-02-06T11:10:00.000Z');
  },
);

test("members' prices are theirs to change, respect blocks, and outlast a new import", async () => {
  const placeId = named(await read('FRA'), 'Bäckerei').id;
  const params = { id: randomUUID() };
  const note = (member, cents) =>
    member.api('PUT /place-prices/:id', {
      params,
      body: { placeId, label: 'Kaffee', cents, currency: 'EUR' },
    });
  const seenBy = async (member) =>
    (await member.api('GET /places/:id/prices', { params: { id: placeId } })).items;
  await note(lena, 250);
  await note(lena, 280);
  await expect(note(jonas, 1)).rejects.toMatchObject({ code: 'forbidden' });
  await jonas.api('DELETE /place-prices/:id', { params });

  overpass.answer(200, { elements: ELEMENTS.slice(0, 2) });
  server.clock.advance({ hours: 1 });
  expect((await refreshed('FRA')).items).toHaveLength(2);
  expect(await seenBy(jonas)).toMatchObject([{ label: 'Kaffee', cents: 280 }]);
  await lena.api('PUT /blocks/:id', { params: { id: jonas.id } });
  expect(await seenBy(jonas)).toEqual([]);
  await expect(seenBy(server.signedOut)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('Austria has its own price service, and airports outside the region have no source', async () => {
  overpass.answer(200, { elements: [] });
  const location = { latitude: 48.12, longitude: 16.56 };
  eControl.answer(200, [
    { id: 1, name: 'Günstig', open: true, location, prices: [{ amount: 1.549 }] },
    { id: 2, name: 'Teuer', open: true, location, prices: [] },
  ]);
  const places = await refreshed('VIE');
  expect(named(places, 'Günstig').fuel.prices.map(({ fuel }) => fuel)).toEqual(['diesel', 'e10']);
  expect(named(places, 'Teuer')).toMatchObject({ fuel: null, opening: { open: true } });
  expect(eControl.last().path).toBe(
    '/sprit/1.0/search/gas-stations/by-address?latitude=48.1103&longitude=16.5697&fuelType=SUP&includeClosed=false',
  );
  expect(await refreshed('JFK')).toMatchObject({ items: [], loading: false });
});

test("Google's places are passed on and never stored", async () => {
  const fuelPrices = [
    {
      type: 'DIESEL',
      updateTime: '2027-02-06T10:00:00Z',
      price: { currencyCode: 'CHF', units: '1', nanos: 890000000 },
    },
    // Google leaves out whatever it does not know.
    { type: 'SP95' },
  ];
  google.answer(200, {
    places: [{ id: 'g', location: { latitude: 47.4, longitude: 8.5 }, fuelOptions: { fuelPrices } }],
  });
  const search = () => lena.api('GET /places/google', { query: { airport: 'ZRH', category: 'fuel' } });
  expect((await search()).items).toMatchObject([
    { source: 'google', opening: null, fuel: { prices: [{ amount: 1.89 }] } },
  ]);
  expect(google.last()).toMatchObject({
    path: '/v1/places:searchNearby',
    headers: {
      'x-goog-api-key': 'places-key',
      'x-goog-fieldmask': expect.stringContaining('places.fuelOptions'),
    },
    json: { includedTypes: ['gas_station'] },
  });
  expect(await server.db.selectFrom('places').select('id').where('airport', '=', 'ZRH').execute()).toEqual(
    [],
  );
  google.answer(403, {});
  await expect(search()).rejects.toMatchObject({ code: 'unavailable' });
});

test('what is free only for some, or only at times, says so', async () => {
  const lot = (id, name, tags) => node(id, { amenity: 'parking', name, ...tags });
  overpass.answer(200, {
    elements: [
      lot(1, 'Markt', { fee: 'no', access: 'customers' }),
      lot(2, 'Bahnhof', { fee: 'no', 'fee:conditional': 'yes @ (stay > 2 hours)' }),
      lot(3, 'Rathaus', { fee: 'Mo-Fr 08:00-18:00', charge: '1 EUR', 'charge:conditional': '2 EUR @ Sa' }),
      node(4, { amenity: 'toilets', name: 'Café', fee: 'no', 'toilets:access': 'customers' }),
    ],
  });
  const places = await refreshed('ZRH');
  expect(['Markt', 'Bahnhof', 'Rathaus', 'Café'].map((name) => named(places, name))).toMatchObject([
    { customersOnly: true, feeRules: null },
    { customersOnly: false, fee: false, feeRules: 'yes @ (stay > 2 hours)' },
    { fee: null, charge: '1 EUR', feeRules: 'yes @ (Mo-Fr 08:00-18:00); 2 EUR @ Sa' },
    { customersOnly: true },
  ]);
});
