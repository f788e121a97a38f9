import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { ApiClient, ApiRequest } from '@spotter/domain/api/client';
import type { UploadTarget } from '@spotter/domain/attachments/attachment';
import sharp from 'sharp';

export const plainImage = (width = 60, height = 40, background = '#3a78c2') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A file that ffmpeg makes from these arguments, which are split at spaces. */
export async function recording(extension: string, args: string) {
  const folder = await mkdtemp(join(tmpdir(), 'spotter-recording-'));
  const path = join(folder, `recording.${extension}`);
  try {
    await promisify(execFile)('ffmpeg', ['-v', 'error', ...args.split(' '), path]);
    return await readFile(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export async function putFile(target: UploadTarget | null | undefined, content: Uint8Array) {
  if (!target) throw new Error('The server gave no upload URL.');
  return fetch(target.url, { method: 'PUT', headers: target.headers, body: new Uint8Array(content) });
}

type Announced = ApiRequest<'PUT /attachments/:id'>['body'];

/** Announces, uploads and finishes a file, by default a small JPEG. It is ready once the jobs have run. */
export async function uploadAttachment(
  { api }: { api: ApiClient },
  purpose: Announced['purpose'],
  { content, ...file }: Partial<Announced> & { content?: Uint8Array } = {},
) {
  const bytes = content ?? (await plainImage().jpeg().toBuffer());
  const params = { id: randomUUID() };
  const body = { purpose, kind: 'image' as const, bytes: bytes.length, ...file };
  const { upload } = await api('PUT /attachments/:id', { params, body });
  await putFile(upload, bytes);
  await api('POST /attachments/:id/finish', { params });
  return params.id;
}

export const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());
export const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;
