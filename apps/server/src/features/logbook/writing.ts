import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { ImportBatch } from '@spotter/domain/logbook/endpoints';
import type { EntryInput } from '@spotter/domain/logbook/entry';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { readEntry } from './entries.ts';
import { noteImport } from './imports.ts';

const FIELDS = 'registration day time airport type airline place model operator flight_no note lat lng'.split(
  ' ',
);
const columns = sql.raw(FIELDS.join(', '));

/** The entries as rows with the table's columns. A type or airline that is left out comes from the aircraft. */
function rowsOf(entries: (EntryInput & { id?: string; occurrence?: number })[]) {
  const flat = entries.map(({ location, type = '?', airline = '?', ...rest }) => ({
    ...rest,
    ...location,
    type,
    airline,
  }));
  return sql`(
    select id, occurrence, replace(given.registration, '-', '') as registration_key, given.registration, day, time, airport,
      case given.type when '?' then aircraft.type else given.type end as type,
      case given.airline when '?' then aircraft.airline else given.airline end as airline,
      place, model, operator, coalesce("flightNo", '') as flight_no, note, lat, lng
    from jsonb_to_recordset(${JSON.stringify(flat)}::jsonb) as given (
      id uuid, occurrence integer, registration text, day date, time time(0), airport text, type text, airline text,
      place text, model text, operator text, "flightNo" text, note text, lat float8, lng float8
    )
    left join aircraft on aircraft.key = replace(given.registration, '-', '')
  )`;
}

type NewEntry = EntryInput & { id: string };

export const addEntries = (db: Db, entries: NewEntry[], importId: string | null = null) =>
  sql`
    insert into log_entries (id, import_id, ${columns}) select id, ${importId}, ${columns} from ${rowsOf(entries)} line on conflict do nothing
  `.execute(db);

export function saveEntries(db: Db, entries: NewEntry[]) {
  const latestOfEach = [...new Map(entries.map((entry) => [entry.id.toLowerCase(), entry])).values()];
  return sql`
    insert into log_entries (id, ${columns}) select id, ${columns} from ${rowsOf(latestOfEach)} line
    on conflict (member_id, id) do update set (${columns}) = (${sql.raw(FIELDS.map((field) => `excluded.${field}`).join(', '))})
  `.execute(db);
}

/** With another registration, the type and airline that came from the old aircraft come from the new one. */
export async function entryToEdit(scope: Scope & { body: Partial<EntryInput> }, id: string) {
  const entry = await readEntry(scope, id);
  if ((scope.body.registration ?? entry.registration) === entry.registration) return entry;
  const aircraft = await scope.db
    .selectFrom('aircraft')
    .select(['type', 'airline'])
    .where('key', '=', registrationKey(entry.registration ?? ''))
    .executeTakeFirst();
  const ownWord = (field: 'type' | 'airline') =>
    entry[field] === (aircraft?.[field] ?? null) ? undefined : entry[field];
  return { ...entry, type: ownWord('type'), airline: ownWord('airline') };
}

/** A row's id follows from its content, so that one which the member has edited since is still found. */
const importedRows = (entries: ImportBatch['entries']) => sql`(
  select *, day + coalesce(time, '00:00') as seen_at, overlay(overlay(
      md5(json_build_array(registration_key, day, time, coalesce(airport, place), note, occurrence)::text)
      placing '8' from 13) placing '8' from 17)::uuid as content_id
  -- Row security lets only plain values into an index condition, so the offset has them computed first.
  from ${rowsOf(entries)} given offset 0
) line`;

const sameContent = sql`
  log_entries known
  where known.registration_key = line.registration_key and known.seen_at = line.seen_at
    and coalesce(known.airport, known.place) = coalesce(line.airport, line.place) and known.note = line.note
`;

/** Notes the rows that were left out because another import has brought them. */
const claimKnown = (db: Db, importId: string, entries: ImportBatch['entries']) =>
  sql`
    insert into log_claims (item_id, import_id)
    select found.id, ${importId} from ${importedRows(entries)}, lateral (
      select id, import_id from log_entries where id = line.content_id
      union all (
        select id, import_id from ${sameContent} order by import_id is not null, id offset line.occurrence - 1 limit 1
      )
      limit 1
    ) found
    where found.import_id <> ${importId}
    on conflict do nothing
  `.execute(db);

/** A row is left out if the logbook has its content often enough, however it got there. */
export async function importEntries(db: Db, importId: string, { fileName, entries }: ImportBatch) {
  const { numAffectedRows } = await sql`
    insert into log_entries (id, import_id, ${columns})
    select content_id, ${importId}, ${columns} from ${importedRows(entries)}
    where occurrence > (select count(*) from ${sameContent})
    on conflict do nothing
  `.execute(db);
  const added = Number(numAffectedRows);
  if (added < entries.length) await claimKnown(db, importId, entries);
  await noteImport(db, importId, fileName);
  return added;
}
