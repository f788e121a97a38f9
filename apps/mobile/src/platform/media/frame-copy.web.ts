import type * as phone from './frame-copy';
import { photoBitmap, shrunk } from './pixels.web';

export const photoCopy: typeof phone.photoCopy = async ({ file, type }, { edge, quality }) => {
  const canvas = shrunk(await photoBitmap(file as Blob, type), edge);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
};

export const frameCopy: typeof phone.frameCopy = async (photo, options) => {
  const jpeg = (await photoCopy(photo, options)) as Blob;
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(jpeg);
  });
  return String(reader.result).replace(/^.*?,/, '');
};
