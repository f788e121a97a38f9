import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { historyOf, save, startWatching, visit } from '../../testing/watching.ts';
import { storeLegs } from '../legs/index.ts';

const { server, pushes, scanAt, reset } = await startWatching();
afterAll(server.stop);
beforeEach(reset);

const LH1 = { flightNo: 'LH1' };
const LIKELY = {
  certainty: 'likely',
  reason: { kind: 'returns', leftFor: 'LHR', leftAt: '2027-02-06T06:10:00Z' },
};
const AIRLINE = { kind: 'airline', value: 'DLH' };

async function watching(...rules) {
  const member = await server.member();
  await pushes.addPhone(member);
  return Object.assign(member, { rules: await Promise.all(rules.map((rule) => save(member, rule))) });
}
const heard = async (member) =>
  (await member.api('GET /alerts/history')).items
    .toReversed()
    .map(({ alerts }) =>
      alerts.map((each) => `${each.change} ${each.registration ?? each.flightNo}`).join(', '),
    );
const bodies = () => pushes.take().map(({ body }) => body);

describe('a swap', () => {
  test('whoever waited for the aircraft hears that it is off, whatever other rules they have', async () => {
    const members = await Promise.all([
      watching({}, { kind: 'livery' }),
      watching({}, AIRLINE),
      watching(AIRLINE, { kind: 'livery' }),
      watching(AIRLINE),
    ]);
    await scanAt('06T11:00', [visit('06T14:30', LH1)]);
    const livery = { ...LH1, registration: 'OE-LBO' };
    await scanAt('06T12:00', [visit('06T14:30', livery)]);
    await scanAt('06T13:00');
    await scanAt('06T14:00', [visit('06T14:30', { ...livery, status: 'cancelled' })]);
    expect(await Promise.all(members.map(heard))).toEqual([
      ['new D-ABCD', 'swapped D-ABCD, new OE-LBO', 'cancelled OE-LBO'],
      ['new D-ABCD', 'swapped D-ABCD', 'cancelled OE-LBO'],
      ['new D-ABCD', 'new OE-LBO', 'cancelled OE-LBO'],
      ['new D-ABCD', 'cancelled OE-LBO'],
    ]);
  });

  test('a flight told without its aircraft is new again when that is one asked for', async () => {
    const lena = await watching({}, AIRLINE);
    await scanAt('06T11:00', [visit('06T14:30', { ...LH1, registration: null })]);
    await scanAt('06T12:00', [visit('06T14:30', LH1)]);
    await scanAt('06T13:00');
    expect(await heard(lena)).toEqual(['new LH1', 'new D-ABCD']);
  });
});

test('a time on another day names that day', async () => {
  await watching({});
  await scanAt('06T06:00', [visit('06T09:00', LH1)]);
  await scanAt('06T07:00', [visit('06T09:00', { ...LH1, estimatedAt: '2027-02-07T09:15:00Z' })]);
  expect(bodies()).toEqual(['Landet 10:00 in FRA', 'Neue Zeit: Landung So. 10:15 in FRA']);
});

test('a move of up to twelve hours is a new time', async () => {
  const lena = await watching({ leadHours: 12 });
  await scanAt('06T06:00', [visit('06T18:00', LH1)]);
  await scanAt('06T07:00', [visit('07T06:00', LH1)]);
  expect(await heard(lena)).toEqual(['new D-ABCD', 'retimed D-ABCD']);
});

test.each([
  ['a delay', { estimatedAt: '2027-02-06T15:30:00Z' }, 'retimed'],
  ['a swap', { registration: 'D-AIZA', type: 'A321' }, 'swapped'],
  ['a cancellation', { status: 'cancelled' }, 'cancelled'],
])('%s is told only while a rule still matches what was told', async (_, change, told) => {
  const [deleted, paused, moved, other] = await Promise.all([
    watching({}),
    watching({}),
    watching({}),
    watching({}, { kind: 'type', value: 'A320' }),
  ]);
  await scanAt('06T11:00', [visit('06T14:30', LH1)]);
  await deleted.api('DELETE /alerts/rules/:id', { params: deleted.rules[0] });
  await other.api('DELETE /alerts/rules/:id', { params: other.rules[0] });
  await paused.api('DELETE /alerts/rules/:id/active', { params: paused.rules[0] });
  await save(moved, { airports: ['MUC'] }, moved.rules[0].id);
  await scanAt('06T12:00', [visit('06T14:30', { ...LH1, ...change })]);
  for (const member of [deleted, paused, moved]) expect(await heard(member)).toEqual(['new D-ABCD']);
  expect(await heard(other)).toEqual(['new D-ABCD', `${told} D-ABCD`]);
});

describe('what is only likely', () => {
  test('it says why, and its confirmation is a push only for a rule that waited for it', async () => {
    const [lena, strict] = await Promise.all([watching({}), watching({ confirmedOnly: true })]);
    await scanAt('06T11:00', [visit('06T14:00', { ...LH1, ...LIKELY })]);
    expect(bodies()).toEqual([
      'Landet ca. 15:00 in FRA\nWahrscheinlich: um 07:10 nach LHR gestartet, kommt meist direkt zurück',
    ]);
    await scanAt('06T12:00', [visit('06T14:10', LH1)]);
    expect(await historyOf(lena)).toMatchObject([{ certainty: 'likely' }]);
    expect((await historyOf(strict)).map(({ certainty }) => certainty)).toEqual([undefined]);
  });

  test.each([
    ['its source takes it back', [], visit('06T14:00', { ...LH1, ...LIKELY, status: 'cancelled' })],
    ['a timetable names another aircraft', [], visit('06T14:00', { ...LH1, registration: 'D-AIZA' })],
    [
      'it had only filled a blank',
      [visit('06T14:00', { ...LH1, registration: null })],
      visit('06T14:00', { ...LH1, ...LIKELY, status: 'cancelled' }),
    ],
  ])('it is unlikely when %s', async (_, timetable, correction) => {
    const lena = await watching({});
    await scanAt('06T10:00', timetable);
    await scanAt('06T11:00', [visit('06T14:00', { ...LH1, ...LIKELY })]);
    await scanAt('06T12:00', [correction]);
    await scanAt('06T13:00');
    expect(await heard(lena)).toEqual(['new D-ABCD', 'unlikely D-ABCD']);
  });

  test('it wakes nobody until it is confirmed, and neither does a tip', async () => {
    const lena = await watching({ wakeMe: true });
    const tip = (confirmations) =>
      visit('07T03:00', { airport: 'MUC', certainty: 'tip', reason: { kind: 'tip', confirmations } });
    await scanAt('07T00:00', [visit('07T03:00', { ...LH1, ...LIKELY }), tip(0)]);
    expect(await heard(lena)).toEqual([]);
    await scanAt('07T01:00', [visit('07T03:00', LH1), tip(1)]);
    expect(pushes.take()).toMatchObject([{ alerts: { length: 2 } }]);
  });

  test("a guess at the aircraft leaves a timetable's type as sure as it was", async () => {
    const strict = { confirmedOnly: true, wakeMe: true };
    const [byType, byAircraft] = await Promise.all([
      watching({ kind: 'type', value: 'A320', ...strict }),
      watching(strict),
    ]);
    await scanAt('06T22:00', [visit('07T04:00', { ...LH1, registration: null })]);
    await scanAt('07T00:00', [visit('07T04:00', { ...LH1, ...LIKELY })]);
    expect([await heard(byType), await heard(byAircraft)]).toEqual([['new D-ABCD'], []]);
  });
});

describe('a take-off', () => {
  const takeOff = (time, more = {}) =>
    storeLegs(server.db, [
      { registration: '10+01', callsign: 'GAF901', from: 'BER', takeOff: `2027-02-${time}:00Z`, ...more },
    ]);
  const check = (time) => (server.clock.set(`2027-02-${time}:00Z`), server.runScheduled('alerts.check'));

  test('is told once to whoever asked, wherever it happens', async () => {
    const [lena, jonas] = await Promise.all([
      watching({ value: '10+*', airports: ['FRA'], takeOff: true }),
      watching({ value: '10+01' }),
    ]);
    await takeOff('05T09:00');
    await takeOff('06T11:02', { to: 'JFK' });
    await check('06T11:05');
    await check('06T11:10');
    expect(pushes.take()).toMatchObject([
      { body: 'Gestartet: 12:02 in BER, wohl nach JFK', link: '/aircraft/10%2B01' },
    ]);
    expect([await heard(lena), await heard(jonas)]).toEqual([['tookOff 10+01'], []]);
  });

  test('waits for the morning unless it is to wake', async () => {
    await Promise.all([true, false].map((wakeMe) => watching({ value: '10+01', takeOff: true, wakeMe })));
    await takeOff('07T01:00', { from: null });
    await check('07T01:05');
    expect(bodies()).toEqual(['Gestartet: 02:00']);
    await scanAt('07T06:00', []);
    await server.runScheduled('notifications.push');
    expect(bodies()).toEqual(['Gestartet: 02:00']);
  });
});
