import { randomUUID } from 'node:crypto';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { PhotoInput, Stored } from '@spotter/domain/logbook/photos/endpoints';
import { joinLines, type Sighted } from '@spotter/domain/logbook/photos/join-lines';
import { sql } from 'kysely';
import type { Db } from '../../../core/database/connect.ts';
import { refuseFutureDays } from '../../../core/http/future-days.ts';
import type { Scope } from '../../../core/http/implement.ts';
import { selectEntries } from '../entries.ts';
import { noteImport } from '../imports.ts';
import { addEntries } from '../writing.ts';
import { deletedShots, withoutDeleted } from './deleted.ts';

type Shot = Sighted & { photoId: string };

const NO_WORDS = { place: '', model: '', operator: '', flightNo: '', note: '' };

/** A copy that processing has refused counts as none, so that the next import makes it again. */
const keptPhotos = (db: Db, ids: string[]) =>
  db
    .selectFrom('logPhotos')
    .leftJoin('attachments', 'attachments.id', 'attachmentId')
    .select(['logPhotos.id', sql<boolean>`coalesce(status <> 'failed', false)`.as('hasCopy')])
    .where(sql<boolean>`log_photos.id = any(${ids})`)
    .execute();

export async function knownPhotos(db: Db, ids: string[]) {
  const known = new Map<string, Stored>();
  for (const { photoId } of await deletedShots(db, ids)) known.set(photoId, 'deleted');
  for (const { id, hasCopy } of await keptPhotos(db, ids)) known.set(id, hasCopy ? 'copy' : 'line');
  return [...known].map(([id, stored]) => ({ id, stored }));
}

async function withAirports(db: Db, photos: PhotoInput[]) {
  const points = photos.map(({ airport, location }) => (airport ? null : location));
  const { rows } = await sql<{ airport: string | null }>`
    select case when lat is not null then private.airport_near(lat, lng) end as airport
    from unnest(${points.map((point) => point?.lat)}::float8[], ${points.map((point) => point?.lng)}::float8[])
      with ordinality as given (lat, lng, place)
    order by place
  `.execute(db);
  return photos.map((photo, index) => ({ ...photo, airport: photo.airport ?? rows[index]?.airport ?? null }));
}

/** Each aircraft in each photo, once, and without those that have their line. */
async function newShots(db: Db, photos: PhotoInput[]) {
  const shots = new Map<string, Shot>();
  for (const { id: photoId, registrations, ...seen } of await withAirports(db, photos)) {
    for (const registration of registrations)
      shots.set(photoId + registrationKey(registration), { ...seen, photoId, registration });
  }
  const links = await db
    .selectFrom('logPhotoEntries')
    .select(['photoId', 'registrationKey'])
    .where(sql<boolean>`photo_id = any(${photos.map(({ id }) => id)})`)
    .execute();
  for (const link of links) shots.delete(link.photoId + link.registrationKey);
  return [...shots.values()];
}

const linesOfDays = (db: Db, shots: Shot[]) =>
  selectEntries(db)
    .where(
      sql<boolean>`registration_key = any(${shots.map(({ registration }) => registrationKey(registration))})`,
    )
    .where(sql<boolean>`day = any(${shots.map(({ day }) => day)})`)
    .orderBy('id')
    .$narrowType<{ registration: string }>()
    .execute();

/** Resolves with the number of lines that were missing. */
async function logShots(db: Db, importId: string, shots: Shot[]) {
  if (shots.length === 0) return 0;
  const { added, joins } = joinLines(shots, await linesOfDays(db, shots), randomUUID);
  await addEntries(
    db,
    added.map((line) => ({ ...NO_WORDS, ...line })),
    importId,
  );
  const links = joins.map(({ shot, entryId, lent }) => ({
    photoId: shot.photoId,
    registrationKey: registrationKey(shot.registration),
    entryId,
    lentLat: lent?.lat ?? null,
    lentLng: lent?.lng ?? null,
  }));
  await db.insertInto('logPhotoEntries').values(links).execute();
  const lent = joins.flatMap(({ entryId, lent }) => (lent ? { id: entryId, ...lent } : []));
  await sql`
    update log_entries set lat = given.lat, lng = given.lng
    from jsonb_to_recordset(${JSON.stringify(lent)}::jsonb) as given (id uuid, lat float8, lng float8)
    where log_entries.id = given.id
  `.execute(db);
  return added.length;
}

const claimShared = (db: Db, importId: string, photoIds: string[]) =>
  sql`
    insert into log_claims (item_id, import_id)
    select id, ${importId}::uuid from log_photos where id = any(${photoIds}) and import_id <> ${importId}
    union select id, ${importId} from log_entries
    where id = any(array(select entry_id from log_photo_entries where photo_id = any(${photoIds}))) and import_id <> ${importId}
    on conflict do nothing
  `.execute(db);

export async function importPhotos(
  { db, member, now }: Scope,
  importId: string,
  folderName: string,
  given: PhotoInput[],
) {
  refuseFutureDays(
    given.map(({ day }) => day),
    now,
  );
  // Two tabs with the same folder take turns, so that the second finds the first's lines.
  await sql`select pg_advisory_xact_lock(hashtext('photo import'), hashtext(${member.id}))`.execute(db);
  await noteImport(db, importId, folderName);
  const photos = await withoutDeleted(
    db,
    given.map((photo) => ({ ...photo, id: photo.id.toLowerCase() })),
  );
  const ids = photos.map(({ id }) => id);
  const named = photos.filter(({ registrations }) => registrations.length > 0);
  if (named.length > 0) {
    await db
      .insertInto('logPhotos')
      .values(named.map(({ id, fileName }) => ({ id, fileName, importId })))
      .onConflict((known) => known.doNothing())
      .execute();
  }
  const addedLines = await logShots(db, importId, await newShots(db, named));
  await claimShared(db, importId, ids);
  const lackingCopy = (await keptPhotos(db, ids)).filter(({ hasCopy }) => !hasCopy).map(({ id }) => id);
  return { addedLines, lackingCopy };
}
