import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';
import { stack } from './bands.ts';
import { check, error, openHeif, out, wordAt } from './heif.ts';
import { converterFrom, wideColourOf, type Nclx } from './wide-colour.ts';

const { heif_colorspace, heif_chroma, heif_channel } = libheif;
const RGB = heif_colorspace.heif_colorspace_RGB.value;

function readTiling(picture: number, { transformed }: { transformed: boolean }) {
  libheif._heif_image_handle_get_image_tiling(error, picture, Number(transformed), out);
  check();
  const field = (index: number) => wordAt(out, index);
  const [columns, rows, tile] = [field(1), field(2), { width: field(3), height: field(4) }];
  const [width, height] = [field(5), field(6)];
  // Where a turn puts the grid's padding first, libheif reports the remainder of the size in its place.
  const [top, left] = [field(7) && rows * tile.height - height, field(8) && columns * tile.width - width];
  return { columns, rows, tile, region: { left, top, width, height } };
}

/** A picture that is cropped counts as one tile, since its offsets cannot be told from that padding. */
function tilingOf(picture: number) {
  const stored = readTiling(picture, { transformed: false });
  const size = {
    width: libheif._heif_image_handle_get_width(picture),
    height: libheif._heif_image_handle_get_height(picture),
  };
  const isCropped = stored.region.width * stored.region.height !== size.width * size.height;
  if (stored.columns * stored.rows > 1 && !isCropped) return readTiling(picture, { transformed: true });
  return { columns: 1, rows: 1, tile: size, region: { left: 0, top: 0, ...size } };
}

/** Phones store a photo as a grid of small tiles. Decoded a row at a time, it is never whole in memory. */
function* rowsOfTiles(picture: number, { columns, rows, tile }: ReturnType<typeof tilingOf>, wide?: Nclx) {
  const chroma =
    heif_chroma[wide ? 'heif_chroma_interleaved_RRGGBB_LE' : 'heif_chroma_interleaved_RGB'].value;
  const tileBytes = tile.width * (wide ? 6 : 3);
  const lineBytes = columns * tileBytes;
  const band = Buffer.alloc(lineBytes * tile.height);
  let bits = 8;
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      if (columns * rows === 1) libheif._heif_decode_image(error, picture, out, RGB, chroma, 0);
      else libheif._heif_image_handle_decode_image_tile(error, picture, out, RGB, chroma, 0, column, row);
      check();
      const image = wordAt(out);
      const pixels = libheif._heif_image_get_plane_readonly(
        image,
        heif_channel.heif_channel_interleaved.value,
        out,
      );
      for (let line = 0; line < tile.height; line++) {
        const start = pixels + line * wordAt(out);
        band.set(libheif.HEAPU8.subarray(start, start + tileBytes), line * lineBytes + column * tileBytes);
      }
      bits = libheif._heif_image_get_bits_per_pixel_range(image, heif_channel.heif_channel_interleaved.value);
      libheif._heif_image_release(image);
    }
    const pixels = wide ? converterFrom(wide, 2 ** bits - 1)(new Uint16Array(band.buffer)) : band;
    yield sharp(pixels, { raw: { width: columns * tile.width, height: tile.height, channels: 3 } });
  }
}

/** sharp's own build has no HEVC decoder. The result is upright and has the file's colour profile, or is sRGB. */
export async function heicAsJpeg(path: string, icc: Buffer | undefined, folder: string) {
  const { picture, nclx } = await openHeif(path);
  const [tiling, wide] = [tilingOf(picture), wideColourOf(nclx, Boolean(icc))];
  const stacked = await stack(
    rowsOfTiles(picture, tiling, wide),
    tiling.region,
    folder,
    wide ? undefined : icc,
  );
  return stacked.keepIccProfile().jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false });
}
