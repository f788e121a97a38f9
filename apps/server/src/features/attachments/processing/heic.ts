import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';

export interface DecodedHeic {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

const DECODE_TIMEOUT_MS = 120_000;
const ICC_SEGMENT_START = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_BYTES = 0xffff;

/** In a thread of its own, because the decoder blocks for seconds and its WebAssembly memory never shrinks. */
async function decode(path: string) {
  const worker = new Worker(new URL('./heic-thread.ts', import.meta.url), { workerData: path });
  try {
    const [image] = await once(worker, 'message', { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
    return image as DecodedHeic;
  } finally {
    await worker.terminate();
  }
}

/** sharp can convert to a profile, but cannot label raw pixels with one. */
function withProfile(jpeg: Buffer, icc: Buffer) {
  const length = 2 + ICC_SEGMENT_START.length + icc.length;
  if (length > MAX_SEGMENT_BYTES) return jpeg;
  const app2 = Buffer.from([0xff, 0xe2, length >> 8, length & 0xff]);
  return Buffer.concat([jpeg.subarray(0, 2), app2, ICC_SEGMENT_START, icc, jpeg.subarray(2)]);
}

/** sharp's own build has no HEVC decoder. The result is upright and keeps the file's colour profile. */
export async function heicToJpeg(path: string, icc: Buffer | undefined) {
  const { width, height, data } = await decode(path);
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return icc ? withProfile(jpeg, icc) : jpeg;
}
