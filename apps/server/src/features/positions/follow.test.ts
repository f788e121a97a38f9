import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { fakeReceiver, flying } from '../../testing/sky.ts';
import { historyOf, save } from '../../testing/watching.ts';
import { importAirframes } from '../aircraft/jobs.ts';
import { selectLegs, storeLegs } from '../legs/index.ts';

const { aircraft, service } = fakeReceiver();
const server = await startTestServer({ services: [service] });
afterAll(server.stop);
const { db, clock } = server;

beforeEach(async () => {
  aircraft.length = 0;
  clock.set('2027-02-06T11:00:00Z');
  await sql`truncate sightings, legs, routes, alert_rules, flight_source_health, private.tracks, private.hidden_aircraft cascade`.execute(
    db,
  );
});

const GOVERNMENT = { hex: '3ea12c', flight: 'GAF901', r: '10+01', t: 'A359', dbFlags: 1 };
const AIRLINER = { hex: '3c0001', flight: 'DLH4AB', r: 'D-AIZZ', t: 'A320' };

async function pass(minutes: number, step = 2) {
  for (let passed = 0; passed < minutes; passed += step) {
    clock.advance({ minutes: step });
    await server.runScheduled('alerts.check');
  }
}
async function watcher(rule: object) {
  const member = await server.member();
  await save(member, { value: '10+01', ...rule });
  return member;
}
const changesFor = async (member) =>
  (await historyOf(member)).map(({ change, airport }) => `${change} ${airport}`).reverse();
const legs = () => selectLegs(db).orderBy('firstAt').execute();

test('a descent with no route is told by the job of each minute, and its landing is kept with its runway', async () => {
  const member = await watcher({ airports: ['ETNN'] });
  aircraft.push(flying(GOVERNMENT, 'MAD', 'ETNN', '11:20', 70));
  for (let minute = 0; minute < 15; minute++) {
    clock.advance({ minutes: 1 });
    await server.runScheduled('alerts.follow');
  }
  expect(await historyOf(member)).toMatchObject([{ change: 'new', airport: 'ETNN', certainty: 'likely' }]);
  await pass(8, 1);
  expect(await db.selectFrom('sightings').selectAll().where('airport', '=', 'ETNN').execute()).toMatchObject([
    { status: 'landed', certainty: 'confirmed' },
  ]);
  expect(
    await member.api('GET /aircraft/:registration/history', { params: { registration: '10+01' } }),
  ).toMatchObject({
    airports: [{ airport: 'ETNN', visits: 1 }],
    legs: [{ to: 'ETNN', landingRunway: '06', landing: expect.stringMatching(/T11:(19|20)/) }],
  });
});

test('a likely arrival is taken back when the aircraft comes down elsewhere', async () => {
  const member = await watcher({ airports: [] });
  aircraft.push(flying(GOVERNMENT, 'MAD', 'FRA', '11:12'));
  await pass(2);
  aircraft[0] = flying(GOVERNMENT, 'FRA', 'CGN', '11:30');
  clock.advance({ minutes: 16 });
  await pass(8);
  expect((await changesFor(member)).sort()).toEqual(['new CGN', 'new FRA', 'unlikely FRA']);
});

test('an ordinary aircraft with no route is no arrival, but its landing tells the runway in use', async () => {
  const member = await server.member();
  aircraft.push(flying(AIRLINER, 'MAD', 'FRA', '11:06', 70));
  await pass(8, 1);
  expect((await member.api('GET /sightings')).items).toEqual([]);
  const runwayAt = async (at: string, direction = 'arr') =>
    (
      await member.api('GET /airports/:airport/advice', {
        params: { airport: 'FRA' },
        query: { direction, at: `2027-02-06T${at}:00Z` },
      })
    ).runway;
  expect(await runwayAt('11:20')).toMatchObject({
    names: [expect.stringMatching(/^07/)],
    basis: 'observed',
    uncertain: false,
  });
  expect(await runwayAt('11:20', 'dep')).toMatchObject({ names: ['07C', '18'], basis: 'observed' });
  expect(await runwayAt('12:20')).toMatchObject({ basis: 'observed', uncertain: true });
  expect(await runwayAt('15:00')).toMatchObject({ basis: 'no_weather' });
});

test('a take-off is told to whoever asked for it, and a gap in reception is no landing', async () => {
  const member = await watcher({ takeOff: true, airports: ['VIE'] });
  const flight = flying(GOVERNMENT, 'BER', 'LIS', '14:10');
  aircraft.push(flight);
  await pass(30);
  expect((await historyOf(member)).map(({ change }) => change)).toEqual(['tookOff']);
  aircraft.length = 0;
  await pass(60, 30);
  aircraft.push(flight);
  await pass(2);
  expect(await legs()).toMatchObject([{ from: 'BER', to: null, landing: null }]);
});

test('one look at a flight on its route gives a leg with an estimated take-off', async () => {
  await db
    .insertInto('routes')
    .values({ callsign: 'DLH4AB', airports: ['EDDF', 'LEMD'] })
    .execute();
  aircraft.push(flying(AIRLINER, 'FRA', 'MAD', '12:00'));
  await pass(4);
  expect(await legs()).toMatchObject([
    { from: 'FRA', to: 'MAD', takeOff: expect.stringMatching(/T(09:5|10:0)/), landing: null },
  ]);
});

test('an aircraft that was once flagged for privacy leaves no leg, even where a plain receiver hears it', async () => {
  const flight = flying(AIRLINER, 'MAD', 'FRA', '11:10');
  aircraft.push((now) => ({ ...flight(now), dbFlags: 8 }));
  await pass(2);
  aircraft[0] = flight;
  await pass(12);
  expect(await legs()).toEqual([]);
  expect(await db.selectFrom('private.tracks').select('hex').execute()).toEqual([]);
});

test('a trip is found under the callsign that its number really flies', async () => {
  const traveller = await server.member();
  const past = {
    registration: 'D-AIZA',
    typeIcao: 'A320',
    from: 'MAD',
    to: 'FRA',
    landing: null,
    takeOffRunway: null,
    landingRunway: null,
  };
  await storeLegs(db, [
    { ...past, flightNo: 'LH1111', callsign: null, takeOff: '2027-01-30T10:00:00Z' },
    { ...past, flightNo: null, callsign: 'DLH4AB', takeOff: '2027-02-04T10:08:00Z' },
    { ...past, flightNo: null, callsign: 'DLH7XY', takeOff: '2027-02-05T16:00:00Z' },
  ]);
  await db
    .insertInto('routes')
    .values({ callsign: 'DLH4AB', airports: ['LEMD', 'EDDF'] })
    .execute();
  const body = { flightNo: 'LH1111', day: '2027-02-06', fromAirport: 'MAD', toAirport: 'FRA' };
  await traveller.api('PUT /trips/:id', { params: { id: randomUUID() }, body });
  aircraft.push(flying(AIRLINER, 'MAD', 'FRA', '12:00'));
  await pass(2);
  expect((await traveller.api('GET /notifications')).items).toMatchObject([{ body: 'Geplant ist D-AIZZ.' }]);
});

test('an aircraft that the airframe table gives to a private owner is not followed, tipped or suggested', async () => {
  const table = (isPrivate) =>
    `ICAO,Registration,ModelICAO,IsPrivateOperator\n3C0777,D-APRV,B737,${isPrivate}`;
  await importAirframes(db, [table(1)]);
  const member = await watcher({ value: 'D-APRV' });
  aircraft.push(
    flying({ hex: '3c0777', flight: 'DAPRV', r: 'D-APRV', t: 'B737' }, 'MAD', 'ETNN', '11:20', 70),
  );
  await pass(16);
  expect.soft(await changesFor(member)).toEqual([]);
  expect.soft(await db.selectFrom('private.tracks').select('hex').execute()).toEqual([]);
  const tip = {
    airport: 'FRA',
    direction: 'arr',
    registration: 'D-APRV',
    expectedAt: '2027-02-06T13:00:00Z',
  };
  await expect(
    member.api('PUT /tips/:id', { params: { id: randomUUID() }, body: tip }),
  ).rejects.toMatchObject({
    code: 'private_aircraft',
  });
  const suggested = () => member.api('GET /aircraft', { query: { q: 'D-APRV' } });
  expect(await suggested()).toEqual([]);

  await importAirframes(db, [table(0)]);
  expect(await suggested()).toMatchObject([{ registration: 'D-APRV', type: 'B737' }]);
});

test('a forecast departure is over once its aircraft is heard on the way, and the next one stays', async () => {
  await db
    .insertInto('routes')
    .values({ callsign: 'DLH4AB', airline: 'DLH', airports: ['EDDF', 'LEMD'] })
    .execute();
  const forecast = {
    airport: 'FRA',
    direction: 'dep',
    registration: 'D-AIZZ',
    registrationKey: 'DAIZZ',
    source: 'forecast',
  } as const;
  const reason = JSON.stringify({
    kind: 'rotation',
    from: 'FRA',
    leftFor: 'MAD',
    leftAt: '2027-02-06T10:45Z',
  });
  const guess = { ...forecast, inferred: true, certainty: 'likely', reason } as const;
  await db
    .insertInto('sightings')
    .values(
      ['11:20', '17:00'].map((time) => ({ ...guess, id: randomUUID(), scheduledAt: `2027-02-06T${time}Z` })),
    )
    .execute();
  aircraft.push(flying(AIRLINER, 'FRA', 'MAD', '12:45'));
  await pass(6);
  const departures = db
    .selectFrom('sightings')
    .select(['status', 'certainty'])
    .where('direction', '=', 'dep');
  expect(await departures.orderBy('expectedAt').execute()).toEqual([
    { status: 'departed', certainty: 'confirmed' },
    { status: 'scheduled', certainty: 'likely' },
  ]);
});
