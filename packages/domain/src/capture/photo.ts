import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader from 'exifreader';
import { camera, type Camera } from '../attachments/attachment.ts';
import { type ByteSource, type Capture } from './capture.ts';
import type { MediaType } from './media-type.ts';
import { captureOf } from './photo-capture.ts';
import { wordsOf } from './photo-words.ts';

export type Gamut = 'srgb' | 'p3' | 'adobe';

export interface PhotoFacts {
  capture: Capture;
  camera: Camera | null;
  gamut: Gamut;
  /** What the photographer wrote into the file: title, caption, keywords and place. */
  words: string[];
}

/** A JPEG starts with its metadata. The other formats may end with it. */
const JPEG_HEAD_BYTES = 512 * 1024;

type Tag = { value: unknown; description: string } | undefined;

function numberOf(tag: Tag) {
  const [numerator, denominator = 1] = [tag?.value].flat().map(Number);
  return numerator && numerator / denominator;
}

function cameraOf(exif: ExifReader.ExpandedTags['exif']): Camera | null {
  const read: Camera = {
    make: exif?.Make?.description.trim(),
    model: exif?.Model?.description.trim(),
    lens: exif?.LensModel?.description.trim(),
    focalLengthMm: numberOf(exif?.FocalLength),
    aperture: numberOf(exif?.FNumber),
    exposureSeconds: numberOf(exif?.ExposureTime),
    iso: Number([exif?.ISOSpeedRatings?.value].flat()[0]),
  };
  // One odd value, such as the aperture 0 of a manual lens, must not cost the others.
  const usable = Object.entries(read).filter(
    ([name, value]) => value && camera.safeParse({ [name]: value }).success,
  );
  return usable.length > 0 ? Object.fromEntries(usable) : null;
}

function gamutOf(profileName = ''): Gamut {
  if (/P3/.test(profileName)) return 'p3';
  return /adobe ?rgb|A98C/i.test(profileName) ? 'adobe' : 'srgb';
}

export function tagsOf(bytes: Uint8Array) {
  try {
    return ExifReader.load(bytes, {
      expanded: true,
      excludeTags: { mpf: true, makerNotes: true },
      // Only browsers have one of their own.
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch {
    // A picture with missing or damaged metadata is still a picture.
    return null;
  }
}

export const factsOf = (tags: ExifReader.ExpandedTags): PhotoFacts => ({
  capture: captureOf(tags),
  camera: cameraOf(tags.exif),
  gamut: gamutOf(tags.icc?.['ICC Description']?.description),
  words: wordsOf(tags),
});

export async function readPhoto(file: ByteSource, type: MediaType) {
  return factsOf(tagsOf(await file.read(0, type === 'image/jpeg' ? JPEG_HEAD_BYTES : file.size)) ?? {});
}

/** The words in an XMP file. Editors leave out the packet's header, by which the library tells the format. */
export async function readSidecar(file: ByteSource) {
  const xmp = new TextDecoder().decode(await file.read(0, file.size)).replace(/<\?x(ml|packet) [^>]*>/g, '');
  return wordsOf(tagsOf(new TextEncoder().encode(`<?xpacket begin=""?>${xmp}<?xpacket end="w"?>`)) ?? {});
}
