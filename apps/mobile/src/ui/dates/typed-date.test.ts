import { readTyped } from './typed-date';

test.each([
  ['22.05.2027', '2027-05-22'],
  ['03/08/2027', '2027-08-03'],
  [' 2027-05-22 ', '2027-05-22'],
  ['3.8.', '2026-08-03'],
  ['3/8', '2026-08-03'],
  ['1.2.29', '2029-02-01'],
  ['3.8.72', '1972-08-03'],
  ['22. Mai 2027', '2027-05-22'],
  ['31.02.2027', undefined],
  ['22.05.202', undefined],
  ['22052', undefined],
  ['', undefined],
])('the day "%s" is %s', (text, day) => expect(readTyped('date', text, 2026)).toBe(day));

test.each([
  ['14:05', '14:05'],
  ['1405', '14:05'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['2:05 pm', '14:05'],
  ['24:00', undefined],
  ['14:0', undefined],
])('the time "%s" is %s', (text, time) => expect(readTyped('time', text, 2026)).toBe(time));
