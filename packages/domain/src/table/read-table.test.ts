import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readRecords } from './read-table.ts';
import { writeCsv } from './write-csv.ts';

const columns = { name: ['name'], note: ['note', 'Bemerkung'] };
const read = async (file, limits) =>
  (await readRecords(typeof file === 'string' ? strToU8(file) : file, columns, ['name'], limits)).map(
    ({ values }) => [values.name, values.note],
  );

function workbook(...sheets) {
  const numbers = sheets.map((_, index) => index + 1);
  const relation = (n) =>
    `<Relationship Id="r${n}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="sheet${n}.xml"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${numbers.map((n) => `<sheet name="S${n}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${numbers.map(relation).join('')}</Relationships>`,
    ...Object.fromEntries(
      sheets.map((rows, index) => [
        `xl/sheet${index + 1}.xml`,
        `<worksheet>${rows.includes('<sheetData>') ? rows : `<sheetData>${rows}</sheetData>`}</worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
const cell = (address, text) => `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
const row = (n, ...texts) =>
  `<row r="${n}">${texts.map((text, at) => cell('ABC'[at] + n, text)).join('')}</row>`;

test.each([
  ['commas', 'name,note\nA,"Süd, 5 €"\n'],
  [
    'a title, empty rows and semicolons',
    'Meine Liste, 2020;\r\n;\r\nBEMERKUNG (frei);Name\r\n\r\nSüd, 5 €;A\r\n;\r\n',
  ],
  ['a repeated header', 'name|note\nA|Süd, 5 €\nname|note'],
  ['spaces before quotes', 'name, note\nA, "Süd, 5 €"'],
  ['a comma without quotes', 'name,note\rA,Süd, 5 €'],
  ['Windows-1252', Buffer.from('name;note\nA;Süd, 5 \x80', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffname\tnote\nA\tSüd, 5 €', 'utf16le')],
  [
    'a workbook with a cover sheet',
    workbook(row(1, 'Hallo'), row(2, 'Name', 'Note') + row(4, 'A', 'Süd, 5 €')),
  ],
])('reads %s', async (_, file) => expect(await read(file)).toEqual([['A', 'Süd, 5 €']]));

test('formulas with an error or no stored result are empty cells', async () => {
  const formulas = [
    '<c r="B2" t="e"><v>#N/A</v></c>',
    '<c r="B3"><f>1+1</f><v></v></c>',
    '<c r="B4"><f>1+1</f></c>',
  ];
  const rows = formulas.map((formula, at) => `<row r="${at + 2}">${cell(`A${at + 2}`, 'A')}${formula}</row>`);
  expect(await read(workbook(row(1, 'name', 'note') + rows.join('')))).toEqual(Array(3).fill(['A', '']));
});

test('a stray quote costs no other row', async () =>
  expect(await read('name,note\nA,"open\nB,fine\nC,"two, words"\nD,last')).toEqual([
    ['A', '"open'],
    ['B', 'fine'],
    ['C', 'two, words'],
    ['D', 'last'],
  ]));

test.each([
  ['table_empty', ' \n\n'],
  ['table_columns_missing', 'a,b\n1,2'],
  ['table_unreadable', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 1, 2])],
  ['table_unreadable', workbook(row(1, 'name')).slice(0, 100)],
  ['table_unsupported', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0])],
  ['table_too_large', workbook(`<row r="1048576">${cell('XFD1048576', 'x')}</row>`)],
  ['table_too_large', workbook('<row r="9999999999"></row>')],
])('refuses with %s (%#)', (code, file) => expect(read(file)).rejects.toMatchObject({ code }));

test('refuses a zip bomb by its declared size, and too many rows', async () => {
  const bomb = workbook(row(1, 'name'.repeat(100_000)));
  await expect(read(bomb, { bytes: 10_000, rows: 9, cells: 9 })).rejects.toThrow('once unpacked');
  await expect(read('name\na\nb\nc', { bytes: 99, rows: 2, cells: 99 })).rejects.toThrow('more than 2 rows');
});

test('a zip bomb that understates its size is refused where it outgrows that', async () => {
  const padded = `${row(1, 'name')}${row(2, 'A')}</sheetData></worksheet><!--${' '.repeat(5_000_000)}`;
  const bomb = Buffer.from(workbook(padded));
  const declaredSize = bomb.lastIndexOf('PK\x01\x02') + 24;
  // Cut off there, the part would be a sound sheet.
  bomb.writeUInt32LE('<worksheet><sheetData>'.length + padded.indexOf('<!--'), declaredSize);
  await expect(read(bomb)).rejects.toMatchObject({ code: 'table_unreadable' });
});

test('written cells never start a formula, and read back the same', async () => {
  expect(writeCsv(['name'], [['=1+1'], ['@x']])).toBe('\ufeffname\r\n"\'=1+1"\r\n"\'@x"\r\n');
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\'",;\n\t aü|') }).map((note) => note.trim());
  await fc.assert(
    fc.asyncProperty(fc.array(text), fc.constantFrom(',', ';'), async (notes, delimiter) => {
      const rows = notes.map((note) => ['A', note]);
      expect(await read(writeCsv(['name', 'note'], rows, delimiter))).toEqual(rows);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a merged cell counts for each of its rows, on its own sheet only', async () => {
  const rows = row(1, 'note', 'name') + row(2, 'Süd', 'A') + `<row r="3">${cell('B3', 'B')}</row>`;
  const merged = `<sheetData>${rows}</sheetData><mergeCells><mergeCell ref="A2:A900000"/></mergeCells>`;
  expect(await read(workbook(rows, merged))).toEqual([
    ['A', 'Süd'],
    ['B', ''],
    ['A', 'Süd'],
    ['B', 'Süd'],
  ]);
});
