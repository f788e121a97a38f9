import { userTopic } from '@spotter/domain/api/broadcast';
import { attachmentProcessed } from '@spotter/domain/attachments/broadcasts';
import { AUDIO_FILE } from '@spotter/domain/attachments/files';
import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Updateable } from 'kysely';
import { publish } from '../../../core/broadcast.ts';
import type { Context } from '../../../core/context.ts';
import type { Attachments } from '../../../core/database/tables.generated.ts';
import { isDiskFull } from '../../../core/disk-full.ts';
import { enqueue } from '../../../core/queue/job.ts';
import { largeSizesJob, lowestRungJob } from '../queue.ts';
import type { AttachmentRow } from '../rows.ts';
import { renderAudio } from './audio.ts';
import { extractFrame, openClip } from './clip.ts';
import { renderPicture, thumbhashIn } from './picture.ts';
import { FileRefusal } from './refusal.ts';
import { renderPlayable } from './rungs.ts';
import { inWorkspace, type Workspace } from './workspace.ts';

export const MAX_ATTEMPTS = 5;

type Findings = Updateable<Attachments>;
type Outcome = Findings & { status: 'ready' | 'failed' };

async function picture(row: AttachmentRow, { original, folder, store }: Workspace): Promise<Findings> {
  const sizes = row.kind === 'gif' ? 'animation' : 'preview';
  const { files, camera, ...size } = await renderPicture(sizes, original, folder);
  const [thumbhash] = await Promise.all([thumbhashIn(folder), store(files)]);
  return { ...size, thumbhash, camera: row.camera ?? camera, complete: row.kind === 'gif' };
}

async function video(row: AttachmentRow, { original, folder, store }: Workspace): Promise<Findings> {
  const clip = await openClip(original, maxDurationMs(row.purpose, 'video'));
  const { rungs, durationMs, files } = await renderPlayable(clip, folder);
  const coverTimeMs = Math.max(0, Math.min(row.coverTimeMs ?? 0, durationMs - 100));
  const cover = await renderPicture('preview', await extractFrame(clip, coverTimeMs, folder), folder);
  const [thumbhash] = await Promise.all([thumbhashIn(folder), store([...files, ...cover.files])]);
  const { width, height } = clip;
  return { width, height, durationMs, thumbhash, rungs: JSON.stringify(rungs) };
}

async function audio(row: AttachmentRow, { original, folder, store }: Workspace): Promise<Findings> {
  const found = await renderAudio(original, maxDurationMs(row.purpose, 'audio'), folder);
  await store([AUDIO_FILE]);
  return { ...found, complete: true };
}

async function outcomeOf(context: Context, row: AttachmentRow): Promise<Outcome> {
  if (row.attempts > MAX_ATTEMPTS) return { status: 'failed', failure: 'processing_failed' };
  const render = { image: picture, gif: picture, video, audio }[row.kind];
  try {
    return { ...(await inWorkspace(context, row, (workspace) => render(row, workspace))), status: 'ready' };
  } catch (err) {
    if (isDiskFull(err) && row.attempts === MAX_ATTEMPTS)
      return { status: 'failed', failure: 'storage_full' };
    if (!(err instanceof FileRefusal)) throw err;
    context.log.info({ err, attachment: row.id }, 'A file was refused');
    return { status: 'failed', failure: err.failure };
  }
}

/** Makes the least that lets others see or hear the file, and queues the rest. */
export async function renderFirst(context: Context, { id }: { id: string }) {
  const row = await context.db
    .updateTable('attachments')
    .set((column) => ({ attempts: column('attempts', '+', 1) }))
    .where('id', '=', id)
    .where('status', '=', 'processing')
    .returningAll()
    .$castTo<AttachmentRow>()
    .executeTakeFirst();
  if (!row) return;

  const outcome = await outcomeOf(context, row);
  await context.db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('attachments')
      .set(outcome)
      .where('id', '=', id)
      .where('status', '=', 'processing')
      .executeTakeFirst();
    if (!numUpdatedRows) return;
    if (outcome.status === 'ready' && !outcome.complete) {
      await enqueue(
        tx,
        row.kind === 'video' ? lowestRungJob : largeSizesJob,
        { id },
        { memberId: row.ownerId },
      );
    }
    // A post announces itself, once all its files are done.
    if (!row.postId)
      await publish(tx, userTopic(row.ownerId), attachmentProcessed, { id, status: outcome.status });
  });
}
