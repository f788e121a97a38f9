import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { SightingsQuery } from '@spotter/domain/sightings/endpoints';
import type { Position } from '@spotter/domain/sightings/flight-record';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';

export type Reader = Pick<Context, 'db' | 'use' | 'settings'> & { now: Date };

/** Narrow it by the columns of `sightings`, then pass the rows to `toSightings`. */
export const selectSightings = (db: Db) =>
  db
    .selectFrom('sightings')
    .leftJoin('aircraftTypes', 'aircraftTypes.icao', 'sightings.typeIcao')
    .select([
      'sightings.id',
      'sightings.airport',
      'direction',
      'scheduledAt',
      'expectedAt',
      'sightings.status',
      'sightings.flightNo',
      'callsign',
      'registration',
      'previousRegistration',
      'typeIcao',
      sql<string | null>`coalesce(aircraft_types.name, type_name)`.as('typeName'),
      'airlineIcao',
      'airlineName',
      'farAirport',
      'farAirportName',
      'farAt',
      'inferred',
      sql<Position | null>`position`.as('position'),
      'source',
      sql<string | null>`(
        select name from private.livery_on(sightings.registration_key, (expected_at at time zone 'Europe/Berlin')::date)
      )`.as('livery'),
      sql<
        Sighting['reasons']
      >`array(select reason::text from public.highlights where sighting_id = sightings.id)`.as('reasons'),
    ]);

export async function toSightings(_: Reader, rows: Omit<Sighting, 'photo'>[]): Promise<Sighting[]> {
  return rows.map((row) => ({ ...row, photo: null }));
}

export async function sightingById(reader: Reader, id: string) {
  const row = await selectSightings(reader.db).where('sightings.id', '=', id).executeTakeFirstOrThrow();
  return (await toSightings(reader, [row]))[0] as Sighting;
}

export async function listSightings(reader: Reader, query: SightingsQuery) {
  const { airport, registration, direction, from = subMinutes(reader.now, 30).toISOString(), to } = query;
  let sightings = selectSightings(reader.db).where('expectedAt', '>=', from);
  if (to) sightings = sightings.where('expectedAt', '<', to);
  if (airport) sightings = sightings.where('sightings.airport', '=', airport);
  if (direction) sightings = sightings.where('direction', '=', direction);
  if (registration) sightings = sightings.where('registrationKey', '=', registrationKey(registration));
  const page = await paginate(sightings, query, ['sightings.expectedAt', 'sightings.id'], 'asc');
  return { ...page, items: await toSightings(reader, page.items) };
}
