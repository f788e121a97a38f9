import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';

type Held = 'log_entries' | 'log_photos' | 'log_claims';

/** Each photo takes its file with it, so this many are about a second's work. */
const PHOTOS_PER_STEP = 500;

const countIn = (table: Held, importId: unknown = sql`log_imports.id`) =>
  sql<number>`(select count(*) from ${sql.table(table)} where import_id = ${importId})`;

const ownsSome = sql<boolean>`(
  exists (select from log_entries where import_id = log_imports.id)
  or exists (select from log_photos where import_id = log_imports.id)
)`;

export const noteImport = (db: Db, id: string, fileName: string) =>
  db
    .insertInto('logImports')
    .values({ id, fileName })
    .onConflict((known) => known.doNothing())
    .execute();

/** An import that has brought nothing new shows only once it has been handed something. */
export const listImports = (db: Db, page: PageRequest) =>
  paginate(
    db
      .selectFrom('logImports')
      .select([
        'id',
        'fileName',
        'createdAt',
        countIn('log_entries').as('entries'),
        countIn('log_photos').as('photos'),
      ])
      .where(ownsSome),
    page,
    ['createdAt', 'id'],
  );

/** An import that holds just what this one holds is the same file again, and goes with it. */
const dropRepeats = (db: Db, importId: string) =>
  sql`
    with held as materialized (
      select id from log_entries where import_id = ${importId}
      union all select id from log_photos where import_id = ${importId}
      union all select item_id from log_claims where import_id = ${importId}
    ), repeats as (
      delete from log_imports
      where id <> ${importId} and case when ${ownsSome} then false else
        array(select item_id from log_claims where import_id = log_imports.id order by 1) = array(select id from held order by 1)
      end
      returning id
    )
    delete from log_claims where import_id in (select id from repeats)
  `.execute(db);

/** What a later import holds too becomes that one's. */
const handOver = (db: Db, table: Exclude<Held, 'log_claims'>, importId: string) =>
  sql`
    with heirs as materialized (
      select id, (
        select claim.import_id from log_claims claim join log_imports on log_imports.id = claim.import_id
        where claim.item_id = item.id order by log_imports.created_at limit 1
      ) as import_id
      from ${sql.table(table)} item where import_id = ${importId}
    ), settled as (
      delete from log_claims claim using heirs where claim.item_id = heirs.id and claim.import_id = heirs.import_id
    )
    update ${sql.table(table)} item set import_id = heirs.import_id from heirs
    where item.id = heirs.id and heirs.import_id is not null
  `.execute(db);

async function removePhotos(db: Db, importId: string, limit: number | null) {
  await dropRepeats(db, importId);
  await handOver(db, 'log_photos', importId);
  const going = sql`array(select id from log_photos where import_id = ${importId} order by id limit ${limit})`;
  await sql`
    update log_entries set lat = null, lng = null from log_photo_entries link
    where link.photo_id = any(${going}) and log_entries.id = link.entry_id and (lat, lng) = (lent_lat, lent_lng)
  `.execute(db);
  await sql`delete from log_photos where id = any(${going})`.execute(db);
}

/** A part of `undoImport`, for a folder that is too large for one request. */
export async function undoSomePhotos(db: Db, importId: string) {
  await removePhotos(db, importId, PHOTOS_PER_STEP);
  return db.selectNoFrom(countIn('log_photos', importId).as('left')).executeTakeFirstOrThrow();
}

export async function undoImport(db: Db, importId: string) {
  await removePhotos(db, importId, null);
  await handOver(db, 'log_entries', importId);
  await db.deleteFrom('logEntries').where('importId', '=', importId).execute();
  await db.deleteFrom('logClaims').where('importId', '=', importId).execute();
  await db.deleteFrom('logDeletedShots').where('importId', '=', importId).execute();
  await db.deleteFrom('logImports').where('id', '=', importId).execute();
}
