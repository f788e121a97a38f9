import type { AttachmentFailure } from '@spotter/domain/attachments/attachment';
import { AUDIO_FILE } from '@spotter/domain/attachments/files';
import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Context } from '../../../core/context.ts';
import { unsynced } from '../../../core/database/unsynced.ts';
import { isDiskFull } from '../../../core/disk-full.ts';
import type { Job } from '../../../core/queue/job.ts';
import { higherRungsJob, largeSizesJob } from '../queue.ts';
import type { AttachmentRow, Findings } from '../rows.ts';
import { renderAudio } from './audio.ts';
import { holdsPlace } from './holds-place.ts';
import { isGrowing, saveOutcome } from './outcome.ts';
import { thumbhashIn } from './picture/picture-sizes.ts';
import { renderPicture } from './picture/picture.ts';
import { FileRefusal } from './refusal.ts';
import { renderVideo } from './video/video.ts';
import { inWorkspace, type Workspace } from './workspace.ts';

export const MAX_ATTEMPTS = 5;

async function picture(row: AttachmentRow, { original, folder, store }: Workspace): Promise<Findings> {
  const sizes = row.kind === 'gif' ? 'animation' : 'preview';
  const { files, camera, ...size } = await renderPicture(sizes, original, folder);
  const [thumbhash] = await Promise.all([thumbhashIn(folder), store(files)]);
  return { ...size, thumbhash, camera: row.camera ?? camera, complete: row.kind === 'gif' };
}

async function audio(row: AttachmentRow, { original, folder, store }: Workspace): Promise<Findings> {
  const found = await renderAudio(original, maxDurationMs(row.purpose, 'audio'), folder);
  await store([AUDIO_FILE]);
  return { ...found, complete: true };
}

const RENDERERS = { image: picture, gif: picture, video: renderVideo, audio };

async function render({ db }: Context, row: AttachmentRow, workspace: Workspace) {
  // Only a post's original is ever cleared of its place. Where this look fails, that job looks again.
  const mayHoldPlace = !row.postId || holdsPlace(workspace.original).catch(() => true);
  const show = async (findings: Findings, next?: Job<{ id: string }>) =>
    saveOutcome(db, row, { ...findings, mayHoldPlace: await mayHoldPlace, status: 'ready' }, next);
  const findings = await RENDERERS[row.kind](row, workspace, show);
  const rest = row.kind === 'video' ? higherRungsJob : largeSizesJob;
  await show(findings, findings.complete ? undefined : rest);
}

/** Gives the reason if the file has failed for good. */
async function renderOrFail(context: Context, row: AttachmentRow): Promise<AttachmentFailure | undefined> {
  // A clip that others can play already is not given up for a passing fault.
  const attempts = row.status === 'ready' ? 0 : row.attempts;
  if (attempts > MAX_ATTEMPTS) return 'processing_failed';
  try {
    await inWorkspace(context, row, (workspace) => render(context, row, workspace));
  } catch (err) {
    if (isDiskFull(err) && attempts === MAX_ATTEMPTS) return 'storage_full';
    if (!(err instanceof FileRefusal)) throw err;
    context.log.info({ err, attachment: row.id }, 'A file was refused');
    return err.failure;
  }
}

/** Makes the least that lets others see or hear the file, and queues the rest. */
export async function renderFirst(context: Context, { id }: { id: string }) {
  const row = await context.db
    .updateTable('attachments')
    .set((column) => ({ attempts: column('attempts', '+', 1) }))
    .where('id', '=', id)
    .where((file) => file('status', '=', 'processing').or(isGrowing))
    .returningAll()
    .returning(unsynced.as('unsynced'))
    .$castTo<AttachmentRow>()
    .executeTakeFirst();
  if (!row) return;

  const failure = await renderOrFail(context, row);
  if (failure) await saveOutcome(context.db, row, { status: 'failed', failure });
}
