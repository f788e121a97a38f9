import { ApiError } from '@spotter/domain/api/errors';
import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';
import { savedAs } from '../../services/storage/storage.ts';
import { fileLinks } from './links.ts';
import { originalKey, type AttachmentRow } from './rows.ts';

/** Just long enough to follow the redirect. */
const BUCKET_LINK_MS = 30_000;

async function extensionOf(content: AsyncIterable<Uint8Array>) {
  for await (const firstChunk of content) return (await fileTypeFromBuffer(firstChunk))?.ext;
  return undefined;
}

export function linkToOriginal({ use }: Pick<Context, 'use'>, row: AttachmentRow) {
  if (row.status === 'uploading') throw new ApiError('not_found', 'This file has not been uploaded yet.');
  return { url: use(fileLinks).originalUrl(row.id) };
}

/** An original may hold a position, so its link ends the moment that its owner asks for deletion. */
export async function serveOriginal({ db, use, clock, settings }: Context, request: Request, token: string) {
  const id = use(fileLinks).verifyOriginal(token);
  if (!id) throw new ApiError('forbidden', 'The link is not valid or has expired.');
  const row = await db
    .selectFrom('attachments')
    .innerJoin('profiles', 'profiles.id', 'ownerId')
    .select('folder')
    .where('attachments.id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const [files, key] = [use(storage), originalKey(row)];
  const saveAs = `${id}.${(await extensionOf(await files.read(key))) ?? 'bin'}`;
  const expiresAt = new Date(clock.now().getTime() + BUCKET_LINK_MS);
  const response = settings.GCS_BUCKET
    ? new Response(null, {
        status: 302,
        headers: { location: await files.downloadUrl(key, { expiresAt, saveAs }) },
      })
    : await files.serve(key, request);
  response.headers.set('content-disposition', savedAs(saveAs));
  response.headers.set('cache-control', 'no-store');
  return response;
}
