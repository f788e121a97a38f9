import type { ChosenFile } from '@/platform/media/types';

const FINISHED = /\.(jpe?g|png|webp|avif|heic|heif|hif)$/i;
const UNDEVELOPED = /\.(tiff?|cr2|cr3|nef|nrw|arw|dng|raf|orf|rw2|pef)$/i;
const SIDECAR = /\.xmp$/i;
/** What systems, NAS boxes and Lightroom put among the photos: thumbnails, previews and the bin. */
const CLUTTER = /\/(\.|@eaDir\/|__MACOSX\/|[#$]recycle)|\.lrdata\//i;

export const pathOf = ({ name, path = name }: ChosenFile) => path;
export const isSmallToRead = ({ name }: ChosenFile) => /\.jpe?g$/i.test(name);

/** A sidecar is named `IMG_1.xmp` or `IMG_1.CR3.xmp`. */
const stemOf = (file: ChosenFile) =>
  pathOf(file).replace(SIDECAR, '').replace(FINISHED, '').replace(UNDEVELOPED, '').toLowerCase();

/** A folder's photos, each with its sidecar. Of a camera's RAW and JPEG pair, the JPEG stands for both. */
export function photoFiles(files: ChosenFile[]) {
  const shown = files.filter((file) => !CLUTTER.test(pathOf(file)));
  const named = (pattern: RegExp) => shown.filter(({ name }) => pattern.test(name));
  const sidecars = new Map(named(SIDECAR).map((sidecar) => [stemOf(sidecar), sidecar.file]));
  const [finished, undeveloped] = [named(FINISHED), named(UNDEVELOPED)];
  const stems = new Set(finished.map(stemOf));
  const photos = [...finished, ...undeveloped.filter((file) => !stems.has(stemOf(file)))];
  return {
    photos: photos.map((photo) => ({ ...photo, sidecar: sidecars.get(stemOf(photo)) })),
    others: shown.length - finished.length - undeveloped.length - named(SIDECAR).length,
  };
}
