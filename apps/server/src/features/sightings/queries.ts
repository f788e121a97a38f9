import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { Certainty, Reason } from '@spotter/domain/sightings/certainty';
import type { SightingsQuery } from '@spotter/domain/sightings/endpoints';
import type { Position } from '@spotter/domain/sightings/flight-record';
import type { Sighting, Trait } from '@spotter/domain/sightings/sighting';
import { GRACE_MS } from '@spotter/domain/sightings/timing';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import { toAttachment, type StoredAttachment } from '../attachments/index.ts';

export type Reader = Pick<Context, 'db' | 'use' | 'settings'> & { now: Date };

const LIVERY = sql<{ name: string }>`(
  select name, worn_from from private.worn_liveries where registration_key = sightings.registration_key
    and (sightings.expected_at at time zone 'Europe/Berlin')::date between worn_from and coalesce(ends_on, 'infinity') limit 1
)`;

/** The newest that the reader may see, and none of the paint from before the livery. */
const PHOTO = sql<{ postId: string; authorId: string; file: StoredAttachment }>`(
  select id as post_id, author_id, media -> 0 as file from public.posts
  where posts.registration_key = sightings.registration_key and listed and media -> 0 ->> 'kind' = 'image'
    and taken_at >= coalesce(livery.worn_from, '-infinity')
  order by published_at desc, posts.id desc limit 1
)`;

/** With `is true` Postgres hashes the few highlights. As a join it would look up each of the day's flights. */
const isListed = sql<boolean>`(sightings.id in (select sighting_id from public.highlights)) is true`;

export const isAlerted = sql<boolean>`(sightings.id in (select unnest(private.own_alerted_sightings()))) is true`;

const isTipped = sql<boolean>`(sightings.id in (select unnest(private.tipped_sightings()))) is true`;

/** What the reader was alerted to is a highlight to them, and so is each tip that they can see. */
export const isHighlight = sql<boolean>`(${isListed} or ${isAlerted} or ${isTipped})`;

const REASON = sql<Reason | null>`sightings.reason || case when certainty = 'tip' then jsonb_strip_nulls(jsonb_build_object('by', (
  select display_name from public.tips join public.profiles on profiles.id = tips.author_id
  where sighting_id = sightings.id and stands order by held, confirmations desc, tips.created_at limit 1
))) else '{}' end`;

export const sightingsWithLivery = (db: Db) =>
  db.selectFrom('sightings').leftJoinLateral(LIVERY.as('livery'), (join) => join.onTrue());

/** Narrow it by the columns of `sightings`, then pass the rows to `toSightings`. */
export const selectSightings = (db: Db) =>
  sightingsWithLivery(db)
    .leftJoin('aircraftTypes', 'aircraftTypes.icao', 'sightings.typeIcao')
    .leftJoinLateral(PHOTO.as('photo'), (join) => join.onTrue())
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
      'inferred',
      sql<Certainty>`certainty`.as('certainty'),
      REASON.as('reason'),
      'divertedFrom',
      sql<Trait[]>`traits`.as('traits'),
      'regular',
      'lastHereOn',
      isAlerted.as('alerted'),
      sql<Position | null>`position`.as('position'),
      sql<boolean>`sightings.registration_key is not null and (
        select count(*) = 0 from private.logged_current logged
        where member_id = (select auth.uid()) and logged.registration_key = sightings.registration_key
      )`.as('newForMe'),
      sql<boolean>`(
        select count(*) > 0 from log_entries where member_id = (select auth.uid()) and log_entries.id = sightings.id
      )`.as('logged'),
      'livery.name as livery',
      'photo.file as photo',
      sql<
        Sighting['reasons']
      >`array(select highlights.reason::text from public.highlights where sighting_id = sightings.id)`.as(
        'reasons',
      ),
    ]);

const selectWhole = (db: Db) =>
  selectSightings(db).select([
    'farAirport',
    'farAirportName',
    'farAt',
    'source',
    sql<Sighting['photoCredit']>`(
      select json_build_object('postId', photo.post_id, 'authorName', display_name)
      from public.profiles where id = photo.author_id
    )`.as('photoCredit'),
  ]);

export const toSightings = <Row extends { photo: StoredAttachment | null }>(reader: Reader, rows: Row[]) =>
  rows.map(({ photo, ...row }) => ({
    ...row,
    photo: photo && { baseUrl: toAttachment(reader, photo).baseUrl, thumbhash: photo.thumbhash },
  }));

export async function sightingById(reader: Reader, id: string) {
  const row = await selectWhole(reader.db).where('sightings.id', '=', id).executeTakeFirstOrThrow();
  return toSightings(reader, [row])[0] as Sighting;
}

export async function listSightings(reader: Reader, query: SightingsQuery) {
  const { airport, registration, direction, from = subMinutes(reader.now, 30).toISOString(), to } = query;
  let sightings = selectWhole(reader.db).where('expectedAt', '>=', from);
  if (to) sightings = sightings.where('expectedAt', '<', to);
  if (query.coming) {
    const overdue = new Date(+reader.now - GRACE_MS).toISOString();
    sightings = sightings
      .where('expectedAt', '>=', overdue)
      .where('sightings.status', 'not in', ['landed', 'departed']);
  }
  if (airport) sightings = sightings.where('sightings.airport', '=', airport);
  if (direction) sightings = sightings.where('direction', '=', direction);
  if (registration)
    sightings = sightings.where('sightings.registrationKey', '=', registrationKey(registration));
  const page = await paginate(sightings, query, ['sightings.expectedAt', 'sightings.id'], 'asc');
  return { ...page, items: toSightings(reader, page.items) };
}
