import { readFileSync } from 'node:fs';
import pg from 'pg';
import { afterAll, afterEach, beforeEach, expect, inject, test } from 'vitest';
import { copyDatabase } from '../../testing/database-copy.ts';
import { loadShippedData } from './shipped-data.ts';
import { shippedLists } from './shipped-lists.ts';

const database = await copyDatabase(inject('templateUrl'));
const client = new pg.Client(database.url);
await client.connect();
beforeEach(() => client.query('begin'));
afterEach(() => client.query('rollback'));
afterAll(() => client.end().then(database.drop));

const rowsOf = async (statement) => (await client.query(statement)).rows;
const liveriesOf = (registration) =>
  rowsOf(`select name, kind, type from liveries where registration = '${registration}'`);

async function release(change) {
  const lists = await shippedLists();
  change(Object.fromEntries(lists.map(({ name, rows }) => [name, rows])));
  await loadShippedData(client, lists);
}

test('a migrated database holds every shipped livery, of an airline and a type that it knows', async () => {
  const shipped = readFileSync('supabase/liveries.csv', 'utf8').trim().split('\n').length - 1;
  const known = await rowsOf(`select from liveries join airlines a on a.icao = airline
    join aircraft_types t on t.icao = type where listed_on is not null`);
  expect(known).toHaveLength(shipped);
});

test("a release's corrections and additions arrive", async () => {
  await release(({ airports, runways, liveries }) => {
    airports.FRA.name = 'Rhein-Main';
    runways.STR = [{ ...runways.STR[0], low_ident: '08', high_ident: '26' }];
    liveries['SX-DVQ'].name = 'Star Alliance 2027';
    liveries['D-AZZZ'] = { ...liveries['EI-DVM'], registration: 'D-AZZZ' };
  });
  expect(await rowsOf("select name from airports where icao = 'EDDF'")).toEqual([{ name: 'Rhein-Main' }]);
  expect(await rowsOf("select low_ident from runways where airport = 'STR'")).toEqual([{ low_ident: '08' }]);
  expect(await liveriesOf('SX-DVQ')).toMatchObject([{ name: 'Star Alliance 2027' }]);
  expect(await liveriesOf('D-AZZZ')).toMatchObject([{ name: '1960s retro' }]);
});

test("a release undoes none of a moderator's changes", async () => {
  await client.query(`
    delete from liveries where registration = 'SX-DVR';
    update liveries set kind = 'art' where registration = 'SX-DVQ';
    update liveries set name = 'Shamrock' where registration = 'EI-DVM';
    insert into liveries (registration, name, ends_on) values ('D-AZZZ', 'Gone already', '2026-12-01')`);
  await release(({ liveries }) => {
    for (const registration of ['SX-DVR', 'SX-DVQ', 'EI-DVM'])
      Object.assign(liveries[registration], { kind: 'promotion', type: 'A321', name: 'New words' });
    liveries['D-AZZZ'] = { ...liveries['EI-DVM'], registration: 'D-AZZZ' };
  });
  expect(await liveriesOf('SX-DVR')).toEqual([]);
  expect(await liveriesOf('SX-DVQ')).toEqual([{ name: 'New words', kind: 'art', type: 'A321' }]);
  expect(await liveriesOf('EI-DVM')).toEqual([{ name: 'Shamrock', kind: 'retro', type: 'A320' }]);
  expect(await liveriesOf('D-AZZZ')).toMatchObject([{ name: 'Gone already' }]);
});

test("an operator's import outlasts a release that does not change those rows", async () => {
  await client.query(`
    update runways set low_ident = '08' where airport = 'STR';
    update airports set lat = 50.5 where icao = 'EDDF'`);
  await release(() => {});
  expect(await rowsOf("select low_ident from runways where airport = 'STR'")).toEqual([{ low_ident: '08' }]);
  expect(await rowsOf("select lat from airports where icao = 'EDDF'")).toEqual([{ lat: 50.5 }]);
});
