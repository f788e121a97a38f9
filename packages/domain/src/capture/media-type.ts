export const ascii = (bytes: Uint8Array) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

// The first that matches counts: AVIF also lists HEIC's brands, and Canon's raw files those of MP4.
const SIGNATURES = [
  [/^\xFF\xD8\xFF/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^GIF8/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  [/^.{4}ftypcrx /s, null],
  [/^.{4}ftyp(.{4})*avi[fs]/s, 'image/avif'],
  [/^.{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/s, 'image/heic'],
  [/^.{4}(ftypqt|moov|mdat|wide)/s, 'video/quicktime'],
  [/^.{4}ftyp/s, 'video/mp4'],
  [/^.E\xDF\xA3/s, 'video/webm'],
] as const;

export type MediaType = NonNullable<(typeof SIGNATURES)[number][1]>;
export const SIGNATURE_BYTES = 32;

/** By content: browsers leave HEIC untyped, and file names are often wrong. */
export function mediaTypeOf(head: Uint8Array): MediaType | null {
  const text = ascii(head.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1] ?? null;
}
