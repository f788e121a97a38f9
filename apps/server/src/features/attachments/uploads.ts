import { ApiError } from '@spotter/domain/api/errors';
import type { AttachmentUpload } from '@spotter/domain/attachments/attachment';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { enqueue } from '../../core/queue/job.ts';
import { storage } from '../../services/storage/index.ts';
import { toAttachment } from './present.ts';
import { FIRST_JOB } from './queue.ts';
import { originalKey, type AttachmentRow } from './rows.ts';

export async function isStored({ use }: Context, row: AttachmentRow) {
  if (row.status !== 'uploading') return true;
  const size = await use(storage).size(originalKey(row));
  if (size === null || size <= row.bytes) return size !== null;
  // Cloud Storage does not promise to hold a resumable upload to the signed size.
  await use(storage).remove(originalKey(row));
  return false;
}

/** A file as its owner sees it, with a fresh upload URL while its bytes are missing. */
export async function toUpload(context: Context, row: AttachmentRow): Promise<AttachmentUpload> {
  const { id, kind, status, width, height, thumbhash, durationMs, waveform, withheld, failure } = row;
  const file = { contentType: 'application/octet-stream', maxBytes: row.bytes };
  return {
    ...toAttachment(context, { id, kind, status, width, height, thumbhash, durationMs, waveform, withheld }),
    failure,
    upload: (await isStored(context, row))
      ? null
      : await context.use(storage).uploadTarget(originalKey(row), file),
  };
}

export async function refuseUnlessStored(context: Context, rows: AttachmentRow[]) {
  const stored = await Promise.all(rows.map((row) => isStored(context, row)));
  if (stored.includes(false)) throw new ApiError('upload_incomplete', 'A file has not been uploaded yet.');
}

/** Queues the files that are new or have failed. `db` is a transaction with the server's rights. */
export async function startProcessing(db: Db, rows: AttachmentRow[]) {
  const started = await db
    .updateTable('attachments')
    .set({ status: 'processing', failure: null, attempts: 0 })
    .where(
      'id',
      'in',
      rows.map(({ id }) => id),
    )
    .where('status', 'in', ['uploading', 'failed'])
    .returningAll()
    .$castTo<AttachmentRow>()
    .execute();
  for (const { id, kind, ownerId } of started)
    await enqueue(db, FIRST_JOB[kind], { id }, { memberId: ownerId });
  return rows.map((row) => started.find(({ id }) => id === row.id) ?? row);
}
