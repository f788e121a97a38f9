import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { aircraftTypes } from '@spotter/domain/aircraft/aircraft-types';
import { airlines } from '@spotter/domain/aircraft/airlines';
import { airports } from '@spotter/domain/aircraft/airports';
import { firstFlown } from '@spotter/domain/aircraft/first-flown';
import { regionalRunways, type RunwayEnd } from '@spotter/domain/aircraft/runways';
import Papa from 'papaparse';
import { projectRoot } from '../project.ts';

export interface ShippedList {
  name: string;
  /** By key, with the table's column names. */
  rows: Record<string, unknown>;
  /** The rest of a statement that starts `with changed (key, shipped, before, is_new) …,`. */
  apply: string;
}

const byKey = <Row extends object>(rows: Row[], key: keyof Row) =>
  Object.fromEntries(rows.map((row) => [row[key], row]));

/** For a table that no moderator edits. `merged` names the columns where an operator's import counts too. */
function upserted<Row extends object>(
  table: string,
  key: keyof Row & string,
  rows: Row[],
  merged: Record<string, string> = {},
): ShippedList {
  const columns = Object.keys(rows[0] ?? {});
  return {
    name: table,
    rows: byKey(rows, key),
    apply: `given as (select row.* from changed, jsonb_populate_record(null::public.${table}, shipped) row)
      insert into public.${table} as known (${columns.join()}) select ${columns.join()} from given
      on conflict (${key}) do update set ${columns.map((column) => `${column} = ${merged[column] ?? `excluded.${column}`}`).join()}`,
  };
}

const airportList = () =>
  upserted(
    'airports',
    'code',
    airports.map(({ aliases, elevationFeet, timeZone, ...airport }) => ({
      ...airport,
      aliases: aliases.join('/'),
      elevation_feet: elevationFeet,
      time_zone: timeZone,
    })),
    {
      size: 'greatest(known.size, excluded.size)',
      scanned: 'known.scanned or excluded.scanned',
      watched: 'known.watched or excluded.watched',
    },
  );

const airlineList = () =>
  upserted(
    'airlines',
    'icao',
    airlines.map((airline) => ({ ...airline, aliases: airline.aliases.join('/'), common: true })),
  );

const typeList = () =>
  upserted(
    'aircraft_types',
    'icao',
    aircraftTypes.map((type) => ({ ...type, first_flown: firstFlown(type.icao) })),
  );

const endColumns = (side: string, end: RunwayEnd) =>
  Object.fromEntries(Object.entries(end).map(([name, value]) => [`${side}_${name}`, value]));

/** Runways get new numbers now and then, so an airport's are replaced together. */
function runwayList(): ShippedList {
  const rows = regionalRunways.map(({ airport, lengthMetres, low, high }) => ({
    airport,
    length_metres: lengthMetres,
    ...endColumns('low', low),
    ...endColumns('high', high),
  }));
  const columns = Object.keys(rows[0] ?? {});
  return {
    name: 'runways',
    rows: Object.groupBy(rows, ({ airport }) => airport),
    apply: `given as (
        select row.* from changed, jsonb_populate_recordset(null::public.runways, shipped) row
        where is_new or before is not null
      ), renumbered as (
        delete from public.runways
        where airport in (select airport from given) and (airport, low_ident) not in (select airport, low_ident from given)
      )
      insert into public.runways (${columns.join()}) select ${columns.join()} from given
      on conflict (airport, low_ident) do update set ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
  };
}

/** A field follows the release only while it is as it was shipped, and a new row yields to what moderators know. */
async function liveryList(): Promise<ShippedList> {
  const csv = await readFile(join(projectRoot, 'supabase/liveries.csv'), 'utf8');
  const rows = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data.map(
    (row) => ({
      registration: row.registration,
      name: row.livery,
      kind: row.kind,
      airline: row.airline_icao,
      type: row.type_icao,
      extent: row.extent || null,
      listed_on: row.listed_on,
    }),
  );
  const columns = Object.keys(rows[0] ?? {});
  const follow = (column: string) =>
    `${column} = case when known.${column} is not distinct from was.${column} then now.${column} else known.${column} end`;
  return {
    name: 'liveries',
    rows: byKey(rows, 'registration'),
    apply: `followed as (
        update public.liveries known set ${columns.map(follow).join()}
        from changed, jsonb_populate_record(null::public.liveries, shipped) now, jsonb_populate_record(null::public.liveries, before) was
        where known.state = 'verified' and known.registration_key = private.registration_key(key) and known.name = was.name
      )
      insert into public.liveries (${columns.join()})
      select ${columns.join()} from changed, jsonb_populate_record(null::public.liveries, shipped)
      where is_new and not exists (
        select from public.liveries known where known.state = 'verified' and known.registration_key = private.registration_key(key)
      )`,
  };
}

/** Airports come first, since runways need them. */
export const shippedLists = async () => [
  airportList(),
  runwayList(),
  airlineList(),
  typeList(),
  await liveryList(),
];
