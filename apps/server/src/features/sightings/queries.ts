import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { SightingsQuery } from '@spotter/domain/sightings/endpoints';
import type { Position } from '@spotter/domain/sightings/flight-record';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import { toAttachment, type StoredAttachment } from '../attachments/index.ts';

export type Reader = Pick<Context, 'db' | 'use' | 'settings'> & { now: Date };

interface StoredPhoto {
  postId: string;
  authorName: string;
  file: StoredAttachment;
}

const LIVERY = sql<{ name: string }>`
  private.livery_on(sightings.registration_key, (sightings.expected_at at time zone 'Europe/Berlin')::date)
`;

/** The newest that the reader may see, and none of the paint from before the livery. */
const PHOTO = sql<StoredPhoto | null>`(
  select json_build_object('postId', posts.id, 'authorName', display_name, 'file', media -> 0)
  from public.posts join public.profiles on profiles.id = author_id
  where posts.registration_key = sightings.registration_key and listed and media -> 0 ->> 'kind' = 'image'
    and taken_at >= coalesce(livery.starts_on, '-infinity')
  order by published_at desc, posts.id desc limit 1
)`;

/** With `is true` Postgres hashes the few highlights. As a join it would look up each of the day's flights. */
export const isHighlight = sql<boolean>`(sightings.id in (select sighting_id from public.highlights)) is true`;

/** Narrow it by the columns of `sightings`, then pass the rows to `toSightings`. */
export const selectSightings = (db: Db) =>
  db
    .selectFrom('sightings')
    .leftJoin('aircraftTypes', 'aircraftTypes.icao', 'sightings.typeIcao')
    .leftJoinLateral(LIVERY.as('livery'), (join) => join.onTrue())
    .select([
      'sightings.id',
      'sightings.airport',
      'direction',
      'scheduledAt',
      'expectedAt',
      'sightings.status',
      'sightings.flightNo',
      'callsign',
      'sightings.registration',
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
      sql<boolean>`sightings.registration_key is not null and (
        select count(*) = 0 from logged_aircraft logged
        where member_id = (select auth.uid()) and logged.registration_key = sightings.registration_key
      )`.as('newForMe'),
      sql<boolean>`(
        select count(*) > 0 from log_entries where member_id = (select auth.uid()) and log_entries.id = sightings.id
      )`.as('logged'),
      'livery.name as livery',
      PHOTO.as('photo'),
      sql<
        Sighting['reasons']
      >`array(select reason::text from public.highlights where sighting_id = sightings.id)`.as('reasons'),
    ]);

export const toSightings = (
  reader: Reader,
  rows: (Omit<Sighting, 'photo'> & { photo: StoredPhoto | null })[],
): Sighting[] =>
  rows.map(({ photo, ...row }) => ({
    ...row,
    photo: photo && { ...photo, file: toAttachment(reader, photo.file) },
  }));

export async function sightingById(reader: Reader, id: string) {
  const row = await selectSightings(reader.db).where('sightings.id', '=', id).executeTakeFirstOrThrow();
  return toSightings(reader, [row])[0] as Sighting;
}

export async function listSightings(reader: Reader, query: SightingsQuery) {
  const { airport, registration, direction, from = subMinutes(reader.now, 30).toISOString(), to } = query;
  let sightings = selectSightings(reader.db).where('expectedAt', '>=', from);
  if (to) sightings = sightings.where('expectedAt', '<', to);
  if (airport) sightings = sightings.where('sightings.airport', '=', airport);
  if (direction) sightings = sightings.where('direction', '=', direction);
  if (registration)
    sightings = sightings.where('sightings.registrationKey', '=', registrationKey(registration));
  const page = await paginate(sightings, query, ['sightings.expectedAt', 'sightings.id'], 'asc');
  return { ...page, items: toSightings(reader, page.items) };
}
