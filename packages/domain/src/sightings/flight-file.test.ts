import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFlightFile } from './flight-file.ts';

const RECORD = {
  registration: 'D-ABCD',
  airline: 'Example Air',
  type: 'A320',
  airport: 'FRA',
  direction: 'arr',
  scheduledAt: '2026-08-01T14:05:00.000Z',
};
const JSON_LINE = JSON.stringify(RECORD);
const read = (text: string, timeZone?: string) =>
  readFlightFile(new TextEncoder().encode(text), new Date('2026-08-01'), timeZone);

test.each([
  ['a JSON list', `[${JSON_LINE}]`],
  ['one JSON record with a byte-order mark', `\ufeff${JSON.stringify(RECORD, null, 2)}`],
  ['a board', `{"flights":[${JSON_LINE}]}`],
  ['CSV', `${Object.keys(RECORD)}\n${Object.values(RECORD)}`],
  [
    'a German sheet',
    'Flüge\r\n\r\nKennung;Airline;Typ;Flughafen;Richtung;Geplant\r\nD-ABCD;Example Air;A320;Frankfurt;Ankunft;01.08.2026 16:05+02:00\r\n',
  ],
  [
    'a date and a time in two columns',
    'reg,airline,type,airport,direction,date,time\nD-ABCD,Example Air,A320,eddf,ARR,2026-08-01,14:05Z',
  ],
])('%s gives the record', async (_, text) => {
  expect(await read(text)).toEqual({ flights: [RECORD], problems: [] });
});

test('a bad line is named and costs no other', async () => {
  const lines = [
    JSON_LINE,
    '{oops',
    '',
    JSON_LINE.replace('arr', 'up'),
    JSON_LINE.replace('FRA', 'Nowhere at all'),
    JSON_LINE,
  ];
  expect(await read(lines.join('\n'))).toEqual({
    flights: [RECORD, RECORD],
    problems: [
      'Line 2: This is not JSON.',
      expect.stringMatching(/^Line 4: direction "up"/),
      expect.stringMatching(/^Line 5: "Nowhere/),
    ],
  });
});

test('a flight whose registration cannot be read is kept, and the registration is named', async () => {
  const { flights, problems } = await read(JSON_LINE.replace('D-ABCD', 'ask the tower'));
  expect(flights).toHaveLength(1);
  expect(problems).toEqual([expect.stringContaining('"ask the tower" is not a registration')]);
});

test('a time without a zone is not guessed', async () => {
  const local = JSON_LINE.replace('T14:05:00.000Z', ' 16:05');
  expect(await read(local)).toEqual({
    flights: [],
    problems: [expect.stringContaining('FLIGHTS_FILE_TIME_ZONE')],
  });
  expect((await read(local, 'Europe/Berlin')).flights).toEqual([RECORD]);
});

test('a cut-off file fails as a whole', async () => {
  await expect(read(`[${JSON_LINE},`)).rejects.toThrow('not valid JSON');
});

test('whatever a field holds, the row is either read or named', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(RECORD)), fc.jsonValue(), async (field, value) => {
      const { flights, problems } = await read(JSON.stringify([{ ...RECORD, [field]: value }]));
      expect(flights.length + problems.length).toBeGreaterThan(0);
    }),
    { seed: 3, numRuns: 200 },
  );
});
