import { readFile, writeFile } from 'node:fs/promises';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';

const ICC_SEGMENT_START = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_BYTES = 0xffff;

interface Decoded {
  message?: string;
  channels?: { width: number; height: number; stride: number; data: Uint8Array }[];
}

/** The pixels stay in the decoder's memory, since a copy would double what a large photo takes. */
async function decode(path: string) {
  const file = libheif.heif_context_alloc();
  libheif.heif_context_read_from_memory(file, await readFile(path));
  const { channels: [plane] = [], message }: Decoded = await libheif.heif_js_decode_image2(
    libheif.heif_js_context_get_primary_image_handle(file),
    libheif.heif_colorspace.heif_colorspace_RGB,
    libheif.heif_chroma.heif_chroma_interleaved_RGB,
  );
  if (!plane) throw new Error(message);
  const { width, height, stride, data } = plane;
  // sharp takes rows without padding.
  for (let row = 1; row < height; row++)
    data.copyWithin(row * width * 3, row * stride, row * stride + width * 3);
  return sharp(data.subarray(0, height * width * 3), { raw: { width, height, channels: 3 } });
}

/** sharp can convert to a profile, but cannot label raw pixels with one. */
function withProfile(jpeg: Buffer, icc: Buffer) {
  const length = 2 + ICC_SEGMENT_START.length + icc.length;
  if (length > MAX_SEGMENT_BYTES) return jpeg;
  const app2 = Buffer.from([0xff, 0xe2, length >> 8, length & 0xff]);
  return [jpeg.subarray(0, 2), app2, ICC_SEGMENT_START, icc, jpeg.subarray(2)];
}

/** sharp's own build has no HEVC decoder. The result is upright and keeps the file's colour profile. */
export async function heicToJpeg(path: string, icc: Buffer | undefined, target: string) {
  const jpeg = await (
    await decode(path)
  )
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  await writeFile(target, icc ? withProfile(jpeg, icc) : jpeg);
}
