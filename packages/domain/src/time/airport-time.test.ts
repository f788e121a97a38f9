import { expect, test } from 'vitest';
import { airportTimeText } from './airport-time.ts';

test.each([
  ['2027-02-06T22:59:00Z', '23:59', '23:59'],
  ['2027-02-06T23:00:00Z', 'So. 00:00', 'Sun 00:00'],
  ['2027-02-05T09:15:00Z', 'Fr. 10:15', 'Fri 10:15'],
  ['2027-01-20T09:15:00Z', '20. Jan. 10:15', '20 Jan 10:15'],
  ['2026-07-01T09:15:00Z', '1. Juli 2026 11:15', '1 Jul 2026 11:15'],
])('on 6 February 2027, %s reads %s', (time, de, en) => {
  const now = new Date('2027-02-06T08:00:00Z');
  expect([airportTimeText(time, now, 'de'), airportTimeText(time, now, 'en')]).toEqual([de, en]);
});
