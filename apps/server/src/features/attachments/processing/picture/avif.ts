import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import libheif from 'libheif-js/wasm-bundle.js';
import type { Metadata } from 'sharp';
import { convertInBands } from './bands.ts';
import { check, error, openHeif, out, wordAt, type Heif } from './heif.ts';
import { decodeInPlanes } from './planes.ts';
import { wideColourOf } from './wide-colour.ts';

const fourCc = (name: string) => Buffer.from(name).readUInt32BE();
/** The matrices of ITU-T H.273 that every release of ffmpeg knows: BT.709, unspecified, BT.601 twice and BT.2020. */
const COMMON_MATRICES = [1, 2, 5, 6, 9];
/** A stream of AV1 starts with one, and an AVIF leaves it out. */
const TEMPORAL_DELIMITER = Buffer.from([0x12, 0]);
const MAX_TRANSFORMS = 16;
const LEFT_TO_RIGHT = 1;

/** EXIF's orientations: by quarter turns to the left, of the plain picture and of its mirror image. */
const ORIENTATIONS = [
  [1, 8, 3, 6],
  [2, 5, 4, 7],
];

/** What its turns and mirrorings come to. A picture that is cropped has none. */
function orientationOf({ context }: Heif, item: number) {
  const count = libheif._heif_item_get_transformation_properties(context, item, out, MAX_TRANSFORMS);
  let [turns, isMirrored] = [0, false];
  for (const property of Array.from({ length: count }, (_, index) => wordAt(out, index))) {
    const type = libheif._heif_item_get_property_type(context, item, property);
    if (type === fourCc('irot')) {
      turns += libheif._heif_item_get_property_transform_rotation_ccw(context, item, property) / 90;
    } else if (type === fourCc('imir')) {
      const direction = libheif._heif_item_get_property_transform_mirror(context, item, property);
      [turns, isMirrored] = [(direction === LEFT_TO_RIGHT ? 4 : 6) - (turns % 4), !isMirrored];
    } else return undefined;
  }
  return ORIENTATIONS[Number(isMirrored)]?.[turns % 4];
}

/** Releases of ffmpeg differ in which AVIFs they open, and in whether they turn them. All read the bare stream. */
function streamOf({ context }: Heif, item: number) {
  libheif._heif_item_get_item_data(error, context, item, 0, out, out + 4);
  check();
  return [TEMPORAL_DELIMITER, libheif.HEAPU8.subarray(wordAt(out), wordAt(out) + wordAt(out, 1))];
}

/** Gives nothing where libvips is to read the file as it is: a grid, or one with transparency or a crop. */
export async function decodeAvif(path: string, metadata: Metadata, folder: string) {
  const heif = await openHeif(path);
  const { nclx } = heif;
  const item = libheif._heif_image_handle_get_item_id(heif.picture);
  const [orientation, wide] = [orientationOf(heif, item), wideColourOf(nclx, metadata.hasProfile)];
  const isOneFrame =
    libheif._heif_item_get_item_type(heif.context, item) === fourCc('av01') && !metadata.hasAlpha;
  if (!isOneFrame || !orientation || (nclx && !COMMON_MATRICES.includes(nclx.matrix)))
    return wide && convertInBands(path, wide, folder);

  const stream = join(folder, 'stream');
  await writeFile(stream, streamOf(heif, item));
  const { width, height, icc } = metadata;
  const size = orientation >= 5 ? { width: height, height: width } : { width, height };
  return decodeInPlanes({ path: stream, format: 'obu', ...size, orientation, icc, nclx, wide }, folder);
}
