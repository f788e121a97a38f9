import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import sharp from 'sharp';
import { runCapped } from '../capped.ts';
import { stack } from './bands.ts';
import { PICTURE_CAPS } from './picture-sizes.ts';
import { converterFrom, type Nclx } from './wide-colour.ts';

const BAND_ROWS = 256;

interface Frame {
  path: string;
  /** ffmpeg's name for it. */
  format: 'obu' | 'webp_pipe';
  /** As stored. */
  width: number;
  height: number;
  orientation?: number;
  hasAlpha?: boolean;
  icc?: Buffer;
  /** It overrules what the stream says of itself. */
  nclx?: Nclx;
  wide?: Nclx;
}

/** Writes bands of `rows` lines of RGB. The last ends with the picture, so it may repeat lines of the one before. */
function writeBands(
  { path, format, width, height, hasAlpha, nclx, wide }: Frame,
  rows: number,
  target: string,
) {
  const filters = [
    ...(nclx ? [`setparams=colorspace=${nclx.matrix}:range=${nclx.isFullRange ? 'pc' : 'tv'}`] : []),
    // Neither of these copies the frame.
    `loop=${Math.ceil(height / rows) - 1}:1`,
    `crop=${width}:${rows}:0:n*${rows}:exact=1`,
    'scale=flags=bicubic+accurate_rnd+full_chroma_int',
    `format=${wide ? 'rgb48le' : hasAlpha ? 'rgba' : 'rgb24'}`,
    // One band a second, so that none is dropped or doubled.
    'setpts=N/TB',
  ];
  // prettier-ignore
  return runCapped('ffmpeg', [
    '-v', 'error', '-nostdin', '-y', '-xerror', '-noautorotate', '-max_pixels', String(MAX_PIXELS), '-threads', '1',
    '-f', format, '-i', path, '-vf', filters.join(), '-r', '1', '-threads', '1', '-f', 'rawvideo', target,
  ], PICTURE_CAPS);
}

/**
 * libvips holds a WebP or an AVIF several times over, in RGB. ffmpeg holds it once, in the planes that it is coded in.
 * The result is in sRGB, and is tagged with its orientation.
 */
export async function decodeInPlanes(frame: Frame, folder: string) {
  const { width, height, orientation = 1, hasAlpha, icc, wide } = frame;
  const [rows, written] = [Math.min(BAND_ROWS, height), join(folder, 'bands')];
  await writeBands(frame, rows, written);

  const channels = hasAlpha ? 4 : 3;
  const convert = wide && converterFrom(wide, 0xffff);
  const lineBytes = width * channels * (wide ? 2 : 1);
  const band = Buffer.alloc(rows * lineBytes);
  const file = await open(written);
  async function* bands() {
    for (let top = 0; top < height; top += rows) {
      if ((await file.read(band)).bytesRead < band.length) throw new Error('The picture is cut off.');
      const lines = Math.min(rows, height - top);
      const pixels = convert ? convert(new Uint16Array(band.buffer)) : band;
      yield sharp(pixels.subarray(-lines * width * channels), { raw: { width, height: lines, channels } });
    }
  }
  const stacked = await stack(bands(), { left: 0, top: 0, width, height }, folder, wide ? undefined : icc);
  await Promise.all([file.close(), rm(written)]);
  return stacked.withMetadata({ orientation });
}
