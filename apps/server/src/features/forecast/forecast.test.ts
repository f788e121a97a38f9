import { afterAll, beforeEach, expect, test } from 'vitest';
import { flight } from '../../testing/flights.ts';
import { historyOf, save, startWatching } from '../../testing/watching.ts';
import { storeLegs } from '../legs/index.ts';

const { server, scan, reset } = await startWatching();
const { db } = server;
afterAll(server.stop);
beforeEach(async () => {
  await reset();
  for (const table of ['legs', 'routes', 'scoredForecasts', 'flightSourceHealth'])
    await db.deleteFrom(table).execute();
});

const at = (clock: string, daysAgo = 0) =>
  new Date(Date.parse(`2027-02-06T${clock}Z`) - daysAgo * 86_400_000).toISOString();

const leg = (callsign: string, route: string, takeOff: string, landing: string | null = null) => ({
  registration: 'D-ABCD',
  typeIcao: 'A320',
  callsign,
  flightNo: null,
  from: route.slice(0, 3),
  to: route.slice(4),
  takeOff,
  landing,
  takeOffRunway: null,
  landingRunway: null,
});

const OUT = leg('DLH2A', 'FRA-LHR', at('10:10'));
const HISTORY = [1, 2, 3, 4, 5, 6, 7].flatMap((ago) => [
  leg('DLH2A', 'FRA-LHR', at('10:10', ago), at('11:30', ago)),
  leg('DLH3B', 'LHR-FRA', at('12:30', ago), at('13:45', ago)),
]);

async function scanAt(clock: string, legs = [], flights = []) {
  server.clock.set(at(clock));
  await storeLegs(db, legs);
  await scan(flights);
}

const arrivals = () =>
  db.selectFrom('sightings').selectAll().where('direction', '=', 'arr').orderBy('expectedAt').execute();
const changesOf = async (member) => (await historyOf(member)).map(({ change }) => change).sort();

async function watcher() {
  const member = await server.member();
  await save(member, { direction: 'arr' });
  return member;
}

test('an aircraft that has left is told once as likely to be back, with the reason', async () => {
  const lena = await watcher();
  await scanAt('11:00', [...HISTORY, OUT]);
  await scanAt('12:00');
  expect(await arrivals()).toMatchObject([
    {
      airport: 'FRA',
      expectedAt: at('13:45'),
      callsign: 'DLH3B',
      farAirport: 'LHR',
      certainty: 'likely',
      reason: { kind: 'returns', leftFor: 'LHR', leftAt: at('10:10') },
    },
  ]);
  expect(await changesOf(lena)).toEqual(['new']);
});

test.each([
  ['flies on to somewhere else', leg('DLH9X', 'LHR-DUB', at('11:55')), ['new', 'unlikely']],
  ['lands somewhere else', leg('DLH2A', 'FRA-MAN', at('10:10'), at('11:50')), ['new', 'unlikely']],
  ['comes back a little early', leg('DLH3B', 'LHR-FRA', at('12:10'), at('13:25')), ['new']],
  ['is not heard of', OUT, ['new']],
])('when it %s', async (_, news, changes) => {
  const lena = await watcher();
  await scanAt('11:00', [...HISTORY, OUT]);
  await scanAt('13:30', [news]);
  expect(await changesOf(lena)).toEqual(changes);
});

const scheduled = (details = {}) => flight('LH903', at('13:50'), { farAirport: 'LHR', ...details });

test("it fills a timetable's blank registration, and leaves the flight standing when it takes that back", async () => {
  await scanAt('11:00', [...HISTORY, OUT], [scheduled()]);
  expect(await arrivals()).toMatchObject([
    { flightNo: 'LH903', expectedAt: at('13:50'), registration: 'D-ABCD', certainty: 'likely' },
  ]);
  await scanAt('12:00', [leg('DLH9X', 'LHR-DUB', at('11:55'))], [scheduled()]);
  expect(await arrivals()).toMatchObject([{ flightNo: 'LH903', status: 'scheduled', registration: null }]);
});

test('a flight that the timetable gives to another aircraft is not forecast', async () => {
  await scanAt('11:00', [...HISTORY, OUT], [scheduled({ registration: 'D-AIZZ' })]);
  expect(await arrivals()).toMatchObject([{ registration: 'D-AIZZ', certainty: 'confirmed' }]);
});

test('with no history, the route table has the aircraft come back', async () => {
  const routes = ['EGLL', 'LEMD', 'LIRF'].flatMap((far, index) => [
    { callsign: `DLH${index}0`, airline: 'DLH', airports: ['EDDF', far] },
    { callsign: `DLH${index}1`, airline: 'DLH', airports: [far, 'EDDF'] },
  ]);
  await db.insertInto('routes').values(routes).execute();
  await scanAt('11:00', [OUT]);
  expect(await arrivals()).toMatchObject([{ farAirport: 'LHR', reason: { kind: 'returns' } }]);
});

const bandOf = async (admin, hours: number) =>
  (await admin.api('GET /admin/forecast')).bands.find(
    (band) => band.direction === 'arr' && band.leadHours === hours,
  );

test.each([
  [leg('DLH3B', 'LHR-FRA', at('12:30'), at('14:00')), 1],
  [leg('DLH3B', 'LHR-FRA', at('14:00'), at('15:15')), 0],
])('admins see whether it came true', async (back, cameTrue) => {
  const admin = await server.member({ role: 'admin' });
  await scanAt('11:30', [...HISTORY, OUT]);
  expect(await bandOf(admin, 2)).toMatchObject({ told: 0 });
  await scanAt('17:00', [back]);
  expect(await bandOf(admin, 2)).toMatchObject({ told: 1, cameTrue });
});

test('after a bad week, only the surest forecasts are told, and only admins see why', async () => {
  const failures = Array.from({ length: 50 }, (_, index) => ({
    expectedAt: at('09:00', 1),
    registration: `D-AI${index}`,
    airport: 'FRA',
    direction: 'arr',
    leadHours: 2,
    chance: 0.89,
    told: true,
    cameTrue: false,
  }));
  await db.insertInto('scoredForecasts').values(failures).execute();
  await scanAt('11:00', [...HISTORY.slice(0, 2), OUT]);
  expect(await arrivals()).toEqual([]);
  expect(await bandOf(await server.member({ role: 'admin' }), 2)).toMatchObject({ told: 50, threshold: 0.9 });
  await expect((await server.member()).api('GET /admin/forecast')).rejects.toMatchObject({
    code: 'forbidden',
  });

  await db.deleteFrom('scoredForecasts').execute();
  await scanAt('11:30');
  expect(await arrivals()).toHaveLength(1);
});
