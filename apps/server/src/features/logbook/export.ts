import { csvLines, csvStart } from '@spotter/domain/table/write-csv';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import { CSV, Streamed } from '../../core/http/streamed.ts';

const LINES_PER_PART = 400;

/** The column or expression under each title. */
const COLUMNS = {
  registration: 'registration',
  date: 'day',
  time: 'time',
  airport: 'coalesce(airport, place)',
  type: 'coalesce(type, model)',
  airline: 'coalesce(airline, operator)',
  flight: 'flight_no',
  note: 'note',
  latitude: 'lat',
  longitude: 'lng',
};

const cells = sql<(string | number | null)[]>`json_build_array(${sql.raw(Object.values(COLUMNS).join())})`;

const selectLines = (db: Db) =>
  db
    .selectFrom('logEntries')
    .select(['seenAt', 'id', cells.as('cells')])
    .where('registration', 'is not', null);

export const exportLogbook = (separator: ',' | ';') =>
  new Streamed(CSV, async (db, cursor) => {
    const page = await paginate(selectLines(db), { cursor, limit: LINES_PER_PART }, ['seenAt', 'id'], 'asc');
    const start = cursor ? '' : csvStart(Object.keys(COLUMNS), separator);
    const lines = page.items.map((line) => line.cells);
    return { text: start + csvLines(lines, separator), nextCursor: page.nextCursor };
  });
