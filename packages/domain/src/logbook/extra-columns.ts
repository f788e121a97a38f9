import { cutTo } from '../text/cut-to.ts';
import type { LogbookTable } from './columns.ts';
import { MAX_EXTRA_TITLE } from './entry.ts';

const MAX_COLUMNS = 300;
/** Leaves room for a column's number. */
const TITLE_LENGTH = MAX_EXTRA_TITLE - ` #${MAX_COLUMNS}`.length;

/** The columns that no field takes. One with no title, or with another's, goes by its number. */
export function extraColumns({ titles, rows, mapping, dropped = [] }: LogbookTable) {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const taken = [...Object.values(mapping), ...dropped];
  const columns = new Map<string, number>();
  for (let column = 0; column < Math.min(width, MAX_COLUMNS); column++) {
    if (taken.includes(column)) continue;
    const title = cutTo(TITLE_LENGTH, titles[column] ?? '');
    columns.set(title && !columns.has(title) ? title : `${title} #${column + 1}`.trim(), column);
  }
  return [...columns].map(([title, column]) => ({ title, column }));
}
