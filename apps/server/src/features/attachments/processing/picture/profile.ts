import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata } from 'sharp';
import { recent } from '../../../../core/recent.ts';

/** The signature and the header chunk. */
const PNG_HEAD_BYTES = 33;
const LEVELS = [0, 4, 16, 40, 80, 128, 176, 224, 255];
/** Makers round sRGB's primaries each in their own way. */
const TOLERANCE = 1;

/** sharp can convert to a profile, but cannot label raw pixels with one. */
export function withProfile(png: Buffer, icc: Buffer) {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(icc)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(content.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(content));
  return Buffer.concat([
    png.subarray(0, PNG_HEAD_BYTES),
    length,
    content,
    checksum,
    png.subarray(PNG_HEAD_BYTES),
  ]);
}

/** A profile's name proves nothing, so a chart of colours is converted by it. */
async function changesNoColour(icc: Buffer) {
  const chart = Buffer.from(LEVELS.flatMap((r) => LEVELS.flatMap((g) => LEVELS.flatMap((b) => [r, g, b]))));
  const png = await sharp(chart, { raw: { width: chart.length / 3, height: 1, channels: 3 } })
    .png()
    .toBuffer();
  const labelled = sharp(withProfile(png, icc), { failOn: 'none' });
  // libpng drops a profile that it finds fault with, whereas the picture's own decoder may take it.
  if (!(await labelled.metadata()).hasProfile) return false;
  const converted = await labelled.raw().toBuffer();
  return chart.every((level, at) => Math.abs(level - Number(converted[at])) <= TOLERANCE);
}

const verdicts = recent<boolean>(20);
const MAX_SRGB_BYTES = 64 * 1024;

/** Most profiles are sRGB's. Converting by one changes nothing, and would take a fifth of a preview's time. */
export async function hasSrgbProfile({ icc }: Metadata) {
  if (!icc || icc.length > MAX_SRGB_BYTES) return false;
  const key = icc.toString('latin1');
  return verdicts.get(key) ?? verdicts.keep(key, await changesNoColour(icc));
}
