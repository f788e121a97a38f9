import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Updateable } from 'kysely';
import type { Context } from '../../../core/context.ts';
import type { Attachments } from '../../../core/database/tables.generated.ts';
import { enqueue } from '../../../core/queue/job.ts';
import { higherRungsJob } from '../queue.ts';
import { rungsOf, selectAttachments, type AttachmentRow } from '../rows.ts';
import { openClip } from './clip.ts';
import { renderPicture } from './picture.ts';
import { nameOf, renderRungs, stepsFor } from './rungs.ts';
import { inWorkspace, type Workspace } from './workspace.ts';

type Change = Updateable<Attachments>;

const continuing =
  (render: (row: AttachmentRow, workspace: Workspace) => Promise<Change>) =>
  async (context: Context, { id }: { id: string }) => {
    const row = await selectAttachments(context.db).where('id', '=', id).executeTakeFirst();
    if (row?.status !== 'ready' || row.complete) return;
    const change = await inWorkspace(context, row, (workspace) => render(row, workspace));
    await context.db.transaction().execute(async (tx) => {
      await tx
        .updateTable('attachments')
        .set(change)
        .where('id', '=', id)
        .where('complete', '=', false)
        .execute();
      if (!change.complete) await enqueue(tx, higherRungsJob, { id }, { memberId: row.ownerId });
    });
  };

export const addLargeSizes = continuing(async (_, { original, folder, store }) => {
  await store((await renderPicture('large', original, folder)).files);
  return { complete: true };
});

/** Makes those of the clip's lowest `count` rungs that are missing. */
const addRungs = (count: number) =>
  continuing(async (row, { original, folder, store }) => {
    const clip = await openClip(original, maxDurationMs(row.purpose, 'video'));
    const [steps, rungs] = [stepsFor(clip), rungsOf(row)];
    const missing = steps.slice(0, count).filter((step) => !rungs.some(({ name }) => name === nameOf(step)));
    if (missing.length > 0) {
      const added = await renderRungs(clip, missing, folder);
      await store(added.files);
      rungs.push(...added.rungs);
    }
    return { rungs: JSON.stringify(rungs), complete: count >= steps.length };
  });

export const addLowestRung = addRungs(1);
export const addHigherRungs = addRungs(Infinity);
