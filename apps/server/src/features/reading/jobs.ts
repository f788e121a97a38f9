import { MINUTE_MS } from '@spotter/domain/time/units';
import type { Context } from '../../core/context.ts';
import { defineJob, handle, schedule } from '../../core/queue/job.ts';
import { RENDERING_JOBS } from '../attachments/jobs.ts';
import { frameReader } from './frame-reader.ts';

type Key = { memberId: string; id: string };

/** Queued by `private.queue_reading`. */
const readingJob = defineJob<Key>('reading.frame');
/** With a sweep every ten minutes, nothing gets older than an hour. */
const KEPT_MS = 50 * MINUTE_MS;

async function readFrame({ db, use, log }: Context, key: Key) {
  const { frame } =
    (await db
      .selectFrom('readings')
      .select('frame')
      .where((row) => row.and(key))
      .executeTakeFirst()) ?? {};
  if (!frame) return;
  // No second try: the member is waiting, and a frame that stopped the reader would stop it again.
  const inscriptions = await use(frameReader)
    .read(frame)
    .catch((err: unknown) => log.warn({ err }, 'A frame could not be read'));
  await db
    .updateTable('readings')
    .set({ frame: null, inscriptions: inscriptions ? JSON.stringify(inscriptions) : null })
    .where((row) => row.and(key))
    .execute();
}

export const readingJobs = [
  handle(readingJob, readFrame, { yieldsTo: RENDERING_JOBS }),
  schedule('reading.sweep', '*/10 * * * *', ({ db, clock }) =>
    db
      .deleteFrom('readings')
      .where('createdAt', '<', new Date(clock.now().getTime() - KEPT_MS).toISOString())
      .execute(),
  ),
];
