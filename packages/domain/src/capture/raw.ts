import type { ExpandedTags } from 'exifreader';
import { ascii } from './media-type.ts';
import { factsOf, tagsOf } from './photo.ts';

const [MARKER, START, END, SCAN] = [0xff, 0xd8, 0xd9, 0xda];
/** Baseline and progressive. The sensor's own data can be a lossless JPEG, which nothing shows. */
const VIEWABLE_FRAMES = [0xc0, 0xc1, 0xc2];
const MAX_SEGMENTS = 64;
const CR3_HEAD_BYTES = 8192;
/** A smaller one is a thumbnail, as a plain TIFF has too. */
const MIN_PIXELS = 640 * 424;

/** The size of the JPEG that starts there, and where its compressed data begin. */
function jpegAt(view: DataView, start: number) {
  let pixels = 0;
  let at = start + 2;
  for (
    let count = 0;
    count < MAX_SEGMENTS && at + 9 < view.byteLength && view.getUint8(at) === MARKER;
    count++
  ) {
    const kind = view.getUint8(at + 1);
    if (kind === SCAN) return { start, pixels, dataAt: at };
    if (VIEWABLE_FRAMES.includes(kind)) pixels = view.getUint16(at + 5) * view.getUint16(at + 7);
    at += 2 + view.getUint16(at + 2);
  }
  return null;
}

function nextMarker(bytes: Uint8Array, kind: number, from: number) {
  let at = bytes.indexOf(kind, from + 1);
  while (at >= 0 && bytes[at - 1] !== MARKER) at = bytes.indexOf(kind, at + 1);
  return at < 0 ? -1 : at - 1;
}

/** A JPEG's start with nothing but the orientation, which a preview does not state itself. */
// prettier-ignore
const orientedStart = (orientation: number) => Uint8Array.of(
  MARKER, START, MARKER, 0xe1, 0, 34, ...Array.from('Exif\0\0MM\0*', (letter) => letter.charCodeAt(0)),
  0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0,
);

/** The largest JPEG that a camera has put into its raw file, mostly at full size. Each maker points to it differently. */
export function embeddedJpeg(raw: Uint8Array) {
  const view = new DataView(raw.buffer, raw.byteOffset, raw.byteLength);
  let best = null;
  for (let at = nextMarker(raw, START, 0); at >= 0; at = nextMarker(raw, START, at + 2)) {
    const found = jpegAt(view, at);
    if (found && found.pixels >= Math.max(MIN_PIXELS, (best?.pixels ?? 0) + 1)) best = found;
  }
  const end = best ? nextMarker(raw, END, best.dataAt) : -1;
  return best && end >= 0 ? raw.slice(best.start, end + 2) : null;
}

export function withOrientation(jpeg: Uint8Array<ArrayBuffer>, orientation: number) {
  if (orientation < 2 || tagsOf(jpeg)?.exif) return jpeg;
  const start = orientedStart(orientation);
  const oriented = new Uint8Array(start.length + jpeg.length - 2);
  oriented.set(start);
  oriented.set(jpeg.subarray(2), start.length);
  return oriented;
}

/** Canon's CR3 has boxes that each hold a TIFF structure. Olympus and Panasonic write TIFF under a number of their own. */
function tiffsIn(raw: Uint8Array) {
  const head = ascii(raw.subarray(0, CR3_HEAD_BYTES));
  if (/^(IIR|IIU|MMO)/.test(head)) raw.set(head.startsWith('II') ? [42, 0] : [0, 42], 2);
  const boxes = ['CMT1', 'CMT2'].map((name) => head.indexOf(name)).filter((at) => at >= 0);
  return boxes.length > 0 ? boxes.map((at) => raw.slice(at + 4, at + CR3_HEAD_BYTES)) : [raw];
}

/** Fujifilm keeps its tags only in the JPEG. */
export function readRaw(raw: Uint8Array, jpeg: Uint8Array) {
  const all = [jpeg, ...tiffsIn(raw)].flatMap((part) => tagsOf(part) ?? []);
  const tags: ExpandedTags = Object.assign({}, ...all, {
    exif: Object.assign({}, ...all.map(({ exif }) => exif)),
  });
  return { facts: factsOf(tags), orientation: Number(tags.exif?.Orientation?.value ?? 1) };
}
