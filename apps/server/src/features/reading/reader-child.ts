import { mediaTypeOf } from '@spotter/domain/capture/media-type';
import { FRAME_EDGE } from '@spotter/domain/reading/limits';
import sharp from 'sharp';
import type { ReaderAnswer } from './frame-reader.ts';
import { loadModels } from './recognition/models.ts';
import { readPicture } from './recognition/read-picture.ts';

sharp.cache(false);
sharp.concurrency(1);
const models = loadModels(1);

async function read(frame: Uint8Array): Promise<ReaderAnswer> {
  if (mediaTypeOf(frame) !== 'image/jpeg') return { fault: 'The frame is no JPEG.' };
  const { width, height } = await sharp(frame).metadata();
  if (Math.max(width, height) > FRAME_EDGE) return { fault: `The frame is larger than ${FRAME_EDGE} px.` };
  return { inscriptions: await readPicture(await models, frame) };
}

process.on('message', async (frame: Uint8Array) => {
  process.send?.(await read(frame).catch((error: unknown) => ({ fault: String(error) })));
});
