import { ApiError } from '@spotter/domain/api/errors';
import type { AttachmentKind, AttachmentPurpose } from '@spotter/domain/attachments/limits';
import { KINDS_BY_PURPOSE, maxDurationMs } from '@spotter/domain/attachments/limits';
import { toast } from '@/platform/device/toast';
import { pickMedia, refusalText } from '@/platform/media/pick-media';
import type { MediaKind } from '@/platform/media/types';
import { call, type Upload } from '@/platform/outbox';
import { bytesOf } from '@/platform/storage/device-file';
import { fileStore } from '@/platform/storage/file-store';
import type { DeviceFile } from '@/platform/storage/types';

export type Purpose = Exclude<AttachmentPurpose, 'post' | 'archive'>;

/** `id` becomes the attachment's id. A recording is a `file://` address on phones and a Blob on the web. */
export interface Attachable {
  id: string;
  kind: AttachmentKind;
  file: DeviceFile;
}

/** One file of a kind that `purpose` allows. A refusal is shown as a toast. */
export async function pickAttachment(purpose: Purpose, only?: MediaKind[]) {
  const kinds = only ?? KINDS_BY_PURPOSE[purpose].filter((kind) => kind !== 'audio');
  const { picked, refused } = await pickMedia({
    kinds,
    limit: 1,
    maxVideoMs: maxDurationMs(purpose, 'video'),
  });
  if (refused[0]) toast.error(refusalText(refused[0]));
  return picked[0];
}

export const keepFile = (id: string, content: Parameters<typeof fileStore.keep>[1]) =>
  fileStore.keep(id, content).catch((error: unknown) => {
    throw new ApiError('device_full', String(error));
  });

/** Stores the file, and gives an entry for an outbox item's `uploads`. The item's call runs once it is processed. */
export async function attachmentUpload(purpose: Purpose, { id, kind, file }: Attachable): Promise<Upload> {
  await keepFile(id, file);
  const bytes = bytesOf(file).size;
  const params = { id };
  return {
    files: [{ id, bytes }],
    start: call('PUT /attachments/:id', { params, body: { purpose, kind, bytes } }),
    finish: call('POST /attachments/:id/finish', { params }),
    check: call('GET /attachments/:id', { params }),
  };
}
