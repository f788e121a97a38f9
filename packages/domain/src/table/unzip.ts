import { Inflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { tooLarge } from './table-error.ts';

const MAX_PARTS = 1000;
const [STORED, DEFLATED] = [0, 8];
const DIRECTORY_ENTRY = 0x504b0102;
const METHOD_OFFSET = 10;
/** Deflate packs at most 1,032 to 1, so a slice gives up to 17 MB. */
const SLICE_BYTES = 16 * 1024;

/** Makes `unzipSync` hand over the parts still packed. It would work through all of a part that understates its size. */
function markedAsStored(zip: Uint8Array) {
  const copy = new Uint8Array(zip);
  const view = new DataView(copy.buffer);
  const last = copy.length - METHOD_OFFSET - 2;
  for (let at = copy.indexOf(0x50); at >= 0 && at <= last; at = copy.indexOf(0x50, at + 1)) {
    if (view.getUint32(at) === DIRECTORY_ENTRY && view.getUint16(at + METHOD_OFFSET, true) === DEFLATED)
      copy[at + METHOD_OFFSET] = STORED;
  }
  return copy;
}

/** Throws as soon as the part outgrows its declared size. */
function inflate(packed: Uint8Array, declaredBytes: number) {
  const part = new Uint8Array(declaredBytes);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    part.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += SLICE_BYTES)
    inflater.push(packed.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= packed.length);
  return part.subarray(0, filled);
}

/** The parts with such names. Their declared sizes are added up first, which stops a zip bomb. */
export function unzip(zip: Uint8Array, names: RegExp, maxBytes: number) {
  const declared = new Map<string, UnzipFileInfo>();
  let [count, total] = [0, 0];
  function list(part: UnzipFileInfo) {
    if (++count > MAX_PARTS) throw tooLarge(MAX_PARTS, 'parts');
    total += Math.max(part.size, part.originalSize);
    if (total > maxBytes) throw tooLarge(maxBytes / 2 ** 20, 'MB once unpacked');
    declared.set(part.name, part);
    return false;
  }
  unzipSync(zip, { filter: (part) => names.test(part.name) && list(part) });

  const parts = unzipSync(markedAsStored(zip), {
    filter: ({ name, compression }) => declared.has(name) && compression === STORED,
  });
  for (const [name, { compression, originalSize }] of declared) {
    const part = parts[name];
    if (!part) throw new Error(`${name} is packed in an unknown way.`);
    if (compression === DEFLATED) parts[name] = inflate(part, originalSize);
  }
  return parts;
}
