import { csvLines, csvStart, type Cell } from '@spotter/domain/table/write-csv';
import { sql } from 'kysely';
import { CSV, Streamed } from '../../core/http/streamed.ts';

const LINES_PER_PART = 300;
const BEFORE_ALL = '-infinity/00000000-0000-0000-0000-000000000000';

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

/** As one value, which costs the event loop a fraction of what a row for each line would. */
const partAfter = (seenAt?: string, id?: string) => sql<{ lines: Cell[][] | null; last: string | null }>`
    with part as (
      select seen_at, id, json_build_array(${sql.raw(Object.values(COLUMNS).join())}) as cells from log_entries
      where registration is not null and (seen_at, id) > (${seenAt}, ${id}) order by seen_at, id limit ${sql.lit(LINES_PER_PART)}
    )
    select (select json_agg(cells order by seen_at, id) from part) as lines,
      (select seen_at || '/' || id from part order by seen_at desc, id desc limit 1) as last
  `;

export const exportLogbook = (separator: ',' | ';') =>
  new Streamed(CSV, async (db, cursor) => {
    const { rows: [part] } = await partAfter(...(cursor ?? BEFORE_ALL).split('/')).execute(db);
    const start = cursor ? '' : csvStart(Object.keys(COLUMNS), separator);
    return { text: start + csvLines(part?.lines ?? [], separator), nextCursor: part?.last ?? null };
  });
