import { recording } from './media.ts';

const TILE = 512;
const GRID_ID = 1;

const bytes = (length: number) => (value: number) => {
  const buffer = Buffer.alloc(length);
  buffer.writeUIntBE(value, 0, length);
  return buffer;
};
const [u8, u16, u32] = [bytes(1), bytes(2), bytes(4)];

function box(type: string, ...parts: (Buffer | string)[]) {
  const content = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([u32(4 + content.length), content]);
}

function boxIn(file: Buffer, type: string) {
  const start = file.indexOf(type) - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

/**
 * A HEIC laid out as an iPhone's: a grid of 512 px tiles, stored on its side. Each tile is the first frame of
 * `source`, an ffmpeg filter. The size is the stored one.
 */
export async function heicPhoto(width: number, height: number, source: string) {
  const movie = await recording(
    'mp4',
    `-f lavfi -i ${source},scale=${TILE}:${TILE} -frames:v 1 -pix_fmt yuvj420p -c:v libx265 -x265-params log-level=none:info=0 -movflags +faststart`,
  );
  const tile = boxIn(movie, 'mdat').subarray(8);
  const [columns, rows] = [Math.ceil(width / TILE), Math.ceil(height / TILE)];
  const tileIds = Array.from({ length: columns * rows }, (_, index) => GRID_ID + 1 + index);
  const ids = [GRID_ID, ...tileIds];
  const grid = Buffer.concat([u16(0), u8(rows - 1), u8(columns - 1), u16(width), u16(height)]);
  const contents = [grid, ...tileIds.map(() => tile)];
  const start = box('ftyp', 'heic', u32(0), 'mif1heic');

  let offset = start.length + 8;
  const locations = contents.flatMap(({ length }, index) => {
    return [u16(GRID_ID + index), u16(0), u16(1), u32((offset += length) - length), u32(length)];
  });
  const item = (id: number) =>
    box(
      'infe',
      u32(id === GRID_ID ? 0x2000000 : 0x2000001),
      u16(id),
      u16(0),
      id === GRID_ID ? 'grid\0' : 'hvc1\0',
    );
  const size = (...sides: number[]) => box('ispe', u32(0), ...sides.map(u32));
  const properties = [size(width, height), box('irot', u8(3)), boxIn(movie, 'hvcC'), size(TILE, TILE)];
  // Two properties each, by number. The high bit marks one as essential.
  const associations = ids.flatMap((id) => [
    u16(id),
    Buffer.from(id === GRID_ID ? [2, 1, 0x82] : [2, 0x83, 4]),
  ]);
  // prettier-ignore
  const meta = box(
    'meta', u32(0),
    box('hdlr', u32(0), u32(0), 'pict', Buffer.alloc(13)),
    box('pitm', u32(0), u16(GRID_ID)),
    box('iinf', u32(0), u16(ids.length), ...ids.map(item)),
    box('iref', u32(0), box('dimg', u16(GRID_ID), u16(tileIds.length), ...tileIds.map(u16))),
    box('iprp', box('ipco', ...properties), box('ipma', u32(0), u32(ids.length), ...associations)),
    box('iloc', u32(0), u16(0x4400), u16(ids.length), ...locations),
  );
  return Buffer.concat([start, box('mdat', ...contents), meta]);
}
