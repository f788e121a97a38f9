import { expect, test } from 'vitest';
import { readLegFile } from './leg-file.ts';

const HEADER = 'registration,flightNo,type,from,to,takeOff,landing';
const read = (text: string, timeZone?: string) =>
  readLegFile(new TextEncoder().encode(text), 2027, { timeZone, zoneHint: 'name a zone' });

test('a German spreadsheet gives the same legs as a clean file', async () => {
  const clean = await read(`${HEADER}\nD-AIXL,LH99,A359,MUC,FRA,2027-02-06T22:30:00Z,2027-02-06T23:20:00Z`);
  const saved = await read(
    'Flüge\n\nDatum;Kennung;Flug;Typ;Von;Nach;Start;Landung\n06.02.2027;d-aixl;lh 099;a359;muc;fra;23:30;0:20\n',
    'Europe/Berlin',
  );
  expect(clean.legs).toMatchObject([{ flightNo: 'LH99', landing: '2027-02-06T23:20:00.000Z' }]);
  expect(saved).toEqual(clean);
});

test('two spellings are one aircraft, and a leg may lack one of its times', async () => {
  const { legs } = await read(`${HEADER}\nD-AIXL,,,MUC,,2027-02-06T08:00Z,\ndaixl,,,,FRA,,2027-02-06T18:00Z`);
  expect(legs).toMatchObject([
    { registration: 'D-AIXL', to: null, landing: null },
    { registration: 'D-AIXL', from: null, takeOff: null },
  ]);
});

test.each([
  ['?,LH1,A320,MUC,FRA,2027-02-06T08:00Z,', /not a registration/],
  ['D-AIXL,LH1,A320,München,FRA,2027-02-06T08:00Z,', /not an airport's code/],
  ['D-AIXL,LH1,A320,MUC,FRA,2027-02-06 08:00,', /no time zone.*name a zone/],
  ['D-AIXL,LH1,A320,MUC,FRA,,', /neither/],
  ['D-AIXL,LH1,A320,MUC,FRA,2027-02-06T08:00Z,2027-02-06T07:00Z', /within a day after/],
])('%s is left out and named', async (row, cause) => {
  const { legs, problems } = await read(`${HEADER}\n${row}\nD-AIXA,LH2,A320,MUC,FRA,2027-02-06T08:00Z,`);
  expect(legs).toHaveLength(1);
  expect(problems).toMatchObject([{ line: 2, value: expect.stringMatching(cause) }]);
});
