import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { defineJob, enqueue, handle, schedule } from '../../core/queue/job.ts';
import { VendorRefusal } from '../../services/fetch-json.ts';
import { photoSource } from '../../services/pictures/index.ts';
import type { PhotoSource } from '../../services/pictures/source.ts';
import { copyPhotos } from './copy.ts';
import { wantPhotos } from './find.ts';

/** `private.want_photos` queues it too, by this name. */
const fetchJob = defineJob('pictures.fetch');

const AIRCRAFT_PER_RUN = 10;
const REST_SECONDS = { usual: 300, longest: 86_400 };
/** Before any member's wish, so that those go first. */
const LAST_IN_LINE = new Date(0).toISOString();

/** What a member has just asked for goes first. Says whether there may be more to do. */
async function searchNext(context: Context, source: PhotoSource, tx: Db) {
  // Commons wants one call at a time, however many workers there are.
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx);
  await sql`select pg_advisory_xact_lock(hashtext('commons'))`.execute(tx);
  const now = context.clock.now();
  const searches = tx.selectFrom('private.photoSearches').selectAll().limit(1);
  if (await searches.where('restsUntil', '>', now.toISOString()).executeTakeFirst()) return false;
  const next = await searches
    .where('wantedAt', 'is not', null)
    .orderBy('wantedAt', 'desc')
    .executeTakeFirst();
  if (!next) return false;

  const { registrationKey: key, registration } = next;
  const search = tx.updateTable('private.photoSearches').where('registrationKey', '=', key);
  try {
    await copyPhotos(context, source, key, registration);
    await search.set({ wantedAt: null, restsUntil: null, searchedAt: now.toISOString() }).execute();
    return true;
  } catch (err) {
    context.log.warn({ err, registration }, 'Wikimedia Commons failed');
    const asked = err instanceof VendorRefusal ? err.retryAfterSeconds : undefined;
    const runAt = addSeconds(now, Math.min(asked ?? REST_SECONDS.usual, REST_SECONDS.longest));
    // A second failure may be this aircraft's own, so it then waits for its next week.
    const retry = next.restsUntil
      ? { wantedAt: null, searchedAt: now.toISOString() }
      : { wantedAt: LAST_IN_LINE };
    await search.set({ ...retry, restsUntil: runAt.toISOString() }).execute();
    await enqueue(tx, fetchJob, {}, { runAt });
    return false;
  }
}

async function fetchWanted(context: Context) {
  const source = context.use(photoSource);
  if (!source) return;
  for (let done = 0; done < AIRCRAFT_PER_RUN; done++)
    if (!(await context.db.transaction().execute((tx) => searchNext(context, source, tx)))) return;
  await enqueue(context.db, fetchJob, {});
}

/** So that the pictures are there before anyone opens Today. */
export async function wantHighlightPhotos(context: Context, airport?: string) {
  const coming = await context.db
    .selectFrom('highlights')
    .innerJoin('sightings', 'sightings.id', 'sightingId')
    .select('registrationKey')
    .distinct()
    .where('registrationKey', 'is not', null)
    .where('expectedAt', '>', context.clock.now().toISOString())
    .where('airport', 'in', airport ? [airport] : context.db.selectFrom('profiles').select('homeAirport'))
    .$narrowType<{ registrationKey: string }>()
    .execute();
  await wantPhotos(
    context,
    coming.map(({ registrationKey }) => registrationKey),
  );
}

export const pictureJobs = [
  handle(fetchJob, fetchWanted, { concurrency: 1, timeoutSeconds: 1200 }),
  schedule('pictures.look-ahead', '2-59/15 * * * *', (context) => wantHighlightPhotos(context)),
];
