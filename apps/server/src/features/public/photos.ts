import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { Camera } from '@spotter/domain/attachments/attachment';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { StoredAttachment } from '../attachments/index.ts';

type Sure = {
  id: string;
  authorId: string;
  authorName: string;
  caption: string;
  takenOn: string;
  publishedAt: string;
};

export const selectPhotos = (db: Db) =>
  db
    .selectFrom('private.publicPosts as posts')
    .select(['id', 'authorId', 'authorName', 'avatarId', 'caption', 'takenOn', 'publishedAt'])
    .select([
      'airport',
      'registration',
      'aircraftType',
      'airline',
      sql<StoredAttachment[]>`media`.as('media'),
    ])
    // Postgres calls all of a view's columns nullable.
    .$narrowType<Sure>();

export const newestPhotos = (db: Db, count: number) =>
  selectPhotos(db).orderBy('publishedAt', 'desc').orderBy('id', 'desc').limit(count);

export const photoById = (db: Db, id: string) =>
  selectPhotos(db)
    .select(sql<Camera | null>`private.post_cameras(id) -> 0`.as('camera'))
    .where('id', '=', id)
    .executeTakeFirst();

export type Photo = InferResult<ReturnType<typeof selectPhotos>>[number];

/** The newest photo of each aircraft, and none of the paint from before its livery. */
export async function coverPhotos(db: Db, registrations: (string | null)[]) {
  const keys = registrations.flatMap((registration) => (registration ? registrationKey(registration) : []));
  const newest = newestPhotos(db, 1)
    .where('registrationKey', '=', sql<string>`wanted.key`)
    .where(
      sql<boolean>`taken_on >= all (select worn_from from private.livery_on(wanted.key, private.now()::date))`,
    );
  const photos = await db
    .selectFrom(sql`(select distinct unnest(${keys}::text[]) as key)`.as('wanted'))
    .innerJoinLateral(newest.as('photo'), (join) => join.onTrue())
    .selectAll('photo')
    .execute();
  const byKey = new Map(photos.map((photo) => [registrationKey(photo.registration ?? ''), photo]));
  return (registration: string | null) => byKey.get(registrationKey(registration ?? ''));
}

export type CoverOf = Awaited<ReturnType<typeof coverPhotos>>;
