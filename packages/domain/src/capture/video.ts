import {
  NO_CAPTURE,
  onDeviceClock,
  parseOffset,
  parseWallClock,
  pointOf,
  type ByteSource,
  type Capture,
} from './capture.ts';
import { ascii } from './media-type.ts';

const MAX_BOXES = 200;
const MAX_METADATA_BYTES = 64 * 1024;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

interface Box {
  type: string;
  start: number;
  end: number;
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const uint64 = (view: DataView, at: number) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

async function boxesIn(file: ByteSource, { start, end }: Omit<Box, 'type'>) {
  const boxes: Box[] = [];
  for (let at = start; at + 16 <= Math.min(end, file.size) && boxes.length < MAX_BOXES;) {
    const header = await file.read(at, 16);
    const short = viewOf(header).getUint32(0);
    const size = short === 1 ? uint64(viewOf(header), 8) : short;
    if (size < 8) break;
    boxes.push({ type: ascii(header.subarray(4, 8)), start: at + (short === 1 ? 16 : 8), end: at + size });
    at += size;
  }
  return boxes;
}

function readMovieHeader(bytes: Uint8Array) {
  if (bytes.length < 32) return { created: 0, durationMs: null };
  const view = viewOf(bytes);
  const [created, timescale, duration] =
    view.getUint8(0) === 1
      ? [uint64(view, 4), view.getUint32(20), uint64(view, 24)]
      : [view.getUint32(4), view.getUint32(12), view.getUint32(16)];
  // A fragmented file leaves its length open.
  const isKnown = timescale > 0 && duration > 0 && duration < 0xffffffff;
  return { created, durationMs: isKnown ? Math.round((duration / timescale) * 1000) : null };
}

/** The header's time is in UTC, and 0 where it is unknown. */
const timeOfHeader = (secondsSince1904: number) =>
  secondsSince1904 > SECONDS_FROM_1904_TO_1970 &&
  onDeviceClock(new Date((secondsSince1904 - SECONDS_FROM_1904_TO_1970) * 1000));

/** Phones write ISO 8601. Cameras write as in EXIF, and often put their local time into the header as if it were UTC. */
function writtenTime(metadata: string) {
  const iso = metadata.match(/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:?\d\d/)?.[0];
  const takenAt = parseWallClock(iso ?? metadata.match(/\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/)?.[0]);
  const offset = iso ?? metadata.match(/[+-]\d\d:\d\d(?=\0)/)?.[0];
  return takenAt ? { takenAt, offsetMinutes: parseOffset(offset) } : null;
}

/** Length, time and place of an MP4 or QuickTime file, also where the device cannot play its codec. */
export async function readVideo(file: ByteSource): Promise<{ durationMs: number | null; capture: Capture }> {
  const outer = await boxesIn(file, { start: 0, end: file.size });
  const movie = outer.find(({ type }) => type === 'moov');
  const boxes = movie ? await boxesIn(file, movie) : [];
  const header = boxes.find(({ type }) => type === 'mvhd');
  if (!header) return { durationMs: null, capture: NO_CAPTURE };

  const contentOf = ({ start, end }: Box) => file.read(start, Math.min(end - start, MAX_METADATA_BYTES));
  const { created, durationMs } = readMovieHeader(await contentOf(header));
  let metadata = '';
  for (const box of [...boxes, ...outer])
    if (box.type === 'udta' || box.type === 'meta') metadata += ascii(await contentOf(box));

  const place = metadata.match(/([+-]\d\d\.\d+)([+-]\d{1,3}\.\d+)/);
  const time = writtenTime(metadata) ?? timeOfHeader(created);
  return {
    durationMs,
    capture: { ...NO_CAPTURE, ...time, point: place && pointOf(Number(place[1]), Number(place[2])) },
  };
}
