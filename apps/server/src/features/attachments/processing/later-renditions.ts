import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Updateable } from 'kysely';
import type { Context } from '../../../core/context.ts';
import type { Attachments } from '../../../core/database/tables.generated.ts';
import { rungsOf, selectAttachments, type AttachmentRow } from '../rows.ts';
import { renderPicture } from './picture.ts';
import { openClip, renderRung, stepsFor } from './video.ts';
import { inWorkspace, type Workspace } from './workspace.ts';

type Save = (change: Updateable<Attachments>) => Promise<unknown>;

const completing =
  (render: (row: AttachmentRow, workspace: Workspace, save: Save) => Promise<unknown>) =>
  async (context: Context, { id }: { id: string }) => {
    const row = await selectAttachments(context.db).where('id', '=', id).executeTakeFirst();
    if (row?.status !== 'ready' || row.complete) return;
    const save: Save = (change) =>
      context.db.updateTable('attachments').set(change).where('id', '=', id).execute();
    await inWorkspace(context, row, (workspace) => render(row, workspace, save));
    await save({ complete: true });
  };

export const addLargeSizes = completing(async (_, { original, folder, store }) =>
  store((await renderPicture('large', original, folder)).files),
);

export const addHigherRungs = completing(async (row, { original, folder, store }, save) => {
  const clip = await openClip(original, maxDurationMs(row.purpose, 'video'));
  const rungs = rungsOf(row);
  for (const step of stepsFor(clip).slice(rungs.length)) {
    const { rung, files } = await renderRung(clip, step, folder);
    await store(files);
    rungs.push(rung);
    await save({ rungs: JSON.stringify(rungs) });
  }
});
