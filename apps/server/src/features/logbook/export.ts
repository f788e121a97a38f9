import type { Entry } from '@spotter/domain/logbook/entry';
import { csvLines, csvStart, type Cell } from '@spotter/domain/table/write-csv';
import { dotted } from '@spotter/domain/text/dotted';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { CSV, Streamed } from '../../core/http/streamed.ts';

const LINES_PER_PART = 300;
const MOST_EXTRA_COLUMNS = 200;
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
  'c/n': 'msn',
};

type Line = [Entry['extras'], ...Cell[]];

/** As one value, which costs the event loop a fraction of what a row for each line would. */
const partAfter = (seenAt?: string, id?: string) => sql<{ lines: Line[] | null; last: string | null }>`
    with part as (
      select seen_at, id, json_build_array(extras, ${sql.raw(Object.values(COLUMNS).join())}) as cells from log_entries
      where registration is not null and (seen_at, id) > (${seenAt}, ${id}) order by seen_at, id limit ${sql.lit(LINES_PER_PART)}
    )
    select (select json_agg(cells order by seen_at, id) from part) as lines,
      (select seen_at || '/' || id from part order by seen_at desc, id desc limit 1) as last
  `;

/** The titles of imported files' other columns, in about the order that those had. */
async function extraTitles(db: Db) {
  const { rows } = await sql<{ title: string }>`
    select extra ->> 'title' as title from log_entries, jsonb_array_elements(extras) with ordinality as each (extra, position)
    where extras <> '[]' group by 1 order by max(position), 1 limit ${MOST_EXTRA_COLUMNS}
  `.execute(db);
  return rows.map(({ title }) => title);
}

/** What has no column of its own shares the last, each value with its title. */
function extraCells(titles: string[], extras: Entry['extras']) {
  const cells = titles.map(() => '');
  for (const { title, value } of extras) {
    const own = titles.indexOf(title);
    const column = own < 0 ? titles.length - 1 : own;
    cells[column] = dotted(cells[column], own < 0 ? `${title}: ${value}` : value);
  }
  return cells;
}

export function exportLogbook(separator: ',' | ';') {
  let titles: string[] = [];
  return new Streamed(CSV, async (db, cursor) => {
    if (!cursor) titles = await extraTitles(db);
    const {
      rows: [part],
    } = await partAfter(...(cursor ?? BEFORE_ALL).split('/')).execute(db);
    const start = cursor ? '' : csvStart([...Object.keys(COLUMNS), ...titles], separator);
    const lines = (part?.lines ?? []).map(([extras, ...cells]) => [...cells, ...extraCells(titles, extras)]);
    return { text: start + csvLines(lines, separator), nextCursor: part?.last ?? null };
  });
}
