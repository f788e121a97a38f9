import { aircraftTypes } from '@spotter/domain/aircraft/aircraft-types';
import { airlines } from '@spotter/domain/aircraft/airlines';
import { airports, findAirports } from '@spotter/domain/aircraft/airports';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);
const lena = await server.member();
const find = (key, q) => lena.api(key, { query: { q } });

test.each([
  ['GET /airports', 'Zürich', { code: 'ZRH' }],
  ['GET /airports', 'zuerich', { code: 'ZRH' }],
  ['GET /airports', 'munich', { code: 'MUC' }],
  ['GET /airports', 'eddf', { code: 'FRA' }],
  ['GET /airports', 'frankf', { code: 'FRA' }],
  ['GET /airports', 'berlin teg', { code: 'TXL', closed: true }],
  ['GET /airlines', 'lh', { icao: 'DLH' }],
  ['GET /airlines', 'luft', { icao: 'DLH' }],
  ['GET /airlines', 'lufthansa car', { icao: 'GEC' }],
  ['GET /airlines', 'sun expr', { icao: 'SXS' }],
  ['GET /aircraft-types', 'a380', { icao: 'A388' }],
  ['GET /aircraft-types', '74H', { icao: 'B748' }],
  ['GET /aircraft-types', 'b747', { family: 'Boeing 747' }],
  [
    'GET /aircraft',
    'dabyn',
    { registration: 'D-ABYN', type: 'B748', airline: 'DLH', livery: expect.any(String) },
  ],
  ['GET /aircraft', 'abyn', { registration: 'D-ABYN' }],
])('%s finds "%s" first', async (key, q, best) => expect((await find(key, q))[0]).toMatchObject(best));

test('wildcards are plain text', async () => {
  for (const key of ['GET /airports', 'GET /airlines', 'GET /aircraft-types', 'GET /aircraft']) {
    expect(await find(key, '%_')).toEqual([]);
  }
});

test('an unknown aircraft still gets its proper spelling', async () =>
  expect(await lena.api('GET /aircraft/:registration', { params: { registration: 'hb zzz' } })).toEqual({
    registration: 'HB-ZZZ',
    type: null,
    airline: null,
    livery: null,
  }));

test('the nearest airport is open and near', async () => {
  const near = async (lat, lng) =>
    (await lena.api('GET /airports/nearest', { query: { lat, lng } })).airport?.code;
  expect(await near(50.0, 8.6)).toBe('FRA');
  expect(await near(52.38, 13.52)).toBe('BER');
  expect(await near(45, -30)).toBeUndefined();
});

test('the database holds what the domain ships, and members cannot change it', async () => {
  const stored = (table, column) =>
    lena.direct((db) =>
      db
        .selectFrom(table)
        .select([`${column} as code`, 'name'])
        .execute(),
    );
  const lines = (rows, column = 'code') => rows.map((row) => `${row[column]} ${row.name}`).sort();
  expect(lines(await stored('airports', 'code'))).toEqual(lines(airports, 'code'));
  expect(lines(await stored('airlines', 'icao'))).toEqual(lines(airlines, 'icao'));
  expect(lines(await stored('aircraftTypes', 'icao'))).toEqual(lines(aircraftTypes, 'icao'));
  await expect(lena.direct((db) => db.deleteFrom('airports').execute())).rejects.toThrow('permission denied');
  await expect(server.signedOut.api('GET /airports')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a field with only an ICAO code can be found, watched and given a spot', async () => {
  const [wunstorf] = await lena.api('GET /airports', { query: { q: 'wunstorf', watched: true } });
  expect(wunstorf).toMatchObject({ code: 'ETNW', iata: null, watched: true, scanned: false });
  const params = { id: crypto.randomUUID() };
  const airports = ['ETNW', 'XFW', 'OBF', 'SMV', 'RMS', 'LOXZ'];
  await lena.api('PUT /alerts/rules/:id', { params, body: { kind: 'type', value: 'A400', airports } });
  await lena.api('PATCH /me', { body: { homeAirport: 'ETNW' } });
  const spot = { name: 'Am Zaun', position: { lat: wunstorf.lat + 0.005, lng: wunstorf.lng, accuracy: 5 } };
  await lena.api('PUT /spots/:id', { params, body: spot });
  expect(await lena.api('GET /spots/:id', { params })).toMatchObject({ airport: 'ETNW' });
  expect(findAirports('Mollis').map(({ code }) => code)).toEqual(['LSZM']);
});
