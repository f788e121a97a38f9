import Papa from 'papaparse';

type Cell = string | number | null | undefined;

const BYTE_ORDER_MARK = '\ufeff';
/** Apostrophes count too, so that reading takes off exactly the one that writing added. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** CSV that Excel opens as UTF-8 and in which no cell runs as a formula. German Excel expects semicolons. */
export const writeCsv = (titles: string[], rows: Cell[][], delimiter: ',' | ';' = ',') =>
  `${BYTE_ORDER_MARK}${Papa.unparse([titles, ...rows], { delimiter, escapeFormulae: FORMULA })}\r\n`;
