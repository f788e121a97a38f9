import { randomUUID } from 'node:crypto';
import { timeOf, type BoardRow, type KnownMovement } from '@spotter/domain/sightings/movement';
import { reconcile } from '@spotter/domain/sightings/reconcile';
import { RETIMING_REACH_MS } from '@spotter/domain/sightings/same-movement';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

// prettier-ignore
const COLUMN_TYPES = {
  id: 'uuid', airport: 'text', direction: 'public.flight_direction', scheduledAt: 'timestamptz', estimatedAt: 'timestamptz',
  status: 'public.flight_status', flightNo: 'text', codeshares: 'text[]', callsign: 'text', registration: 'text',
  registrationKey: 'text', previousRegistration: 'text', typeIcao: 'text', typeFamily: 'text', typeName: 'text',
  airlineIcao: 'text', airlineName: 'text', farAirport: 'text', farAirportName: 'text', farAt: 'timestamptz',
  divertedFrom: 'text', inferred: 'boolean', certainty: 'text', reason: 'jsonb', position: 'jsonb', source: 'text',
} satisfies Record<keyof KnownMovement, string>;

const COLUMNS = Object.keys(COLUMN_TYPES) as (keyof KnownMovement)[];

export const movementById = (db: Db, id: string) =>
  db.selectFrom('sightings').select(COLUMNS).where('id', '=', id).$castTo<KnownMovement>().executeTakeFirst();

/** Makes writers of movements take turns, so that neither adds what the other just has. */
export const lockMovements = (tx: Db) =>
  tx.selectFrom('scanState').select('onlyRow').forUpdate().executeTakeFirstOrThrow();

export function knownAround(db: Db, rows: BoardRow[]) {
  const times = rows.flatMap((row) => [row.scheduledAt, timeOf(row)]).sort();
  const from = new Date(Date.parse(times[0] as string) - RETIMING_REACH_MS).toISOString();
  const to = new Date(Date.parse(times.at(-1) as string) + RETIMING_REACH_MS).toISOString();
  return db
    .selectFrom('sightings')
    .select(COLUMNS)
    .where('airport', 'in', [...new Set(rows.map((row) => row.airport))])
    .where('direction', 'in', [...new Set(rows.map((row) => row.direction))])
    .where((eb) => eb.or([eb.between('scheduledAt', from, to), eb.between('expectedAt', from, to)]))
    .orderBy('scheduledAt')
    .orderBy('id')
    .$castTo<KnownMovement>()
    .execute();
}

export async function writeMovements(db: Db, movements: KnownMovement[]) {
  const fields = Object.entries(COLUMN_TYPES).map(([name, type]) => `"${name}" ${type}`);
  const columns = COLUMNS.map((column) => sql.ref(column));
  await sql`
    insert into public.sightings (${sql.join(columns)})
    select * from json_to_recordset(${JSON.stringify(movements)}::json) as movement (${sql.raw(fields.join())})
    on conflict (id) do update
    set ${sql.join(columns.slice(1).map((column) => sql`${column} = excluded.${column}`))}, updated_at = excluded.updated_at
  `.execute(db);
}

async function storeSide(db: Db, rows: BoardRow[], now: Date) {
  const { added, changed, merged } = reconcile(await knownAround(db, rows), rows, now);
  const movements = [...changed, ...added.map((movement) => ({ ...movement, id: randomUUID() }))];
  if (movements.length > 0) await writeMovements(db, movements);
  for (const { id, into } of merged) {
    await db.updateTable('sightings').set({ mergedInto: into }).where('id', '=', id).execute();
    await db.deleteFrom('sightings').where('id', '=', id).execute();
  }
}

/**
 * Writes what a board changes. The caller's transaction must hold the scan's lock. Only rows of one airport and
 * direction can be one movement, so each such side is stored by itself, and other requests get a turn in between.
 */
export async function storeBoard(db: Db, rows: BoardRow[], now: Date) {
  const sides = Map.groupBy(rows, ({ airport, direction }) => `${airport} ${direction}`);
  for (const side of sides.values()) await storeSide(db, side, now);
}
