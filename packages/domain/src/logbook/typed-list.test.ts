import { expect, test } from 'vitest';
import { readTypedList } from './typed-list.ts';

const registrationsIn = (text) => readTypedList(text).aircraft.map(({ registration }) => registration);

test('a typed list splits at spaces, but not within a registration', () => {
  const text = 'dabyt HB JMJ, 54 + 01\noe-lbo N1 D-ABYT ?!';
  expect(registrationsIn(text)).toEqual(['D-ABYT', 'HB-JMJ', '54+01', 'OE-LBO', 'N1']);
  expect(readTypedList(text).refused).toEqual(['?!']);
});

test('a type or flight number describes the aircraft before it', () =>
  expect(readTypedList('D-AIMA A380 LH400 und D-ABYT 747 lh 401')).toEqual({
    aircraft: [
      { registration: 'D-AIMA', type: 'A388', flightNo: 'LH400' },
      { registration: 'D-ABYT', type: null, model: 'Boeing 747', flightNo: 'LH401' },
    ],
    refused: [],
  }));

test.each(['A380', 'B747-8', 'LH400', 'DLH4AB', 'FRA', 'Delta', 'Lufthansa', 'Sonne', 'am Zaun', '25L'])(
  '"%s" is no aircraft',
  (word) => expect(readTypedList(word)).toEqual({ aircraft: [], refused: [word] }),
);

test.each(['ZZ336', '73-7123', 'MM62209', '1001', 'B-7371', 'T.23-04', 'LX-N90442', 'N737AB', 'EK-412'])(
  '%s is one',
  (serial) => expect(registrationsIn(serial)).toEqual([serial]),
);
