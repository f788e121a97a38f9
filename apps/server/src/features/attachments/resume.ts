import type { UploadRest } from '@spotter/domain/attachments/attachment';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';
import { originalKey, selectAttachments, type AttachmentRow } from './rows.ts';
import { isStored } from './uploads.ts';

/** Opens the file's upload or finds it again, and says how to send what is missing. */
export async function resumeUpload(context: Context, row: AttachmentRow): Promise<UploadRest | null> {
  if (await isStored(context, row)) return null;
  const { db, use } = context;
  const { session, rest } = await use(storage).resumeUpload(originalKey(row), row.bytes, row.uploadSession);
  if (session === row.uploadSession) return rest;

  const { numUpdatedRows } = await db
    .updateTable('attachments')
    .set({ uploadSession: session })
    .where('id', '=', row.id)
    .where('uploadSession', 'is not distinct from', row.uploadSession)
    .executeTakeFirst();
  if (numUpdatedRows) return rest;
  // Another request was quicker, or the file has been deleted. Only an upload that the row names can be ended later.
  await use(storage).cancelUpload(session);
  return resumeUpload(
    context,
    await selectAttachments(db).where('id', '=', row.id).executeTakeFirstOrThrow(),
  );
}
