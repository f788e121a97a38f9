import { dateReader, type DateOrder } from '../table/dates.ts';
import { problemAt } from '../table/problem.ts';
import { readTables, recordsOf, tablesWith } from '../table/read-table.ts';
import { LOGBOOK_COLUMNS, mappingByContent, type LogbookTable } from './columns.ts';
import { extraColumns } from './extra-columns.ts';
import type { LogbookProblem } from './problems.ts';
import { rowReader } from './read-row.ts';

/** The file's sheets, each with the likeliest mapping of its columns. */
export async function openLogbook(bytes: Uint8Array, thisYear: number): Promise<LogbookTable[]> {
  const tables = await readTables(bytes, LOGBOOK_COLUMNS);
  return tables.map((table) => ({ ...table, mapping: mappingByContent(table, thisYear) }));
}

/** For each row, its filled cells that no field takes. */
function extrasOf(table: LogbookTable) {
  const columns = extraColumns(table);
  return table.rows.map(({ cells }) =>
    columns.map(({ title, column }) => ({ title, value: cells[column] ?? '' })).filter(({ value }) => value),
  );
}

/** The entries in file order. Throws a `TableError` if columns are missing or the order of the dates is open. */
export function readLogbook(
  tables: LogbookTable[],
  thisYear: number,
  dateOrder?: DateOrder,
  lastDay = `${thisYear}-12-31`,
) {
  const usable = tablesWith(tables, LOGBOOK_COLUMNS, ['registration', 'date']);
  const problems: LogbookProblem[] = tables
    .filter((table) => !usable.includes(table))
    .map(({ sheet }) => problemAt({ sheet, line: 1 }, 'sheet', '', true));
  const records = usable.flatMap((table) => recordsOf(table, LOGBOOK_COLUMNS));
  const dateOf = dateReader(
    records.map(({ values }) => values.date),
    thisYear,
    dateOrder,
  );
  const extras = usable.flatMap(extrasOf);
  const read = rowReader(dateOf, lastDay, problems);
  return { entries: records.flatMap((record, index) => read(record, extras[index] ?? [])), problems };
}
