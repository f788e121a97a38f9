import { AUDIO_FILE } from '@spotter/domain/attachments/files';
import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Context } from '../../../core/context.ts';
import { isDiskFull } from '../../../core/disk-full.ts';
import { higherRungsJob, largeSizesJob } from '../queue.ts';
import type { AttachmentRow, Findings } from '../rows.ts';
import { renderAudio } from './audio.ts';
import { holdsPlace } from './holds-place.ts';
import { isGrowing, saveOutcome, type Outcome } from './outcome.ts';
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

async function render(context: Context, row: AttachmentRow, workspace: Workspace) {
  // Only a post's original is ever cleared of its place. Where this look fails, that job looks again.
  const mayHoldPlace = !row.postId || holdsPlace(workspace.original).catch(() => true);
  const ready = async (findings: Findings): Promise<Outcome> => ({
    ...findings,
    mayHoldPlace: await mayHoldPlace,
    status: 'ready',
  });
  const show = async (findings: Findings) => saveOutcome(context.db, row, await ready(findings));
  return ready(await RENDERERS[row.kind](row, workspace, show));
}

async function outcomeOf(context: Context, row: AttachmentRow): Promise<Outcome> {
  // A clip that others can play already is not given up for a passing fault.
  const attempts = row.status === 'ready' ? 0 : row.attempts;
  if (attempts > MAX_ATTEMPTS) return { status: 'failed', failure: 'processing_failed' };
  try {
    return await inWorkspace(context, row, (workspace) => render(context, row, workspace));
  } catch (err) {
    if (isDiskFull(err) && attempts === MAX_ATTEMPTS) return { status: 'failed', failure: 'storage_full' };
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
    .where((file) => file('status', '=', 'processing').or(isGrowing))
    .returningAll()
    .$castTo<AttachmentRow>()
    .executeTakeFirst();
  if (!row) return;

  const outcome = await outcomeOf(context, row);
  const rest = row.kind === 'video' ? higherRungsJob : largeSizesJob;
  await saveOutcome(
    context.db,
    row,
    outcome,
    outcome.status === 'ready' && !outcome.complete ? rest : undefined,
  );
}
