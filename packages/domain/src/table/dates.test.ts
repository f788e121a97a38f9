import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DateOrderError, dateReader, readTime } from './dates.ts';

const days = (column, order) => column.map(dateReader(column, 2027, order)).map((date) => date?.day ?? null);

test.each([
  '2011-08-03',
  '2011/8/3',
  '20110803',
  '03.08.2011',
  '3. 8. 11',
  'Mi, 03.08.2011',
  'Mittwoch, 3. August 2011',
  '3rd of August 2011',
  'Aug 3, 2011',
  '03-Aug-11',
  '03AUG11',
  '40758',
  '2011-08-03T23:30:00-05:00',
  '03.08.2011, 14:05 Uhr',
])('%s is the 3rd of August 2011', (text) => expect(days([text])).toEqual(['2011-08-03']));

test('German and Austrian month names, and years of the last century', () =>
  expect(days(['1. März 98', '2. Jänner 2020', '3. Mrz. 2020', '4 Dez 2020'])).toEqual([
    '1998-03-01',
    '2020-01-02',
    '2020-03-03',
    '2020-12-04',
  ]));

test.each(['', '31.02.2020', '2020', 'August 2011', '03.08.', '13.13.2020', 'gestern'])(
  '"%s" is no day',
  (text) => expect(days([text])).toEqual([null]),
);

test('one date settles the order of a whole column', () => {
  expect(days(['03/08/2011', '13/10/2019'])).toEqual(['2011-08-03', '2019-10-13']);
  expect(days(['8/3/2011', '10/13/2019'])).toEqual(['2011-08-03', '2019-10-13']);
  expect(days(['05/05/2011'])).toEqual(['2011-05-05']);
});

test('an open or mixed order is never guessed', () => {
  expect(() => days(['03/08/2011', '01/02/2024'])).toThrow(DateOrderError);
  expect(() => days(['03/08/2011', '13/10/2019', '1/21/2024'])).toThrow(DateOrderError);
  expect(() => days(['11-08-03', '19-10-13'])).toThrow(DateOrderError);
  expect(days(['03/08/2011'], 'mdy')).toEqual(['2011-03-08']);
});

test.each(['14:05', '2:05 PM', '14.05 Uhr', '1405', '14:05:00'])('%s is a time', (text) =>
  expect(readTime(text)).toBe('14:05:00'),
);

test('any text gives a real day, nothing, or the question about the order', async () => {
  const dateLike = fc.string({ unit: fc.constantFrom(...'0123456789./- :Aug'), maxLength: 20 });
  await fc.assert(
    fc.property(dateLike, (text) => {
      const [day] = days([text], 'dmy');
      if (day) expect(new Date(day).toISOString().slice(0, 10)).toBe(day);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
