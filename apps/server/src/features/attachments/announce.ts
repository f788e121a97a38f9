import { ApiError } from '@spotter/domain/api/errors';
import type { FileToUpload } from '@spotter/domain/attachments/attachment';
import type { AttachmentPurpose } from '@spotter/domain/attachments/limits';
import type { Db } from '../../core/database/connect.ts';
import { afterCommit } from '../../core/http/implement.ts';
import { selectAttachments } from './rows.ts';
import { toUpload } from './uploads.ts';

/** Answers with the file's upload URL, also when it was announced before. */
export async function announceFile(db: Db, id: string, file: FileToUpload & { purpose: AttachmentPurpose }) {
  await db
    .insertInto('attachments')
    .values({ id, ...file })
    .onConflict((known) => known.column('id').doNothing())
    .execute();
  const row = await selectAttachments(db).where('id', '=', id).executeTakeFirstOrThrow();
  if (row.purpose !== file.purpose || row.kind !== file.kind || row.bytes !== file.bytes) {
    throw new ApiError('conflict', 'This id belongs to another file.');
  }
  return afterCommit((context) => toUpload(context, row));
}
