import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthAfter, weeksOf } from './month.ts';

test('May 2027 starts on a Saturday and needs six weeks', () => {
  const weeks = weeksOf('2027-05');
  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-05-01', '2027-05-02']);
  expect(weeks[5]).toEqual(['2027-05-31', null, null, null, null, null, null]);
  expect([monthAfter('2027-01', -1), monthAfter('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
});

test('every day stands once in its month, under its weekday', async () => {
  const dates = fc.date({ min: new Date('1900-01-01Z'), max: new Date('2100-01-01Z'), noInvalidDate: true });
  const property = fc.property(dates, (date) => {
    const day = date.toISOString().slice(0, 10);
    const columns = weeksOf(day.slice(0, 7)).flatMap((week) => (week.includes(day) ? week.indexOf(day) : []));
    expect(columns).toEqual([(date.getUTCDay() + 6) % 7]);
  });
  await fc.assert(property, { seed: 1 });
});
