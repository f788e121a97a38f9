import { strFromU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { cleanCell } from './delimited.ts';
import { columnNumber, fillMerged, mergesBySheet } from './merged-cells.ts';
import { TableError, tooLarge, type TableLimits } from './table-error.ts';
import { unzip } from './unzip.ts';

const LAST_EXCEL_ROW = 1_048_576;
const MAX_INFLATION = 5;

/** The reader fills in the whole rectangle up to the farthest value, however small the file. */
function gridSize(part: Uint8Array) {
  let rows = 0;
  let columns = 1;
  const addresses = strFromU8(part).matchAll(/\sr\s*=\s*["']([^"'<\d]*)(\d[^"'<]*)["'](?=([^<>]*\/>)?)/g);
  for (const [, letters = '', digits, empty] of addresses) {
    const row = Number(digits);
    if (!(row <= LAST_EXCEL_ROW)) return Infinity;
    if (!letters || empty) continue;
    rows = Math.max(rows, row);
    columns = Math.max(columns, letters.length > 3 ? Infinity : columnNumber(letters));
  }
  return rows * columns;
}

/** A date cell has no zone; the reader puts its wall clock into UTC. A bare time lies on a day around 1900. */
function textOf(value: unknown) {
  if (!(value instanceof Date)) return cleanCell(String(value ?? ''));
  if (Number.isNaN(value.getTime())) return '#####';
  const [day = '', time] = new Date(Math.round(value.getTime() / 1000) * 1000)
    .toISOString()
    .slice(0, -5)
    .split('T');
  if (day <= '1904-01-01') return `${time}`;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

export async function readWorkbook(bytes: Uint8Array, limits: TableLimits) {
  try {
    const parts = unzip(bytes, /\.(xml|rels)$/, limits.bytes * MAX_INFLATION);
    if (!Object.keys(parts).some((name) => name.startsWith('xl/'))) throw unsupportedFormat();
    if (Object.values(parts).reduce((sum, part) => sum + gridSize(part), 0) > limits.cells) {
      throw tooLarge(limits.cells, 'cells');
    }
    // Stored without compression, because the reader would inflate in a worker, which Hermes lacks.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    const merges = mergesBySheet(parts);
    return sheets.map(({ sheet, data }, index) => ({
      name: sheet,
      rows: fillMerged(
        data.map((row) => row.map(textOf)),
        merges[index] ?? [],
      ),
    }));
  } catch (error) {
    if (error instanceof TableError) throw error;
    throw new TableError(
      'table_unreadable',
      'The workbook is damaged. Open it and save it again as XLSX or CSV.',
    );
  }
}

export const unsupportedFormat = () =>
  new TableError(
    'table_unsupported',
    'XLS, ODS, Numbers, PDF, ZIP and password-protected files cannot be read. Save the table as XLSX or CSV.',
  );
