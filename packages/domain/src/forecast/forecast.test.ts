import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { networksOf } from './bases.ts';
import { flownReader, recordedOf } from './flown.ts';
import { forecast } from './forecast.ts';
import { hindcast } from './hindcast.ts';
import { LegMemory } from './memory.ts';
import { thresholdsFrom } from './threshold.ts';

const TODAY = '2027-02-06';
const at = (clock: string, daysAgo = 0, day = TODAY) => Date.parse(`${day}T${clock}Z`) - daysAgo * DAY_MS;
const iso = (time: number) => new Date(time).toISOString();

const leg = (
  registration: string,
  callsign: string,
  route: string,
  takeOff: number,
  minutes: number | null = 90,
) => ({
  registration,
  callsign,
  flightNo: null,
  typeIcao: 'A320',
  from: route.slice(0, 3),
  to: route.slice(4),
  takeOff: iso(takeOff),
  landing: minutes === null ? null : iso(takeOff + minutes * MINUTE_MS),
});

const TRIPS = ['LHR', 'MAD', 'FCO'];
const FLEET = ['D-AIZA', 'D-AIZB', 'D-AIZC'];

/** Three aircraft take turns on three trips, which all leave Frankfurt at 07:00 and are back two hours apart. */
const history = (days = 14, today = TODAY) =>
  Array.from({ length: days }, (_, index) => days - index).flatMap((ago) =>
    TRIPS.flatMap((far, trip) => {
      const registration = FLEET[(trip + ago) % 3];
      return [
        leg(registration, `DLH${trip}0`, `FRA-${far}`, at('07:00', ago, today)),
        leg(
          registration,
          `DLH${trip}1`,
          `${far}-FRA`,
          at(`${String(9 + 2 * trip).padStart(2, '0')}:30`, ago, today),
        ),
      ];
    }),
  );

function told(legs, now: number, { routes = [], blindMs = 0, airport = 'FRA' } = {}) {
  const memory = new LegMemory();
  legs
    .map(recordedOf)
    .map(flownReader())
    .forEach((each) => memory.add(each));
  const { isTold } = thresholdsFrom([]);
  return [...forecast(memory, { now, blindMs, networks: networksOf(routes) }, (code) => code === airport)]
    .flat()
    .filter((each) => isTold(each, now))
    .map(({ after, direction, time, flight, farAirport }) =>
      [after.registration, direction, iso(time).slice(11, 16), flight, farAirport].filter(Boolean).join(' '),
    );
}

test('an aircraft that has left its base comes back by the flight that usually follows', () => {
  const left = leg('D-AIZA', 'DLH10', 'FRA-MAD', at('07:00'), null);
  expect(told([...history(), left], at('07:30'))).toContain('D-AIZA arr 13:00 DLH11 MAD');
});

test('a visitor is foreseen to land and to leave', () => {
  const left = leg('D-AIZA', 'DLH10', 'FRA-MAD', at('07:00'), null);
  expect(told([...history(), left], at('07:30'), { airport: 'MAD' })).toEqual([
    'D-AIZA arr 08:30 DLH10 FRA',
    'D-AIZA dep 11:30 DLH11 FRA',
  ]);
});

test('a departure from the base has a time, and names no flight', () => {
  expect(
    told(history(), at('05:00'))
      .filter((line) => line.includes('dep'))
      .sort(),
  ).toEqual(FLEET.map((registration) => `${registration} dep 07:00`));
});

test('a long delay carries over to the way back', () => {
  const late = leg('D-AIZA', 'DLH00', 'FRA-LHR', at('09:00'), null);
  expect(told([...history(), late], at('09:30'))).toContainEqual(
    expect.stringMatching(/AIZA arr 12:3. DLH01 LHR/),
  );
});

test('a take-off that is long overdue is given up, unless it could have gone unseen', () => {
  const legs = [...history(), leg('D-AIZA', 'DLH00', 'FRA-LHR', at('07:00'))];
  const back = (now: string, blindMs = 0) =>
    told(legs, at(now), { blindMs }).filter((line) => /AIZA arr/.test(line));
  expect(back('10:15', 45 * MINUTE_MS)).toEqual(['D-AIZA arr 11:00 DLH01 LHR']);
  expect(back('10:15')).toEqual(['D-AIZA arr 11:55 DLH01 LHR']);
  expect(back('16:00')).toEqual([]);
});

test('flights keep their local time when the clocks go forward', () => {
  const day = '2027-03-28';
  const left = leg('D-AIZA', 'DLH10', 'FRA-MAD', at('06:00', 0, day), null);
  expect(told([...history(14, day), left], at('06:30', 0, day))).toContain('D-AIZA arr 12:00 DLH11 MAD');
});

const ROUTES = ['EGLL', 'LEMD', 'LIRF'].flatMap((far) => [
  { airline: 'DLH', airports: ['EDDF', far] },
  { airline: 'DLH', airports: [far, 'EDDF'] },
]);

test.each([
  ['leaves its base comes straight back', 'FRA-LHR', '07:00', ROUTES, ['D-AIZA arr 10:10 LHR']],
  ['leaves late at night stays there', 'FRA-LHR', '20:00', ROUTES, []],
  ['comes home may go anywhere', 'LHR-FRA', '07:00', ROUTES, ['D-AIZA arr 08:10 DLH00 LHR']],
  ['flies no tabled route is left alone', 'FRA-LHR', '07:00', [], []],
])('with no history, an aircraft that %s', (_, route, time, routes, expected) => {
  expect(told([leg('D-AIZA', 'DLH00', route, at(time), null)], at(time), { routes })).toEqual(expected);
});

test('nothing that lies ahead changes a forecast', async () => {
  const legs = history(9);
  await fc.assert(
    fc.property(fc.integer({ min: 14, max: 30 }), (halfHours) => {
      const now = at('00:00', 2) + halfHours * 30 * MINUTE_MS;
      const known = legs
        .filter(({ takeOff }) => takeOff <= iso(now))
        .map((each) => (each.landing > iso(now) ? { ...each, landing: null } : each));
      const [all, blind] = [legs, known].map((given) => [...hindcast(given, 'FRA', now, now)]);
      expect(all).toEqual(blind);
    }),
    { seed: 1, numRuns: 4 },
  );
});

test("the threshold follows last week's forecasts", () => {
  const scored = (chance: number, right: number, wrong: number) => [
    { direction: 'arr', leadHours: 4, chance, right, count: right + wrong },
  ];
  const tells = (week, chance: number) =>
    thresholdsFrom(week).isTold({ direction: 'arr', chance, time: at('04:00') }, at('00:00'));
  const [good, poor] = [
    [...scored(0.9, 45, 5), ...scored(0.5, 40, 10)],
    [...scored(0.9, 45, 5), ...scored(0.7, 10, 40)],
  ];
  expect([tells([], 0.5), tells([], 0.7)]).toEqual([false, true]);
  expect([tells(good, 0.5), tells(good, 0.3)]).toEqual([true, false]);
  expect([tells(poor, 0.7), tells(poor, 0.9)]).toEqual([false, true]);
  expect(tells(scored(0.7, 0, 5), 0.7)).toBe(true);
});

test('a hindcast knows no legs that a server would have forgotten', () => {
  const underway = leg('D-AIZA', 'DLH1', 'LHR-FRA', at('07:00'), null);
  const forgotten = leg('D-AIZA', 'DLH1', 'LHR-FRA', at('07:00', 60), 200);
  const told = (legs) =>
    [...hindcast(legs, 'FRA', at('07:30'), at('07:30'))][0].told.map(({ time }) => iso(time));
  expect(told([underway])).toHaveLength(1);
  expect(told([forgotten, underway])).toEqual(told([underway]));
});
