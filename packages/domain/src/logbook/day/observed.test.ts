import { expect, test } from 'vitest';
import { movementsOfDay } from './observed.ts';

const at = (clock: string) => `2027-02-06T${clock}:00Z`;
const landing = { registration: 'D-AIZZ', direction: 'arr' };
const flight = (clock: string, more = {}) => ({
  ...landing,
  id: 'listed',
  expectedAt: at(clock),
  certainty: 'confirmed',
  ...more,
});
const seen = (clock: string, more = {}) => ({ ...landing, id: 'seen', at: at(clock), runway: null, ...more });

test.each([
  [
    'a forecast takes the observed time',
    flight('10:30', { certainty: 'likely' }),
    seen('10:12'),
    ['listed 10:12'],
  ],
  [
    'so does a timetable, from the runway',
    flight('10:30'),
    seen('10:12', { runway: '25L' }),
    ['listed 10:12'],
  ],
  ['but not from an estimate', flight('10:30'), seen('10:26'), ['listed 10:30']],
  ['the next rotation is another', flight('10:30'), seen('13:00'), ['listed 10:30', 'seen 13:00']],
  [
    'so is the take-off',
    flight('10:30'),
    seen('11:10', { direction: 'dep' }),
    ['listed 10:30', 'seen 11:10'],
  ],
  [
    'what came despite a cancellation counts',
    flight('10:30', { status: 'cancelled' }),
    seen('10:31'),
    ['seen 10:31'],
  ],
])('%s', (_, listed, observed, expected) => {
  const movements = movementsOfDay([listed], [observed]);
  expect(movements.map(({ id, at }) => `${id} ${new Date(at).toISOString().slice(11, 16)}`)).toEqual(
    expected,
  );
});
