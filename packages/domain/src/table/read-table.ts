import { readDelimited } from './delimited.ts';
import { findHeader, type Columns, type Mapping } from './header.ts';
import { TABLE_LIMITS, TableError, tooLarge } from './table-error.ts';
import { readWorkbook, unsupportedFormat } from './workbook.ts';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: string[];
  /** The row had more cells than the header. The rest was added to the last one. */
  overflows?: boolean;
}

export interface Table<Field extends string> {
  /** The sheet's name. Null for a text file. */
  sheet: string | null;
  /** Empty where no row looks like a header. */
  titles: string[];
  mapping: Mapping<Field>;
  rows: TableRow[];
}

interface Sheet {
  name: string | null;
  rows: string[][];
  separator?: string;
}

const TITLE_CELLS = 2;

const startsWith = (bytes: Uint8Array, magic: string) =>
  magic.split('').every((letter, at) => bytes[at] === letter.charCodeAt(0));

async function readSheets(
  bytes: Uint8Array,
  columns: Columns<string>,
  limits = TABLE_LIMITS,
): Promise<Sheet[]> {
  if (bytes.length > limits.bytes) throw tooLarge(limits.bytes / 2 ** 20, 'MB');
  if (startsWith(bytes, 'PK\x03\x04')) return readWorkbook(bytes, limits);
  if (startsWith(bytes, '\xd0\xcf\x11\xe0') || startsWith(bytes, '%PDF')) throw unsupportedFormat();
  return [{ name: null, ...readDelimited(bytes, columns, limits) }];
}

function tableOf<Field extends string>(
  { name, rows, separator }: Sheet,
  columns: Columns<Field>,
): Table<Field> {
  const header = findHeader(rows, columns);
  // One familiar word among the data, such as the note "Foto", makes no header.
  const found =
    header.matches > 1 || (header.matches === 1 && !/\d/.test(rows[header.index]?.join('') ?? ''));
  const titles = (found && rows[header.index]) || [];
  const width = titles.length;
  const isLast = !rows.slice(header.index + 1).some((cells) => cells.some(Boolean));
  // Sorting moves a header among its rows. A title above it fills fewer cells than they do.
  const isData = (cells: string[]) =>
    cells.filter(Boolean).length >= (isLast ? 2 : TITLE_CELLS + 1) && /\d/.test(cells.join(''));
  const body: TableRow[] = [];
  for (const [index, cells] of rows.entries()) {
    if ((found && index < header.index && !isData(cells)) || !cells.some(Boolean)) continue;
    // The header itself, which files that were pasted together repeat.
    if (found && titles.every((title, column) => (cells[column] ?? '') === title)) continue;
    if (found && separator && cells.slice(width).some(Boolean)) {
      const last = cells
        .slice(width - 1)
        .filter(Boolean)
        .join(`${separator} `);
      body.push({ line: index + 1, cells: [...cells.slice(0, width - 1), last], overflows: true });
    } else body.push({ line: index + 1, cells });
  }
  return { sheet: name, titles, mapping: found ? header.mapping : {}, rows: body };
}

/** Reads CSV, TSV or XLSX into one table for each sheet that holds anything. Every cell is trimmed text. */
export async function readTables<Field extends string>(
  bytes: Uint8Array,
  columns: Columns<Field>,
  limits = TABLE_LIMITS,
) {
  const tables = (await readSheets(bytes, columns, limits))
    .map((sheet) => tableOf(sheet, columns))
    .filter(({ titles, rows }) => titles.length || rows.length);
  if (!tables.length) throw new TableError('table_empty', 'The file is empty.');
  if (tables.reduce((sum, { rows }) => sum + rows.length, 0) > limits.rows)
    throw tooLarge(limits.rows, 'rows');
  return tables;
}

export interface TableRecord<Field extends string> {
  sheet: string | null;
  line: number;
  overflows?: boolean;
  /** Empty where the cell is, or where the file has no such column. */
  values: Record<Field, string>;
}

export function recordsOf<Field extends string>(
  { sheet, rows, mapping }: Table<Field>,
  columns: Columns<Field>,
) {
  const fields = Object.keys(columns) as Field[];
  return rows.map(({ line, cells, overflows }): TableRecord<Field> => {
    const values = {} as Record<Field, string>;
    for (const field of fields) values[field] = cells[mapping[field] ?? -1] ?? '';
    return { sheet, line, overflows, values };
  });
}

/** The tables that have all the required columns. A file with none is refused. */
export function tablesWith<Field extends string>(
  tables: Table<Field>[],
  columns: Columns<Field>,
  required: NoInfer<Field>[],
) {
  const missingIn = ({ mapping }: Table<Field>) => required.filter((field) => mapping[field] === undefined);
  const complete = tables.filter((table) => !missingIn(table).length);
  if (complete.length) return complete;
  const [missing = required] = tables.map(missingIn).sort((a, b) => a.length - b.length);
  const wanted = missing.map(
    (field) =>
      `${field} (titled ${columns[field]
        .slice(0, 3)
        .map((title) => `"${title}"`)
        .join(' or ')})`,
  );
  throw new TableError(
    'table_columns_missing',
    `The file has no column for ${wanted.join(' and none for ')}.`,
  );
}

/** For callers that need no say in the mapping: every row of every sheet that has the required columns. */
export async function readRecords<Field extends string>(
  bytes: Uint8Array,
  columns: Columns<Field>,
  required: NoInfer<Field>[],
  limits = TABLE_LIMITS,
) {
  const tables = tablesWith(await readTables(bytes, columns, limits), columns, required);
  return tables.flatMap((table) => recordsOf(table, columns));
}
