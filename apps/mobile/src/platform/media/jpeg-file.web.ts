import type * as phone from './jpeg-file';

export const jpegFile: typeof phone.jpegFile = async (bytes) => new Blob([bytes], { type: 'image/jpeg' });

export const encodeJpeg: typeof phone.encodeJpeg = async ({ rgba, width, height }, quality) => {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.putImageData(new ImageData(new Uint8ClampedArray(rgba), width, height), 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await jpeg.arrayBuffer());
};

/** A blob goes with its last reference. */
export const dropJpegFile: typeof phone.dropJpegFile = () => {};
