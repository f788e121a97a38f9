import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { joinLines } from './join-lines.ts';

const seen = (time, more = {}) => ({
  registration: 'D-ABYT',
  day: '2015-08-30',
  time,
  airport: 'FRA',
  location: null,
  ...more,
});
const point = { lat: 50, lng: 8.5 };

test('a burst is one line, and the same aircraft hours later or elsewhere is another', () => {
  const shots = [
    seen(null),
    seen('14:00:00'),
    seen('09:00:02'),
    seen('09:00:00'),
    seen('09:10:00', { airport: 'MUC' }),
  ];
  const { added, joins } = joinLines(shots, [], randomUUID);
  expect(added).toMatchObject([{ time: '09:00:00' }, { airport: 'MUC' }, { time: '14:00:00' }]);
  expect(joins.filter(({ entryId }) => entryId === added[0].id)).toHaveLength(3);
});

test('a photo joins the nearest line, or one with no time, and lends it a point once', () => {
  const logged = [
    { id: 'open', ...seen(null, { airport: null }) },
    { id: 'landing', ...seen('09:00:00', { registration: 'DABYT' }) },
    { id: 'take-off', ...seen('09:40:00') },
  ];
  const shots = ['09:05:00', '09:25:00', '09:26:00', '18:00:00'].map((time) =>
    seen(time, { location: point }),
  );
  expect(joinLines(shots, logged, randomUUID)).toMatchObject({
    added: [],
    joins: [
      { entryId: 'landing', lent: point },
      { entryId: 'take-off', lent: point },
      { entryId: 'take-off', lent: null },
      { entryId: 'open', lent: point },
    ],
  });
});
