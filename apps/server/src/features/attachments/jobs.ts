import { DAY_MS } from '@spotter/domain/time/units';
import type { Context } from '../../core/context.ts';
import { handle, schedule } from '../../core/queue/job.ts';
import { removeLeftPartials } from '../../services/storage/disk.ts';
import { storage } from '../../services/storage/index.ts';
import { postponedForBackup } from '../../services/storage/removal.ts';
import { MAX_ATTEMPTS, renderFirst } from './processing/first-rendition.ts';
import { forgetPlace } from './processing/forget-place.ts';
import { addHigherRungs, addLargeSizes } from './processing/later-renditions.ts';
import { removeLeftWorkspaces } from './processing/workspace.ts';
import {
  audioJob,
  forgetPlaceJob,
  higherRungsJob,
  largeSizesJob,
  pictureJob,
  removeJob,
  videoJob,
  type Removal,
} from './queue.ts';

export { ffmpeg, input, WITHOUT_METADATA } from './processing/ffmpeg.ts';
export { renderFirst };

/** For heavy work that should wait until members' files are done. */
export const RENDERING_JOBS = [pictureJob, audioJob, videoJob, largeSizesJob, higherRungsJob];

const ABANDONED_AFTER_MS = 7 * DAY_MS;
const HOUR_SECONDS = 3600;

async function removeFiles(context: Context, removal: Removal) {
  if (await postponedForBackup(context, removeJob, removal)) return;
  const [{ db, use }, { id, folder, session }] = [context, removal];
  if (session) await use(storage).cancelUpload(session);
  // An outbox that was offline for long announces a swept file again, under the same id.
  const reborn = await db.selectFrom('attachments').select('folder').where('id', '=', id).executeTakeFirst();
  if (reborn?.folder !== folder) await use(storage).remove(folder);
}

export const abandonedBefore = (clock: Context['clock']) =>
  new Date(clock.now().getTime() - ABANDONED_AFTER_MS).toISOString();

async function sweep({ db, clock, settings }: Context) {
  await db
    .deleteFrom('attachments')
    .where('uses', '=', 0)
    .where('postId', 'is', null)
    .where('createdAt', '<', abandonedBefore(clock))
    .execute();
  await removeLeftWorkspaces();
  await removeLeftPartials(settings);
}

// The run after the last attempt marks the file as failed.
const retries = MAX_ATTEMPTS + 2;

// Few at once, because each picture takes memory and one ffmpeg takes every core.
export const attachmentJobs = [
  handle(pictureJob, renderFirst, { retries, concurrency: 2 }),
  handle(audioJob, renderFirst, { retries, concurrency: 2 }),
  handle(videoJob, renderFirst, { retries: 12, timeoutSeconds: HOUR_SECONDS }),
  handle(largeSizesJob, addLargeSizes, { retries: 12, concurrency: 2, yieldsTo: [pictureJob] }),
  handle(higherRungsJob, addHigherRungs, {
    retries: 12,
    timeoutSeconds: 2 * HOUR_SECONDS,
    yieldsTo: [pictureJob, videoJob],
  }),
  handle(forgetPlaceJob, forgetPlace, { retries: 12, yieldsTo: [pictureJob] }),
  handle(removeJob, removeFiles, { retries: 20 }),
  schedule('attachments.sweep', '20 4 * * *', sweep),
];
