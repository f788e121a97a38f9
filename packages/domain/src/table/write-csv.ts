import Papa from 'papaparse';

export type Cell = string | number | null | undefined;
type Delimiter = ',' | ';';

const BYTE_ORDER_MARK = '\ufeff';
/** Apostrophes count too, so that reading takes off exactly the one that writing added. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Whole lines, in which no cell runs as a formula. German Excel expects semicolons. */
export const csvLines = (rows: Cell[][], delimiter: Delimiter = ',') =>
  rows.length > 0 ? `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA })}\r\n` : '';

/** The titles, behind the mark by which Excel knows UTF-8. */
export const csvStart = (titles: string[], delimiter?: Delimiter) =>
  BYTE_ORDER_MARK + csvLines([titles], delimiter);

export const writeCsv = (titles: string[], rows: Cell[][], delimiter?: Delimiter) =>
  csvStart(titles, delimiter) + csvLines(rows, delimiter);
