import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@spotter/domain/api/client';
import type { PhotoInput } from '@spotter/domain/logbook/photos/endpoints';
import { plainImage, putFile } from './media.ts';

/** Imports a folder as the app does: first the lines, then the copies that are missing. */
export async function archivePhotos(
  { api }: { api: ApiClient },
  given: Partial<PhotoInput>[],
  content?: Uint8Array,
) {
  const params = { id: randomUUID() };
  const usual = { fileName: 'photo.jpg', registrations: ['D-ABYT'], day: '2015-08-30' };
  const photos = given.map((photo) => ({ id: randomUUID(), ...usual, ...photo }));
  const answer = await api('POST /logbook/imports/:id/photos', {
    params,
    body: { folderName: 'Photos', photos },
  });
  const bytes = content ?? (await plainImage().jpeg().toBuffer());
  for (const id of answer.lackingCopy) {
    const copy = { id: randomUUID() };
    const { upload } = await api('PUT /logbook/copies/:id', { params: copy, body: { bytes: bytes.length } });
    await putFile(upload, bytes);
    await api('PUT /logbook/photos/:id/copy', { params: { id }, body: { copyId: copy.id } });
  }
  return { params, photos, ...answer };
}
