import type { MediaType } from '@spotter/domain/capture/media-type';

/** Only Safari reads HEIC by itself. The result is upright, with the file's own numbers. */
export async function decodeHeic(file: Blob) {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: new Uint8Array(await file.arrayBuffer()) });
  return new ImageData(data, width, height);
}

export function paintOn(source: CanvasImageSource, width: number, height: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('There is not enough memory for this picture.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export const photoBitmap = (file: Blob, type: MediaType) =>
  type === 'image/heic'
    ? createImageBitmap(file).catch(async () => createImageBitmap(await decodeHeic(file)))
    : createImageBitmap(file);

/** A canvas with the bitmap at `edge` pixels at most. The bitmap is closed. */
export function shrunk(bitmap: ImageBitmap, edge: number) {
  const scale = Math.min(1, edge / Math.max(bitmap.width, bitmap.height));
  const fitted = (side: number) => Math.max(1, Math.round(side * scale));
  const { canvas } = paintOn(bitmap, fitted(bitmap.width), fitted(bitmap.height));
  bitmap.close();
  return canvas;
}

/** Upright and in sRGB, by the browser's codecs. */
export async function pixelsOf(file: Blob) {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const pixels = paintOn(bitmap, width, height).getImageData(0, 0, width, height);
  bitmap.close();
  return pixels;
}
