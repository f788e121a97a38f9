import { randomUUID } from 'node:crypto';
import type { ApiClient, ApiRequest } from '@spotter/domain/api/client';
import { plainImage, putFile } from './media.ts';

type PostBody = ApiRequest<'PUT /posts/:id'>['body'];
type File = Partial<PostBody['files'][number]> & { content: Uint8Array };

/** Uploads a post, by default of one small JPEG. It is published once the jobs have run. */
export async function uploadPost(
  { api }: { api: ApiClient },
  details: Omit<PostBody, 'files'> = {},
  given?: File[],
) {
  const files = given ?? [{ content: await plainImage().jpeg().toBuffer() }];
  const params = { id: randomUUID() };
  const announced = files.map(({ content, ...file }) => ({
    id: randomUUID(),
    kind: 'image' as const,
    bytes: content.length,
    ...file,
  }));
  const started = await api('PUT /posts/:id', { params, body: { ...details, files: announced } });
  await Promise.all(files.map(({ content }, index) => putFile(started.files[index]?.upload, content)));
  await api('POST /posts/:id/finish', { params });
  return params.id;
}
