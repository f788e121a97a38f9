import { readFile } from 'node:fs/promises';
import libheif from 'libheif-js/wasm-bundle.js';
import type { Nclx } from './wide-colour.ts';

// The JavaScript bindings decode only whole pictures, so this calls libheif's C functions. One that can fail writes a
// `heif_error` to its first argument, and its result to `out`.
export const [error, out] = [libheif._malloc(16), libheif._malloc(256)];
export const wordAt = (address: number, index = 0): number => libheif.HEAPU32[address / 4 + index];

export function check() {
  if (wordAt(error) !== 0) throw new Error(`libheif failed with ${wordAt(error)}.${wordAt(error, 1)}.`);
}

function nclxOf(picture: number): Nclx | undefined {
  libheif._heif_image_handle_get_nclx_color_profile(error, picture, out);
  if (wordAt(error) !== 0) return undefined;
  const field = (index: number) => wordAt(wordAt(out), index);
  return { primaries: field(1), transfer: field(2), matrix: field(3), isFullRange: (field(4) & 0xff) !== 0 };
}

export type Heif = Awaited<ReturnType<typeof openHeif>>;

/** The container of a HEIC or an AVIF, and its primary picture. */
export async function openHeif(path: string) {
  const file = await readFile(path);
  const [context, content] = [libheif._heif_context_alloc(), libheif._malloc(file.length)];
  libheif.HEAPU8.set(file, content);
  libheif._heif_context_read_from_memory_without_copy(error, context, content, file.length, 0);
  check();
  libheif._heif_context_get_primary_image_handle(error, context, out);
  check();
  const picture = wordAt(out);
  return { context, picture, nclx: nclxOf(picture) };
}
