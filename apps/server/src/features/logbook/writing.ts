import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { ImportBatch } from '@spotter/domain/logbook/endpoints';
import { MAX_WORDS, type Entry, type EntryInput } from '@spotter/domain/logbook/entry';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { refuseFutureDays } from '../../core/http/future-days.ts';
import type { Scope } from '../../core/http/implement.ts';
import { readEntry } from './entries.ts';
import { noteImport } from './imports.ts';

const FIELDS =
  'registration day time airport type airline place model operator flight_no note msn extras lat lng'.split(
    ' ',
  );
const columns = sql.raw(FIELDS.join(', '));

/** What the aircraft table, or else the latest flight, says of those who bear these registrations today. */
const knownAircraft = (registrations: string[]) => sql`(
  select wanted.key, listed.msn_key, greatest(listed.built, first_flown) as since,
    coalesce(listed.type, type_icao) as type, coalesce(listed.airline, airline_icao) as airline,
    case when coalesce(listed.type, type_icao) is null then left(coalesce(type_name, type_family), ${MAX_WORDS}) end as model,
    case when coalesce(listed.airline, airline_icao) is null then left(airline_name, ${MAX_WORDS}) end as operator
  from unnest(${[...new Set(registrations.map(registrationKey))]}::text[]) as wanted (key)
  left join aircraft listed on listed.key = wanted.key
  left join lateral (
    select type_icao, type_name, type_family, airline_icao, airline_name from sightings
    where registration_key = wanted.key
    order by type_icao is null, expected_at desc limit 1
  ) flight on true
  left join aircraft_types on icao = coalesce(listed.type, type_icao)
)`;

/**
 * The entries as rows with the table's columns. A type or airline that is left out comes from the aircraft that has
 * the registration today, unless the day or the construction number shows that it was another.
 */
function rowsOf(entries: (EntryInput & { id?: string; occurrence?: number })[]) {
  const flat = entries.map(({ location, type = '?', airline = '?', ...rest }) => ({
    ...rest,
    ...location,
    type,
    airline,
  }));
  const open = flat.filter(({ type, airline }) => type === '?' || airline === '?');
  return sql`(
    select id, occurrence, replace(given.registration, '-', '') as registration_key, given.registration, day, time, airport,
      case given.type when '?' then known.type else given.type end as type,
      case given.airline when '?' then known.airline else given.airline end as airline,
      coalesce(case when given.type = '?' and given.model = '' then known.model end, given.model) as model,
      coalesce(case when given.airline = '?' and given.operator = '' then known.operator end, given.operator) as operator,
      place, coalesce("flightNo", '') as flight_no, note, coalesce(given.msn, '') as msn, coalesce(extras, '[]') as extras, lat, lng
    from jsonb_to_recordset(${JSON.stringify(flat)}::jsonb) as given (
      id uuid, occurrence integer, registration text, day date, time time(0), airport text, type text, airline text,
      place text, model text, operator text, "flightNo" text, note text, msn text, extras jsonb, lat float8, lng float8
    )
    left join ${knownAircraft(open.map(({ registration }) => registration))} known
      on known.key = replace(given.registration, '-', '')
      and not private.is_other_airframe(known.msn_key, since, private.msn_key(nullif(given.msn, '')), day)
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
  refuseFutureDays([scope.body.day], scope.now);
  const entry = await readEntry(scope, id);
  if ((scope.body.registration ?? entry.registration) === entry.registration) return entry;
  const { rows } = await sql<
    Partial<Entry>
  >`select * from ${knownAircraft([entry.registration ?? ''])} known`.execute(scope.db);
  const isOwn = (field: 'type' | 'airline' | 'model' | 'operator') =>
    (entry[field] || null) !== (rows[0]?.[field] ?? null);
  return {
    ...entry,
    ...(!isOwn('type') && !isOwn('model') && { type: undefined, model: '' }),
    ...(!isOwn('airline') && !isOwn('operator') && { airline: undefined, operator: '' }),
  };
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
