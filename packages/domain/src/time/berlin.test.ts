import { TZDate } from '@date-fns/tz';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { berlinClockOf, berlinHour, berlinInstantOf } from './berlin.ts';

test('the clock agrees with a time-zone library, and reads back as it was written', async () => {
  const seconds = fc.integer({ min: Date.UTC(1990, 0) / 1000, max: Date.UTC(2037, 0) / 1000 });
  await fc.assert(
    fc.property(seconds, (second) => {
      const shown = berlinClockOf(second * 1000);
      expect(shown).toBe(new TZDate(second * 1000, 'Europe/Berlin').toISOString().slice(0, 19));
      expect(berlinClockOf(berlinInstantOf(shown))).toBe(shown);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2027-01-05T00:00:00', '2027-01-04T23:00:00Z'],
  ['2027-03-28T01:30:00', '2027-03-28T00:30:00Z'],
  ['2027-03-28T02:30:00', '2027-03-28T01:30:00Z'],
  ['2027-03-28T03:00:00', '2027-03-28T01:00:00Z'],
  ['2027-10-31T01:30:00', '2027-10-30T23:30:00Z'],
  ['2027-10-31T02:30:00', '2027-10-31T01:30:00Z'],
])('%s in Berlin is %s', (wallClock, instant) =>
  expect(berlinInstantOf(wallClock)).toBe(Date.parse(instant)),
);

test('an hour on a later day keeps its place on the clock across a change', () => {
  expect(berlinHour(new Date('2027-03-26T23:30:00Z'), 12, 1)).toEqual(new Date('2027-03-28T10:00:00Z'));
});
