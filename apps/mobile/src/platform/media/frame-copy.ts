import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedMedia } from './types';

export interface CopyOptions {
  /** The longer side at most, in pixels. */
  edge: number;
  quality: number;
}

/** An upright JPEG in Base64. It is encoded afresh, so it holds none of the photo's tags. */
export async function frameCopy(
  { file }: Pick<PickedMedia, 'file' | 'type'>,
  { edge, quality }: CopyOptions,
) {
  const context = ImageManipulator.manipulate(file as string);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > edge) {
      context.resize(image.width > image.height ? { width: edge } : { height: edge });
      const whole = image;
      image = await context.renderAsync();
      whole.release();
    }
    const { uri, base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    new File(uri).delete();
    return base64;
  } finally {
    image.release();
    context.release();
  }
}
