import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import type { ByteSource } from '@spotter/domain/capture/capture';
import { embeddedJpeg, readRaw, withOrientation } from '@spotter/domain/capture/raw';
import UTIF from 'utif2';
import { encodeJpeg, jpegFile } from './jpeg-file';

const QUALITY = 95;
/** What a raw file's sensor data say of themselves. */
const SENSOR_DATA = [32803, 34892];

/** A scan or an editor's export holds no JPEG, so it is decoded. */
async function tiffAsJpeg(buffer: ArrayBuffer) {
  const [page] = UTIF.decode(buffer);
  const [width = 0, height = 0, meaning = 0] = [page?.t256, page?.t257, page?.t262].map(Number);
  if (!page || !(width * height <= MAX_PIXELS) || SENSOR_DATA.includes(meaning)) return null;
  UTIF.decodeImage(buffer, page);
  return encodeJpeg({ rgba: UTIF.toRGBA8(page), width, height }, QUALITY);
}

/** A raw or TIFF file goes on as a JPEG, which every screen can show, with the facts of the file itself. */
export async function develop(source: ByteSource) {
  const raw = await source.read(0, source.size);
  const picture = embeddedJpeg(raw) ?? (await tiffAsJpeg(raw.buffer));
  if (!picture) return null;
  const { facts, orientation } = readRaw(raw, picture);
  const jpeg = withOrientation(picture, orientation);
  return { facts, file: await jpegFile(jpeg), bytes: jpeg.length, type: 'image/jpeg' as const };
}
