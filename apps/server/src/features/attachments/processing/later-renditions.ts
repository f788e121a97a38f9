import { maxDurationMs } from '@spotter/domain/attachments/limits';
import type { Context } from '../../../core/context.ts';
import { rungsOf, selectAttachments, type AttachmentRow, type Findings } from '../rows.ts';
import { renderPicture } from './picture/picture.ts';
import { openClip } from './video/clip.ts';
import { renderHigherRungs } from './video/rungs.ts';
import { inWorkspace, type Workspace } from './workspace.ts';

const completing =
  (render: (row: AttachmentRow, workspace: Workspace) => Promise<Findings>) =>
  async (context: Context, { id }: { id: string }) => {
    const row = await selectAttachments(context.db).where('id', '=', id).executeTakeFirst();
    if (row?.status !== 'ready' || row.complete) return;
    const findings = await inWorkspace(context, row, (workspace) => render(row, workspace));
    await context.db
      .updateTable('attachments')
      .set({ ...findings, complete: true })
      .where('id', '=', id)
      .where('complete', '=', false)
      .execute();
  };

export const addLargeSizes = completing(async (_, { original, folder, store }) => {
  await store((await renderPicture('large', original, folder)).files);
  return {};
});

export const addHigherRungs = completing(async (row, { original, folder, store }) => {
  const clip = await openClip(original, maxDurationMs(row.purpose, 'video'));
  const { rungs, files } = await renderHigherRungs(clip, folder);
  await store(files);
  return { rungs: JSON.stringify([...rungsOf(row), ...rungs]) };
});
