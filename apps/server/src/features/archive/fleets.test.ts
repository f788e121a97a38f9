import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../testing/logbook.ts';
import { startTestServer } from '../../testing/server.ts';
import { importAirframes } from '../aircraft/jobs.ts';

const server = await startTestServer();
afterAll(server.stop);

const TABLE = `ICAO,Registration,ModelICAO,IsPrivateOperator,AirlineCode,SerialNumber,YearBuilt
3C0001,D-AZZA,A359,0,ZZZ,74,2016
3C0002,D-AZZB,A35K,0,ZZZ,80,2022
3C0003,D-AZZC,A359,0,ZZZ,81,2017
3C0004,D-AZZD,A359,0,ZZZ,,2024
3C0005,D-AZZE,B789,0,ZZZ,90,2020`;
const FLEET = { airline: 'ZZZ', family: 'Airbus A350' };

test('a fleet counts its present airframes, and names the missing ones', async () => {
  const [lena, stranger] = await Promise.all([server.member(), server.member()]);
  expect(await lena.api('GET /collection/fleets')).toEqual({ fleets: [], hasTable: false });
  await importAirframes(server.db, [TABLE]);
  await importFile(
    lena,
    `Reg;Datum;c/n;Typ;Airline
    D-AZZA;1.5.2020;074;;\nD-AZZB;1.5.2023;;;\nD-AZZC;1.5.2020;999;;\nD-AZZD;1.5.2020;;;\nD-AZZF;1.5.2026;;A359;ZZZ`,
  );
  expect(await lena.api('GET /collection/fleets')).toEqual({
    fleets: [{ ...FLEET, seen: 2, total: 4, unlisted: 1 }],
    hasTable: true,
  });
  const listed = async (member, seen) =>
    (await member.api('GET /collection/fleet-aircraft', { query: { ...FLEET, seen } })).items.map(
      ({ registration }) => registration,
    );
  expect([await listed(lena, true), await listed(lena, false)]).toEqual([
    ['D-AZZA', 'D-AZZB'],
    ['D-AZZC', 'D-AZZD'],
  ]);
  expect(await listed(stranger, true)).toEqual([]);
});

test('a registration that was logged on several airframes counts once, as the latest that can be its bearer', async () => {
  const jonas = await server.member();
  await importAirframes(server.db, [TABLE]);
  await server.db
    .updateTable('aircraft')
    .set({ msn: null, built: null })
    .where('key', '=', 'DAZZB')
    .execute();
  await importFile(
    jonas,
    `Reg;Datum;c/n;Typ;Airline
    D-AZZA;1.5.2020;74;;\nD-AZZA;1.5.2021;999;;\nD-AZZB;1.5.2023;1;;\nD-AZZB;1.5.2024;2;;
    D-AZZF;1.5.2025;3;A359;ZZZ\nD-AZZF;1.5.2026;4;A359;ZZZ`,
  );
  expect((await jonas.api('GET /collection/fleets')).fleets).toEqual([
    { ...FLEET, seen: 2, total: 4, unlisted: 1 },
  ]);
});
