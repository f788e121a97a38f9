import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { newLedger, planCalls, withAnswered, type Want } from './planner.ts';
import { wantsOf } from './wants.ts';

const START = Date.parse('2027-03-27T06:00:00Z');
const NOBODY = {
  registrations: [],
  takeOffs: [],
  types: [],
  airlines: [],
  callsigns: [],
  stateAddresses: [],
};
const registrations = (count: number) => Array.from({ length: count }, (_, index) => `D-A${index}`);

function run(wants: Want[], quota: number, minutes: number, stepMinutes = 1) {
  let ledger = newLedger(START);
  const made: { time: number; call: Want[] }[] = [];
  for (let time = START; time < START + minutes * MINUTE_MS; time += stepMinutes * MINUTE_MS) {
    const plan = planCalls(wants, ledger, quota, time);
    ledger = withAnswered(plan.ledger, plan.calls.flat(), time);
    made.push(...plan.calls.map((call) => ({ time, call })));
  }
  return made;
}

test('no 24 hours exceed the quota and no minute the burst, however much is wanted', async () => {
  const eager: Want[] = [{ by: 'hex', value: 'abcdef', everyMinutes: 0.1 }, ...wantsOf(NOBODY, [], START)];
  await fc.assert(
    fc.property(fc.integer({ min: 100, max: 1000 }), fc.constantFrom(0.5, 1, 5), (quota, step) => {
      const times = run(eager, quota, 2 * 24 * 60, step).map(({ time }) => time);
      expect(times.length).toBeGreaterThan(Math.min(quota, 500));
      expect(times.filter((time, index) => time - times[index - quota] < DAY_MS)).toEqual([]);
      expect(times.filter((time, index) => time - times[index - 3] < MINUTE_MS)).toEqual([]);
    }),
    { seed: 1, numRuns: 6 },
  );
});

test('types, trips and airlines get their turn behind a list that the quota cannot cover', () => {
  const watchlist = {
    ...NOBODY,
    registrations: registrations(2000),
    types: ['A124'],
    airlines: ['CFG'],
    callsigns: ['DLH400'],
  };
  const calls = run(wantsOf(watchlist, [], START), 500, 240).filter(
    ({ time }) => time > START + 120 * MINUTE_MS,
  );
  expect(new Set(calls.map(({ call }) => call[0].by))).toEqual(
    new Set(['mil', 'type', 'callsign', 'point', 'reg']),
  );
  expect(new Set(calls.flatMap(({ call }) => call.map(({ value }) => value))).size).toBeGreaterThan(2000);
});

const seenAt = (lat: number, lng: number, time: number) => ({
  hex: '3ea12c',
  registration: 'D-A0',
  track: {
    last: { lat, lng, time, onGround: false, altitudeFeet: 14_000, track: 90, feetPerMinute: -1500 },
    bound: null,
  },
});
const dueFor = (aircraft: object) => {
  const wants = wantsOf({ ...NOBODY, registrations: registrations(1) }, [aircraft], START);
  return planCalls(wants, newLedger(START), 500, START).calls.map(([{ by }]) => by);
};

test('an aircraft that comes down in the region is asked for, unless a receiver has just heard it', () => {
  expect(dueFor(seenAt(50.2, 7.6, START - 5 * MINUTE_MS))).toContain('hex');
  expect(dueFor(seenAt(50.2, 7.6, START - MINUTE_MS))).toEqual(['mil']);
});

test('one in mid-ocean needs no call', () => {
  expect(dueFor(seenAt(50, -45, START - 60 * MINUTE_MS))).toEqual(['mil']);
});

test('the beginning of a registration is never asked for', () => {
  const wants = wantsOf({ ...NOBODY, registrations: ['10+*', 'D-ABYT'] }, [], START);
  expect(wants.filter(({ by }) => by === 'reg').map(({ value }) => value)).toEqual(['D-ABYT']);
});
