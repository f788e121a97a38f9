import type { LogbookTable } from '@spotter/domain/logbook/columns';
import { readLogbook } from '@spotter/domain/logbook/read-logbook';
import { DateOrderError, type DateOrder } from '@spotter/domain/table/dates';
import { TableError } from '@spotter/domain/table/table-error';
import { latestDay } from '@spotter/domain/time/future-day';

interface Preview extends Partial<ReturnType<typeof readLogbook>> {
  /** Stays once it is answered, so that the answer can be changed. */
  question?: DateOrderError;
  lacksColumns?: boolean;
}

export function previewOf(tables: LogbookTable[], order: DateOrder | undefined): Preview {
  const thisYear = new Date().getFullYear();
  const read = (dateOrder?: DateOrder) => readLogbook(tables, thisYear, dateOrder, latestDay(Date.now()));
  try {
    return read();
  } catch (error) {
    if (error instanceof DateOrderError) return { question: error, ...(order && read(order)) };
    if (error instanceof TableError) return { lacksColumns: true };
    throw error;
  }
}
