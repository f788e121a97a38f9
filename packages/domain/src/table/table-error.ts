import { ApiError } from '../api/errors.ts';

export interface TableLimits {
  bytes: number;
  rows: number;
  cells: number;
}

export const TABLE_LIMITS: TableLimits = { bytes: 40 * 1024 * 1024, rows: 250_000, cells: 10_000_000 };

type TableErrorCode =
  | 'table_empty'
  | 'table_too_large'
  | 'table_unreadable'
  | 'table_unsupported'
  | 'table_columns_missing'
  | 'table_date_order';

/** The file as a whole cannot be read. The API passes it on like any other refusal. */
export class TableError extends ApiError {
  // eslint-disable-next-line @typescript-eslint/no-useless-constructor -- narrows the code
  constructor(code: TableErrorCode, message: string) {
    super(code, message);
  }
}

export const tooLarge = (limit: number, unit: string) =>
  new TableError(
    'table_too_large',
    `The file has more than ${limit.toLocaleString('en')} ${unit}. Split it into smaller files.`,
  );
