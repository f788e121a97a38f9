export const ascii = (bytes: Uint8Array) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

// The first that matches counts: AVIF also lists HEIC's brands, and Canon's raw files those of MP4.
// Most other raw files are TIFF.
const SIGNATURES = [
  [/^\xFF\xD8\xFF/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^GIF8/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  [/^(.{4}ftypcrx |FUJIFILMCCD-RAW|IIR[OS]|MMOR|IIU\0)/s, 'image/x-raw'],
  [/^(II\*\0|MM\0\*)/, 'image/tiff'],
  [/^.{4}ftyp(.{4}){0,7}avi[fs]/s, 'image/avif'],
  [/^.{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/s, 'image/heic'],
  [/^.{4}(ftypqt|moov|mdat|wide)/s, 'video/quicktime'],
  [/^.{4}ftyp/s, 'video/mp4'],
  [/^RIFF.{4}AVI /s, 'video/x-msvideo'],
  // Packets of 188 bytes, which camcorders each start with four more.
  [/^(G.{187}){2}G|^(.{4}G.{187}){2}/s, 'video/mp2t'],
  [/^.E\xDF\xA3/s, 'video/webm'],
] as const;

export type MediaType = (typeof SIGNATURES)[number][1];
export const SIGNATURE_BYTES = 384;

/** By content: browsers leave HEIC untyped, and file names are often wrong. */
export function mediaTypeOf(head: Uint8Array): MediaType | null {
  const text = ascii(head.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1] ?? null;
}
