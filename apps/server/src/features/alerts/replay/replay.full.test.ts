import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, inject, test } from 'vitest';
import { copyDatabase } from '../../../testing/database-copy.ts';
import { recording } from './recording.ts';
import { replay } from './replay.ts';

async function run(input) {
  const database = await copyDatabase(inject('templateUrl'));
  const pushes = [];
  await replay(recording.parse(input), database.url, (push) => pushes.push(push)).finally(database.drop);
  return pushes;
}

const label = ({ change, registration, flightNo, airport }) =>
  `${change} ${registration ?? flightNo} ${airport}`;

describe('recorded scenarios', () => {
  const folder = join(import.meta.dirname, 'scenarios');
  test.each(readdirSync(folder))('%s', async (file) => {
    const scenario = JSON.parse(readFileSync(join(folder, file), 'utf8'));
    const pushes = (await run(scenario)).sort((a, b) => a.at - b.at || a.user.localeCompare(b.user));
    const within = ([from, to = from]) =>
      expect.toSatisfy((at) => at >= new Date(from) && at <= new Date(to));
    expect(pushes.map(({ user, at, alerts }) => ({ user, at, items: alerts.map(label).sort() }))).toEqual(
      scenario.expect.pushes.map(({ user, at, items }) => ({
        user,
        at: within([at].flat()),
        items: items.toSorted(),
      })),
    );
  });
});

// Times are UTC and count on past midnight: 30:00 is 06:00 on the next day, the end of a winter night in Berlin.
const NIGHT = { start: '22:00', end: '07:00' };
const watch = (more = {}) => ({
  kind: 'registration',
  value: 'D-ABYT',
  airports: ['FRA'],
  leadHours: 4,
  ...more,
});
const jumbo = (time, more = {}) => ({
  registration: 'D-ABYT',
  airlineIcao: 'DLH',
  type: 'B748',
  airport: 'FRA',
  direction: 'arr',
  flightNo: 'LH401',
  time,
  ...more,
});
const other = (time, more = {}) =>
  jumbo(time, { registration: 'D-AIDV', type: 'A321', flightNo: 'LH96', ...more });

/** Plays boards, by their time, to one member, and gives each push as one line. */
async function play({ day = '2027-02-06', rules = [watch()], night = null, boards, until, pushDown }) {
  const midnight = Date.parse(day);
  const at = (time) =>
    time && new Date(midnight + (time.slice(0, 2) * 60 + +time.slice(3)) * 60_000).toISOString();
  const timeOf = (date) =>
    [(date - midnight) / 3_600_000, date.getUTCMinutes()]
      .map((part) => String(Math.floor(part)).padStart(2, '0'))
      .join(':');
  const pushes = await run({
    start: at(Object.keys(boards)[0]),
    end: at(until),
    users: [{ name: 'a', nightMode: night, rules }],
    boards: Object.entries(boards).map(([time, flights]) => ({
      at: at(time),
      flights: flights.map((flight) => ({
        ...flight,
        scheduledAt: at(flight.time),
        estimatedAt: at(flight.estimate),
      })),
    })),
    outages: pushDown ? [{ service: 'push', from: at(pushDown[0]), to: at(pushDown[1]) }] : [],
  });
  return pushes.map(
    (push) => `${timeOf(push.at)} ${push.alerts.map(label).join(', ').replaceAll(' FRA', '')}`,
  );
}

const cancelled = { status: 'cancelled' };
const swapped = { registration: 'D-ABYA' };

// prettier-ignore
const CASES = {
  'a flight that is on again after a cancellation is new': {
    boards: { '10:00': [jumbo('13:50')], '11:00': [jumbo('13:50', cancelled)], '12:00': [jumbo('13:50', { status: 'scheduled' })] },
    until: '15:00', pushes: ['10:00 new D-ABYT', '11:00 cancelled D-ABYT', '12:00 new D-ABYT'],
  },
  'a swap and a swap back are both told, and nothing in between': {
    boards: { '10:00': [jumbo('13:50')], '11:00': [jumbo('13:50', swapped)], '12:00': [jumbo('13:50', { ...swapped, estimate: '14:40' })], '13:00': [jumbo('14:40')] },
    until: '15:00', pushes: ['10:00 new D-ABYT', '11:00 swapped D-ABYT', '13:00 new D-ABYT'],
  },
  'a swap names the aircraft that was told, also after a quiet one': {
    rules: [watch({ kind: 'type', value: 'B748' })],
    boards: { '10:00': [jumbo('13:50')], '11:00': [jumbo('13:50', swapped)], '12:00': [other('13:50', { flightNo: 'LH401' })] },
    until: '14:00', pushes: ['10:00 new D-ABYT', '12:00 swapped D-ABYT'],
  },
  'another type is a swap even where no registration is known': {
    rules: [watch({ kind: 'type', value: 'B748' })],
    boards: { '10:00': [jumbo('13:50', { registration: null })], '11:00': [jumbo('13:50', { registration: null, type: 'A359' })] },
    until: '14:00', pushes: ['10:00 new LH401', '11:00 swapped LH401'],
  },
  'a registration or flight number that appears later repeats nothing': {
    rules: [watch({ kind: 'type', value: 'B748' })],
    boards: { '10:00': [jumbo('13:50', { registration: null }), jumbo('13:55', { ...swapped, flightNo: null })], '11:00': [jumbo('13:50'), jumbo('13:55', { ...swapped, flightNo: 'LH403' })] },
    until: '14:00', pushes: ['10:00 new LH401, new D-ABYA'],
  },
  'two halves that prove to be one movement are told once': {
    boards: { '10:00': [jumbo('13:50', { flightNo: null }), jumbo('13:50', { registration: null })], '11:00': [jumbo('13:50')], '12:00': [jumbo('13:50', cancelled)] },
    until: '14:00', pushes: ['10:00 new D-ABYT', '12:00 cancelled D-ABYT'],
  },
  'small delays add up from the time last told, and earlier counts too': {
    boards: { '10:00': [jumbo('14:00')], '11:00': [jumbo('14:00', { estimate: '14:29' })], '12:00': [jumbo('14:00', { estimate: '14:30' })], '13:00': [jumbo('14:00', { estimate: '13:55' })] },
    until: '15:00', pushes: ['10:00 new D-ABYT', '12:00 retimed D-ABYT', '13:00 retimed D-ABYT'],
  },
  'a delay that is known only after the landing is not told': {
    boards: { '10:00': [jumbo('13:05')], '14:00': [jumbo('13:05', { estimate: '13:50', status: 'landed' })] },
    until: '15:00', pushes: ['10:00 new D-ABYT'],
  },
  'the estimate decides when a match is due, and a cancelled flight never is': {
    rules: [watch(), watch({ value: 'D-AIDV' })],
    boards: { '10:00': [jumbo('13:00', { estimate: '15:30' }), other('13:00', cancelled)] },
    until: '16:00', pushes: ['12:00 new D-ABYT'],
  },
  'a match that cannot wait takes all that is due along': {
    rules: [watch({ leadHours: 1 }), watch({ value: 'D-AIDV' })],
    boards: { '10:00': [jumbo('11:10'), other('14:15')] },
    until: '15:00', pushes: ['10:25 new D-ABYT, new D-AIDV'],
  },
  'what is withdrawn in the night is left out, unless it was told before': {
    night: NIGHT, rules: [watch({ leadHours: 12 }), watch({ value: 'D-AIDV', leadHours: 8 })],
    boards: { '20:00': [jumbo('31:00'), other('32:00')], '26:00': [jumbo('31:00', cancelled), other('32:00', cancelled)] },
    until: '33:00', pushes: ['20:00 new D-ABYT', '30:00 cancelled D-ABYT'],
  },
  'a cancellation that is undone by the morning is never told': {
    night: NIGHT, rules: [watch({ leadHours: 12 })],
    boards: { '20:00': [jumbo('31:00')], '23:00': [jumbo('31:00', cancelled)], '26:00': [jumbo('31:00', { status: 'scheduled' })] },
    until: '32:00', pushes: ['20:00 new D-ABYT'],
  },
  'the morning has the latest state, upcoming first, also off the hour': {
    night: { start: '22:00', end: '06:30' }, rules: [watch(), watch({ value: 'D-AIDV' })],
    boards: { '20:00': [jumbo('26:00'), other('27:00')], '25:00': [jumbo('26:00'), other('27:00', { estimate: '31:00' })] },
    until: '32:00', pushes: ['29:30 new D-AIDV, missed D-ABYT'],
  },
  'a swap in the night leaves nothing to miss': {
    night: NIGHT,
    boards: { '20:00': [jumbo('27:00')], '25:00': [jumbo('27:00', swapped)] },
    until: '31:00', pushes: [],
  },
  'night mode can lie within one day': {
    night: { start: '12:00', end: '14:00' },
    boards: { '10:00': [jumbo('15:00')] },
    until: '16:00', pushes: ['13:00 new D-ABYT'],
  },
  'changes to a wake-me match wake as well, and take nothing else along': {
    night: NIGHT, rules: [watch({ wakeMe: true }), watch({ value: 'D-AIDV', leadHours: 12 })],
    boards: { '22:00': [jumbo('28:00'), other('33:00')], '25:00': [jumbo('28:00', { estimate: '29:00' }), other('33:00')], '26:00': [jumbo('28:00', { ...swapped, estimate: '29:00' }), other('33:00')] },
    until: '31:00', pushes: ['24:00 new D-ABYT', '25:00 retimed D-ABYT', '26:00 swapped D-ABYT', '30:00 new D-AIDV'],
  },
  'a wake-me rule wakes by its own lead, and the morning does not repeat it': {
    night: NIGHT, rules: [watch({ wakeMe: true, leadHours: 2 }), watch({ kind: 'type', value: 'B748', leadHours: 6 })],
    boards: { '20:00': [jumbo('28:30')] },
    until: '31:00', pushes: ['27:00 new D-ABYT'],
  },
  'night mode ends by winter time when the clocks go back': {
    day: '2027-10-30', night: NIGHT,
    boards: { '19:00': [jumbo('31:00')] },
    until: '32:00', pushes: ['30:00 new D-ABYT'],
  },
  'after a push outage the flight is told as it is by then, in one push with what else is due': {
    pushDown: ['10:00', '12:00'], rules: [watch(), watch({ value: 'D-AIDV' })],
    boards: { '10:00': [jumbo('13:50'), other('15:50')], '11:00': [jumbo('13:50', { estimate: '14:50' }), other('15:50')] },
    until: '16:00', pushes: ['12:00 new D-ABYT, new D-AIDV'],
  },
  'what is cancelled during an outage is left out, and what passes is missed': {
    pushDown: ['10:00', '12:30'], rules: [watch(), watch({ value: 'D-AIDV' })],
    boards: { '10:00': [jumbo('12:10'), other('13:50')], '11:00': [jumbo('12:10'), other('13:50', cancelled)] },
    until: '15:00', pushes: ['12:30 missed D-ABYT'],
  },
  'a withdrawal outlasts an outage': {
    pushDown: ['11:00', '12:15'],
    boards: { '10:00': [jumbo('13:50')], '11:00': [jumbo('13:50', cancelled)] },
    until: '15:00', pushes: ['10:00 new D-ABYT', '12:15 cancelled D-ABYT'],
  },
  'a failed push waits out the night, unless it is to wake': {
    night: NIGHT, pushDown: ['20:00', '22:30'], rules: [watch({ leadHours: 12 }), watch({ value: 'D-AIDV', wakeMe: true })],
    boards: { '20:00': [jumbo('31:00'), other('26:00')] },
    until: '31:00', pushes: ['22:30 new D-AIDV', '30:00 new D-ABYT'],
  },
  'a family takes its members, however the board names them, less the exclusions': {
    rules: [watch({ kind: 'type', value: 'Boeing 747', exclude: [{ kind: 'registration', value: 'dabya' }, { kind: 'airline', value: 'Cargolux' }] })],
    boards: { '10:00': [
      jumbo('13:00'), jumbo('13:05', { ...swapped, flightNo: 'LH403' }), other('13:10'),
      jumbo('13:15', { registration: 'D-ABVM', type: '744', flightNo: 'LH405' }),
      jumbo('13:20', { registration: 'HL7644', type: 'Boeing 747', airlineIcao: 'KAL', flightNo: 'KE945' }),
      jumbo('13:25', { registration: 'LX-VCA', airlineIcao: 'CLX', flightNo: 'CV7' }),
    ] },
    until: '14:00', pushes: ['10:00 new D-ABYT, new D-ABVM, new HL7644'],
  },
  'an airline matches by code, else by name, else by the flight number': {
    rules: [watch({ kind: 'airline', value: 'Lufthansa' }), watch({ kind: 'airline', value: 'example air' })],
    boards: { '10:00': [
      jumbo('13:00', { airlineIcao: null, airline: 'Lufthansa', flightNo: null }), other('13:05', { airlineIcao: null }),
      jumbo('13:10', { registration: 'D-ALFG', airlineIcao: 'GEC', airline: 'Lufthansa', flightNo: 'LH8161' }),
      jumbo('13:15', { registration: 'D-ABCD', airlineIcao: null, airline: 'Example Air', flightNo: null }),
    ] },
    until: '14:00', pushes: ['10:00 new D-ABYT, new D-AIDV, new D-ABCD'],
  },
  'an arrival that has departed is still to come, and a departure in the air has gone': {
    rules: [watch(), watch({ value: 'D-AIDV' })],
    boards: { '10:00': [jumbo('13:00', { status: 'departed' }), other('10:10', { direction: 'dep', status: 'airborne' })] },
    until: '14:00', pushes: ['10:00 new D-ABYT'],
  },
  'a name that looks like a code does not overrule the code': {
    rules: [watch({ kind: 'airline', value: 'KLM' })],
    boards: { '10:00': [
      jumbo('13:00', { registration: 'PH-EXA', airlineIcao: 'KLC', airline: 'KLM', flightNo: 'KL1763' }),
      jumbo('13:05', { registration: 'PH-BXA', airlineIcao: null, airline: 'KLM', flightNo: 'KL1765' }),
    ] },
    until: '14:00', pushes: ['10:00 new PH-BXA'],
  },
};

test.each(Object.entries(CASES))('%s', async (_, { pushes, ...scenario }) => {
  expect(await play(scenario)).toEqual(pushes);
});
