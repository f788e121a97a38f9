import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { findHeader, type Columns } from './header.ts';
import { TableError, tooLarge, type TableLimits } from './table-error.ts';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const EMPTY_ROW: string[] = [];

/** Excel saves CSV in Windows-1252 and does not say so. Detectors guess wrong on files of a few lines. */
function decode(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

/** Also takes off the apostrophe that `writeCsv` puts before what a spreadsheet would run as a formula. */
export const cleanCell = (cell: string) => cell.trim().replace(/^'(?='*[=+\-@\t])/, '');

const isBinary = (sample: string) => (sample.match(/(?![\t\n])\p{Cc}/gu)?.length ?? 0) > sample.length / 20;

function splitLine(line: string, delimiter: string) {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length ? line.split(delimiter) : (data[0] ?? []);
}

function split(whole: string, delimiter: string, limits: TableLimits) {
  // A quote opens a cell even after a space.
  const text = whole.replace(new RegExp(`[${delimiter}] {1,40}"(?!")`, 'g'), `${delimiter}"`);
  const rows: string[][] = [];
  let start = 0;
  let filled = 0;
  let cells = 0;
  const add = (row: string[]) => {
    const cleaned = row.map(cleanCell);
    const isFilled = cleaned.some(Boolean);
    if (isFilled && ++filled > limits.rows) throw tooLarge(limits.rows, 'rows');
    if ((cells += isFilled ? row.length : 1) > limits.cells) throw tooLarge(limits.cells, 'cells');
    rows.push(isFilled ? cleaned : EMPTY_ROW);
  };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      if (errors.length) {
        // A stray quote would swallow the rows after it, so these lines are read one by one.
        const lines = text.slice(start, meta.cursor).replace(/\n$/, '').split('\n');
        for (const line of lines) add(splitLine(line, delimiter));
      } else add(data);
      start = meta.cursor;
    },
  });
  return rows;
}

export function readDelimited(bytes: Uint8Array, columns: Columns<string>, limits: TableLimits) {
  const text = decode(bytes)
    .replace(/\0/g, '')
    .replace(/\r+\n?/g, '\n');
  if (isBinary(text.slice(0, SAMPLE_LENGTH))) {
    throw new TableError(
      'table_unreadable',
      'The file is neither text nor a workbook. Save it as CSV (UTF-8) or XLSX.',
    );
  }
  // The right separator reveals the most column titles or, without titles, splits the most rows.
  const merit = (separator: string) => {
    const sample = split(text.slice(0, SAMPLE_LENGTH), separator, limits);
    return (
      findHeader(sample, columns).matches +
      sample.filter((row) => row.length > 1).length / (sample.length + 1)
    );
  };
  const merits = SEPARATORS.map(merit);
  const separator = SEPARATORS[merits.indexOf(Math.max(...merits))] ?? ',';
  return { separator, rows: split(text, separator, limits) };
}
