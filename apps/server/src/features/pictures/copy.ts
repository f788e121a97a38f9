import { sql } from 'kysely';
import sharp from 'sharp';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { VendorRefusal } from '../../services/fetch-json.ts';
import type { FoundPhoto, PhotoSource } from '../../services/pictures/source.ts';
import { storage } from '../../services/storage/index.ts';
import { removeUnused } from '../../services/storage/removal.ts';
import { photoFolder } from './find.ts';

const WIDTHS = { thumb: 480, feed: 1080 };
/** We ask for a width of 1,280. */
const MAX_PIXELS = 4_000_000;
const MOST_DOWNLOADS = 6;

/** By the livery that each shows, and still newest first. A date that is yet to come is a camera's mistake. */
async function byPaint(db: Db, key: string, photos: FoundPhoto[]) {
  const { rows } = await sql<{ paint: string | null; isPast: boolean }>`
    select (select id from private.livery_on(${key}, day)) as paint, day <= private.now()::date as is_past
    from unnest(${photos.map(({ takenOn }) => takenOn)}::date[]) with ordinality as taken (day, position)
    order by position
  `.execute(db);
  const judged = photos.map((photo, index) => ({ photo, ...rows[index] })).filter(({ isPast }) => isPast);
  return [...Map.groupBy(judged, ({ paint }) => paint).values()].map((same) =>
    same.map(({ photo }) => photo),
  );
}

/** Nothing where this one file is gone or damaged. Encoding it anew also drops its metadata. */
async function renditionsOf(source: PhotoSource, photo: FoundPhoto) {
  const bytes = await source.download(photo).catch((error: unknown) => {
    if (!(error instanceof VendorRefusal && [400, 404, 410].includes(error.status))) throw error;
  });
  if (!bytes) return undefined;
  const render = async ([size, width]: [string, number]) => ({
    name: `${size}.jpg`,
    jpeg: await sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize({ width, withoutEnlargement: true })
      .jpeg({ quality: 82 })
      .toBuffer(),
  });
  return Promise.all(Object.entries(WIDTHS).map(render)).catch(() => undefined);
}

/** Keeps the newest usable photo of each paint, and drops the copies that Commons no longer offers as such. */
export async function copyPhotos(context: Context, source: PhotoSource, key: string, registration: string) {
  const { db } = context;
  const stored = await db
    .selectFrom('commonsPhotos')
    .select(['id', 'pageUrl'])
    .where('registrationKey', '=', key)
    .execute();
  const kept = new Set<string>();
  let downloads = 0;

  async function copy(photo: FoundPhoto) {
    const files = downloads++ < MOST_DOWNLOADS && (await renditionsOf(source, photo));
    if (!files) return undefined;
    const id = crypto.randomUUID();
    for (const { name, jpeg } of files) await context.use(storage).write(photoFolder(id) + name, jpeg);
    return id;
  }

  for (const photos of await byPaint(db, key, await source.search(registration))) {
    for (const photo of photos) {
      const { pageUrl, author, licence, takenOn } = photo;
      const id = stored.find((known) => known.pageUrl === pageUrl)?.id ?? (await copy(photo));
      if (!id) continue;
      await db
        .insertInto('commonsPhotos')
        .values({ id, registrationKey: key, pageUrl, author, licence, takenOn })
        .onConflict((known) => known.column('id').doUpdateSet({ author, licence, takenOn }))
        .execute();
      kept.add(id);
      break;
    }
  }
  for (const { id } of stored.filter(({ id }) => !kept.has(id))) {
    await db.deleteFrom('commonsPhotos').where('id', '=', id).execute();
    await removeUnused(context, photoFolder(id));
  }
}
