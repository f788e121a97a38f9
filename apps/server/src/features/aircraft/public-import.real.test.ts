import { readFileSync } from 'node:fs';
import { resolveType } from '@spotter/domain/aircraft/aircraft-types';
import { parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { importPublicTable, publicTableOf } from './public-import.ts';

const server = await startTestServer();
afterAll(server.stop);
const { db } = server.context;
const shared = (path) => readFileSync(`../shared/data/${path}`);

test('the public tables load, twice, and keep the shipped names', async () => {
  const files = [
    'airports-dach',
    'runways-dach',
    'airlines',
    'aircraft-types',
    'aircraft-operators-cc0',
    'routes-dach',
  ];
  for (const name of [...files, ...files]) {
    const bytes = shared(`reference/${name}.csv`);
    await importPublicTable(db, await publicTableOf(bytes), bytes);
  }
  expect(await publicTableOf(shared('reference/registration-prefixes.csv'))).toBeUndefined();

  const rows = (table, column, value) => db.selectFrom(table).selectAll().where(column, '=', value).execute();
  expect(await rows('airports', 'code', 'MUC')).toMatchObject([{ city: 'München', focus: true }]);
  expect(await rows('runways', 'airport', 'FRA')).toHaveLength(4);
  expect(await rows('runways', 'airport', 'SXF')).toEqual([]);
  expect(await rows('routes', 'callsign', 'AAL200')).toMatchObject([{ airports: ['KDFW', 'LSZH'] }]);
  expect(await rows('aircraft', 'key', 'SUTCB')).toMatchObject([
    { type: 'A320', airline: 'LMU', icao24: '010121' },
  ]);
  const lena = await server.member();
  expect(await lena.api('GET /airlines', { query: { q: 'almasria' } })).toMatchObject([{ icao: 'LMU' }]);
});

test('every type at Zurich resolves, and 99% of its registrations are spelled right from their key', () => {
  const flights = JSON.parse(shared('zurich-2025.json')).boards.flatMap((board) => board.flights);
  expect(flights.filter(({ type }) => type && !resolveType(type))).toEqual([]);
  const registrations = [...new Set(flights.flatMap(({ registration }) => registration ?? []))];
  const right = registrations.filter((proper) => parseRegistration(registrationKey(proper)) === proper);
  expect(right.length / registrations.length).toBeGreaterThan(0.99);
});
