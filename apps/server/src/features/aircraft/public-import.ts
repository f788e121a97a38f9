import { readRecords, readTables } from '@spotter/domain/table/read-table';
import type { TableLimits } from '@spotter/domain/table/table-error';
import Papa from 'papaparse';
import type { Db } from '../../core/database/connect.ts';
import { AIRFRAMES, PUBLIC_TABLES, type PublicTable } from './public-tables.ts';

export { PUBLIC_TABLES };

export const PUBLIC_TABLE_LIMITS: TableLimits = {
  bytes: 200 * 1024 * 1024,
  rows: 2_000_000,
  cells: 40_000_000,
};
const HEAD_BYTES = 2048;
/** Above the world's runways, which must be saved together. */
const BATCH_ROWS = 50_000;

/** Which table a CSV file holds, going by its header. */
export async function publicTableOf(bytes: Uint8Array) {
  for (const table of PUBLIC_TABLES) {
    const [head] = await readTables(bytes.subarray(0, HEAD_BYTES), table.columns);
    if (table.required.every((field) => head?.mapping[field] !== undefined)) return table;
  }
  return undefined;
}

async function save(transaction: Db, table: PublicTable, usable: { key: string }[]) {
  const rows = [...new Map(usable.reverse().map((row) => [row.key, row])).values()];
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    await table.save(JSON.stringify(rows.slice(start, start + BATCH_ROWS))).execute(transaction);
  }
  return rows.length;
}

/** Safe to repeat. Rows that the file lacks stay. */
export async function importPublicTable(db: Db, table: PublicTable, bytes: Uint8Array) {
  const records = await readRecords(bytes, table.columns, table.required, PUBLIC_TABLE_LIMITS);
  const usable = records.flatMap(({ values }) => table.read(values) ?? []);
  const used = await db.transaction().execute((transaction) => save(transaction, table, usable));
  return { read: records.length, used };
}

/** For standing-data's own `aircraft/` files, whose columns are fixed. Says how many rows were of use. */
export function importAirframes(transaction: Db, files: string[]) {
  const usable = files
    .flatMap(
      (csv) => Papa.parse<Partial<Record<string, string>>>(csv, { header: true, skipEmptyLines: true }).data,
    )
    .flatMap((row) => {
      const cellOf = (names: string[]) => names.map((name) => row[name]).find(Boolean) ?? '';
      const values = Object.entries(AIRFRAMES.columns).map(
        ([field, names]) => [field, cellOf(names)] as const,
      );
      return AIRFRAMES.read(Object.fromEntries(values)) ?? [];
    });
  return save(transaction, AIRFRAMES, usable);
}
