import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { PhotoInput } from '@spotter/domain/logbook/photos/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../../core/database/connect.ts';

/** Before the member deletes a line or a photo, so that the next run of its folder does not bring it back. */
export const noteDeletion = (db: Db, of: 'entry_id' | 'photo_id', id: string) =>
  sql`
    insert into log_deleted_shots (photo_id, registration_key, import_id)
    select photo_id, registration_key, import_id from log_photo_entries link
    join log_photos photo on (photo.member_id, photo.id) = (link.member_id, link.photo_id)
    where ${sql.ref(of)} = ${id}
    on conflict do nothing
  `.execute(db);

const isOfPhotos = (ids: string[]) => sql<boolean>`photo_id = any(${ids})`;

export const deletedShots = (db: Db, photoIds: string[]) =>
  db
    .selectFrom('logDeletedShots')
    .select(['photoId', 'registrationKey'])
    .where(isOfPhotos(photoIds))
    .execute();

/** The photos without the aircraft that the member has deleted from them, unless they are asked for `again`. */
export async function withoutDeleted(db: Db, photos: PhotoInput[]) {
  const wanted = photos.filter(({ again }) => again).map(({ id }) => id);
  if (wanted.length > 0) await db.deleteFrom('logDeletedShots').where(isOfPhotos(wanted)).execute();
  const shots = await deletedShots(
    db,
    photos.map(({ id }) => id),
  );
  const deleted = new Set(shots.map((shot) => shot.photoId + shot.registrationKey));
  return photos.map((photo) => ({
    ...photo,
    registrations: photo.registrations.filter((each) => !deleted.has(photo.id + registrationKey(each))),
  }));
}
