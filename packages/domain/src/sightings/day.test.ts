import { expect, test } from 'vitest';
import { berlinDayOf } from '../time/berlin.ts';
import { editionAt, scanHorizon } from './day.ts';

test.each([
  ['2027-02-06T04:59:00Z', '2027-02-05T23:00:00.000Z'],
  ['2027-02-06T05:00:00Z', '2027-02-06T05:00:00.000Z'],
  ['2027-02-06T16:59:00Z', '2027-02-06T11:00:00.000Z'],
  ['2027-03-28T04:00:00Z', '2027-03-28T04:00:00.000Z'],
])('at %s the highlights are those of %s', (now, edition) => {
  expect(editionAt(new Date(now)).toISOString()).toBe(edition);
});

test('a scan reaches midnight in Berlin, and at least twelve hours', () => {
  expect(scanHorizon(new Date('2027-07-01T04:00:00Z')).toISOString()).toBe('2027-07-01T22:00:00.000Z');
  expect(scanHorizon(new Date('2027-07-01T20:00:00Z')).toISOString()).toBe('2027-07-02T08:00:00.000Z');
});

test('the day turns at midnight in Berlin', () => {
  expect(berlinDayOf('2027-07-01T22:00:00Z')).toBe('2027-07-02');
});
