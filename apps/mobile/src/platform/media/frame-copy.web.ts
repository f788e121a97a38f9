import type { frameCopy as phoneCopy } from './frame-copy';
import { photoBitmap, shrunk } from './pixels.web';

export const frameCopy: typeof phoneCopy = async ({ file, type }, { edge, quality }) => {
  const canvas = shrunk(await photoBitmap(file as Blob, type), edge);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(jpeg);
  });
  return String(reader.result).replace(/^.*?,/, '');
};
