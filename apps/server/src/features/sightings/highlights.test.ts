import { randomUUID } from 'node:crypto';
import { daysAfter } from '@spotter/domain/time/days-after';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { save, startWatching, visit } from '../../testing/watching.ts';
import { storeLegs } from '../legs/index.ts';

const { server, pushes, scan, scanAt, reset } = await startWatching();
afterAll(server.stop);
let lena;
beforeEach(async () => {
  await reset();
  lena = await server.member();
});

const today = async (member = lena) => (await member.api('GET /today')).highlights;
const listed = async (member) => (await today(member)).map(({ registration }) => registration);
const JUMBO = { registration: 'D-ABYA', type: 'B748', flightNo: 'LH401' };

describe('Today agrees with the alerts', () => {
  test('a livery is listed once it is verified, and no longer once it is struck', async () => {
    await scan([visit('06T14:00')]);
    await server.takeBroadcasts();
    const livery = { id: randomUUID(), registration: 'D-ABCD', name: 'Retro' };
    await server.db.insertInto('liveries').values(livery).execute();
    expect(await listed()).toEqual(['D-ABCD']);
    expect(await server.takeBroadcasts()).toMatchObject([{ topic: 'community' }]);
    await server.db.deleteFrom('liveries').where('id', '=', livery.id).execute();
    expect(await listed()).toEqual([]);
  });

  test('a rare type is listed by the scan that first sees it', async () => {
    await scanAt('06T11:00', [visit('06T12:00')]);
    await scanAt('06T12:00', [visit('06T14:40', JUMBO)]);
    expect(await listed()).toEqual(['D-ABYA']);
  });

  test.each([
    ['livery', { registration: 'OE-LBO', flightNo: 'LH401' }],
    ['rare type', JUMBO],
  ])('a %s that is swapped away stays, marked', async (_, special) => {
    await scanAt('06T09:00', [visit('06T19:00', special)]);
    await scanAt('06T10:00', [visit('06T19:00', { flightNo: 'LH401' })]);
    await scanAt('06T17:00');
    expect(await today()).toMatchObject([
      { livery: null, traits: [], previousRegistration: special.registration },
    ]);
  });

  test("a member's own alerted flight is there for them alone, also after midnight", async () => {
    await save(lena, { leadHours: 12 });
    await scanAt('06T15:00', [visit('07T02:00')]);
    expect(await today()).toMatchObject([{ registration: 'D-ABCD', alerted: true }]);
    expect(await listed(await server.member())).toEqual([]);
  });
});

describe("the airport's own history", () => {
  const landing = (daysAgo, more) => ({
    typeIcao: 'A320',
    callsign: 'DLH1',
    to: 'FRA',
    landing: daysAfter('2027-02-06T10:00:00Z', -daysAgo).toISOString(),
    ...more,
  });
  /** Five airliners a day, for 100 days. */
  const traffic = Array.from({ length: 500 }, (_, index) =>
    landing(1 + (index % 100), { registration: `N${1 + index}` }),
  );

  test("a 747 is rare unless its airline's comes on most days", async () => {
    await storeLegs(
      server.db,
      [1, 3, 6].map((day) => landing(day, { registration: `N${day}`, typeIcao: 'B748', callsign: 'DLH401' })),
    );
    await scan([
      visit('06T14:00', JUMBO),
      visit('06T14:10', { registration: 'HL7644', type: 'B748', airlineIcao: 'KAL' }),
      visit('06T14:20', { registration: 'D-ABYC', type: 'B748', airport: 'MUC' }),
    ]);
    expect(await listed()).toEqual(['HL7644', 'D-ABYC']);
  });

  test('a regular moved there on three of the six days before, by the airport’s clock', async () => {
    const late = { landing: '2027-01-30T23:30:00Z' };
    await storeLegs(server.db, [
      ...[landing(1), landing(2), landing(0, late)].map((leg) => ({ ...leg, registration: 'D-AAAA' })),
      ...[landing(0), landing(1), landing(1.1), landing(2), landing(7), landing(3, { to: 'MUC' })].map(
        (leg) => ({ ...leg, registration: 'D-AAAB' }),
      ),
    ]);
    await scan(['D-AAAA', 'D-AAAB'].map((registration, index) => visit(`06T14:0${index}`, { registration })));
    expect((await lena.api('GET /sightings', { query: {} })).items.map(({ regular }) => regular)).toEqual([
      true,
      false,
    ]);
  });

  test('a first visit, a long absence and a new aircraft are named in the push', async () => {
    await Promise.all([pushes.addPhone(lena), save(lena, { kind: 'airline', value: 'DLH' })]);
    await lena.api('PUT /logbook/entries', {
      body: { entries: [{ id: randomUUID(), registration: 'D-AIZA', day: '2020-01-01' }] },
    });
    await storeLegs(server.db, [...traffic, landing(430, { registration: 'D-AIZA' })]);
    await scan([visit('06T14:00'), visit('06T14:10', { registration: 'D-AIZA' })]);
    expect(pushes.take()[0].body.split('\n')).toEqual([
      'D-ABCD · Landet 15:00 in FRA · Erstbesuch · neu für dich',
      'D-AIZA · Landet 15:10 in FRA · zuletzt vor 14 Monaten hier',
    ]);
  });

  test('nothing is a first visit where we have not looked for long, or only for a few aircraft', async () => {
    await storeLegs(server.db, [
      ...traffic.filter((_, index) => index % 100 < 60),
      landing(400, { registration: 'D-AIZA', to: 'MUC' }),
    ]);
    await scan([
      visit('06T14:00'),
      visit('06T16:00', { airport: 'MUC' }),
      visit('06T18:00', { registration: 'OE-LBO', airport: 'MUC' }),
    ]);
    expect(await today()).toMatchObject([{ registration: 'OE-LBO', traits: ['firstVisit'] }]);
  });
});

test.each([
  ['fails', new Error('No route to the vendor')],
  ['is empty', []],
])('when a board %s for hours, admins are told once and members see it', async (_, board) => {
  const admin = await server.member({ role: 'admin' });
  const state = async () => {
    const { sources, updatedAt } = await lena.api('GET /today');
    const { items } = await admin.api('GET /notifications', { query: {} });
    return [
      sources[0].silentSince,
      updatedAt,
      items.length,
      (await server.signedOut.api('GET /health')).flights,
    ];
  };
  const [eight, two] = ['2027-02-06T08:00:00.000Z', '2027-02-06T14:00:00.000Z'];
  await scanAt('06T08:00', [visit('06T18:00')]);
  await scanAt('06T09:00', board);
  expect(await state()).toEqual([null, eight, 0, 'ok']);
  await scanAt('06T12:00');
  await scanAt('06T13:00');
  expect(await state()).toEqual([eight, eight, 1, 'silent']);
  await scanAt('06T14:00', [visit('06T18:00')]);
  expect(await state()).toEqual([null, two, 0, 'ok']);
  server.clock.advance({ hours: 4 });
  expect((await lena.api('GET /flight-sources'))[0].silentSince).toBe(two);
});
