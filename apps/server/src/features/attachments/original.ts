import { ApiError } from '@spotter/domain/api/errors';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';
import { originalKey, type AttachmentRow } from './rows.ts';

const LINK_MS = 10 * MINUTE_MS;

async function extensionOf(content: AsyncIterable<Uint8Array>) {
  for await (const firstChunk of content) return (await fileTypeFromBuffer(firstChunk))?.ext;
  return undefined;
}

export async function linkToOriginal({ use, clock }: Context, row: AttachmentRow) {
  if (row.status === 'uploading') throw new ApiError('not_found', 'This file has not been uploaded yet.');
  const [files, key] = [use(storage), originalKey(row)];
  const saveAs = `${row.id}.${(await extensionOf(await files.read(key))) ?? 'bin'}`;
  return {
    url: await files.downloadUrl(key, { expiresAt: new Date(clock.now().getTime() + LINK_MS), saveAs }),
  };
}
