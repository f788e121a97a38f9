import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { TableError } from '../table/table-error.ts';
import { entryInput } from './entry.ts';
import { importBatches, MAX_BATCH_BYTES } from './import-batches.ts';
import { openLogbook, readLogbook } from './read-logbook.ts';

const read = async (file) => readLogbook(await openLogbook(Buffer.from(file), 2027), 2027);
const brief = ({ registration, day, airport, note }) => [registration, day, airport, note].join(' ');

test.each([
  [
    'German titles',
    'Mein Logbuch\n\nBemerkung;Ort;Kennz.;Datum\nSonne;Frankfurt/Main;dabyt;03.08.11\n;Tegel;54 + 01;13.10.19',
  ],
  [
    'American dates',
    'Tail #\tDate (UTC)\tLocation\tNotes\nD ABYT\t8/3/2011\teddf\tSonne\n54+01\t10/13/2019\tEDDT\t',
  ],
  ['no titles', '3.8.2011,D-ABYT,FRA,Sonne\n13.10.2019,54+01,TXL,'],
  [
    'registrations under "Aircraft"',
    'Aircraft,Date,Airport,Note\nD-ABYT,2011-08-03,FRA,Sonne\n54+01,2019-10-13,TXL,',
  ],
  [
    'dates under "Zeit"',
    'Reg;Zeit;Flughafen;Notiz\nD.ABYT;3. Aug. 2011 14:05;FRA;Sonne\n54+01;13. Okt. 2019;Berlin (TXL);',
  ],
  [
    'a weekday and a place beside date and airport',
    'Tag;Datum;Ort;Flughafen;Reg;Notiz\nMi;3.8.11;Zaun;FRA;D-ABYT;Sonne\nSo;13.10.19;Dach;TXL;54+01;',
  ],
])('reads a logbook with %s', async (_, file) => {
  const { entries, problems } = await read(file);
  expect(entries.map(brief)).toEqual(['D-ABYT 2011-08-03 FRA Sonne', '54+01 2019-10-13 TXL ']);
  expect(problems).toEqual([]);
});

test('a bad row is named with its cause, and the rest is read', async () => {
  const { entries, problems } = await read(
    [
      'reg,date,airport,type',
      'unbekannt,1.1.20,FRA',
      'D-ABYT?,1.1.20,FRA',
      'D-ABYT,31.2.20,FRA',
      '',
      'D-ABYT,,FRA',
      'D-ABYT,1.1.2202,FRA',
      'D-ABYT,1.1.10,Berlin,Zeppelin',
      'OE-LBO,1.1.20,Garten,A320',
    ].join('\n'),
  );
  expect(problems.map(({ line, cause }) => `${line} ${cause}`)).toEqual([
    '2 registrationMissing',
    '3 registration',
    '4 date',
    '6 dateMissing',
    '7 dateFar',
    '8 airportOpen',
    '9 airport',
  ]);
  expect(entries).toMatchObject([
    { airport: null, place: 'Berlin', type: null, model: 'Zeppelin' },
    { airport: null, place: 'Garten', type: 'A320', model: '' },
  ]);
});

test('another kind of table is refused', () =>
  expect(read('Datum;Betrag;Zweck\n1.1.2020;12,50;Einkauf')).rejects.toThrow('no column for registration'));

test('whatever the cells hold, the reader refuses plainly or gives entries that the API accepts', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('dabyt', '1.2.03', '14:05', 'FRA', '50,1', '747', '"'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell, { maxLength: 8 })), async (rows) => {
      const lines = rows.map((row, index) => (index % 2 ? row : ['N1', '1.2.03', ...row]).join(';'));
      const file = ['reg;date;time;airport;type;airline;flight;lat;lon;note', ...lines].join('\n');
      const result = await read(file).catch((error) => expect(error).toBeInstanceOf(TableError));
      for (const entry of result?.entries ?? []) expect(entryInput.parse(entry)).toEqual(entry);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('batches stay below the size limit and number equal rows across them', () => {
  const entry = entryInput.parse({ registration: 'N1', day: '2020-01-01', note: '\u0001'.repeat(2000) });
  const batches = importBatches(Array(1000).fill(entry));
  for (const batch of batches) expect(JSON.stringify(batch).length).toBeLessThan(MAX_BATCH_BYTES);
  expect(batches.flat().at(-1).occurrence).toBe(1000);
});

test.each([
  ['D-AIRX Weimar', 'D-AIRX', 'Weimar · Sonne'],
  ['HB IJL (Nyon)', 'HB-IJL', '(Nyon) · Sonne'],
  ['D-AIRX R', 'D-AIRX', 'R · Sonne'],
  ['Lufthansa D-AIRX', 'D-AIRX', 'Lufthansa · Sonne'],
  ['08-8204 Ramstein', '08-8204', 'Ramstein · Sonne'],
  ['T.23-04', 'T.23-04', 'Sonne'],
  ['54 + 01', '54+01', 'Sonne'],
])('"%s" gives the registration, and any other words go to the note', async (cell, registration, note) => {
  const { entries, problems } = await read(`Reg;Datum;Notiz\n${cell};3.8.2011;Sonne`);
  expect([entries, problems]).toMatchObject([[{ registration, note }], []]);
});

test('a second aircraft in the same cell is pointed out', async () => {
  const { entries, problems } = await read('Reg;Datum\nD-AIMA, D-ABYT;3.8.2011');
  expect(entries).toMatchObject([{ registration: 'D-AIMA', note: 'D-ABYT' }]);
  expect(problems).toMatchObject([{ cause: 'registrations', skipped: false }]);
});

test.each([0, 1, 2, 80])(
  'a header that sorting has moved below %i rows costs none of them',
  async (above) => {
    const rows = Array.from({ length: Math.max(2, above) }, (_, at) => `D-ABYT;3.8.2011;FRA;A${at};B744`);
    const { entries, problems } = await read(rows.toSpliced(above, 0, 'Reg;Datum;Ort;Notiz;Typ').join('\n'));
    expect(entries.map(({ note }) => note)).toEqual(rows.map((_, at) => `A${at}`));
    expect(problems).toEqual([]);
  },
);

test.each(['Aircraft Type Name', 'Plane'])('the type is read under "%s"', async (title) => {
  const { entries } = await read(`Date,From,${title},Tail Number\n2019-05-02,FRA,Airbus A321,D-AIRX`);
  expect(entries).toMatchObject([{ type: 'A321' }]);
});

test('other columns are kept under their titles, unless the member drops them', async () => {
  const [table] = await openLogbook(
    Buffer.from('Reg;Unit;Datum;C/N;;Unit\n54+01;LTG 62;3.8.2011;018;Tag der Bw;-'),
    2027,
  );
  const unit = { title: 'Unit', value: 'LTG 62' };
  expect(readLogbook([table], 2027).entries).toMatchObject([
    { msn: '018', extras: [unit, { title: '#5', value: 'Tag der Bw' }, { title: 'Unit #6', value: '-' }] },
  ]);
  expect(readLogbook([{ ...table, dropped: [4, 5] }], 2027).entries[0].extras).toEqual([unit]);
});

test('a day later this year lies in the future too', async () => {
  const tables = await openLogbook(Buffer.from('Reg;Datum\nN1;5.1.2027\nN2;5.11.2027'), 2027);
  expect(readLogbook(tables, 2027, undefined, '2027-01-06').problems).toMatchObject([
    { line: 3, cause: 'dateFar' },
  ]);
});
