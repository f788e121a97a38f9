import { open } from 'node:fs/promises';
import type { ByteSource } from '@spotter/domain/capture/capture';
import { mediaTypeOf, SIGNATURE_BYTES } from '@spotter/domain/capture/media-type';
import { readVideo } from '@spotter/domain/capture/video';
import pLimit from 'p-limit';

/** Any picture but a JPEG is read whole. */
const oneAtATime = pLimit(1);

async function pointIn(file: ByteSource) {
  const type = mediaTypeOf(await file.read(0, SIGNATURE_BYTES));
  if (!type) return null;
  const read = type.startsWith('video/')
    ? readVideo
    : (await import('@spotter/domain/capture/photo')).readPhoto;
  return (await read(file, type)).capture.point;
}

/** By the readers that fill the composer's location chip. */
export const holdsPlace = (path: string) =>
  oneAtATime(async () => {
    const file = await open(path);
    try {
      const { size } = await file.stat();
      async function read(position: number, length: number) {
        const bytes = Buffer.alloc(Math.max(0, Math.min(length, size - position)));
        return (await file.read(bytes, { position })).buffer;
      }
      return (await pointIn({ size, read })) !== null;
    } finally {
      await file.close();
    }
  });
