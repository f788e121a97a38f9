import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedMedia } from './types';

export interface CopyOptions {
  /** The longer side at most, in pixels. */
  edge: number;
  quality: number;
}

type Photo = Pick<PickedMedia, 'file' | 'type'>;

async function saveCopy({ file }: Photo, { edge, quality }: CopyOptions, base64: boolean) {
  const context = ImageManipulator.manipulate(file as string);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > edge) {
      context.resize(image.width > image.height ? { width: edge } : { height: edge });
      const whole = image;
      image = await context.renderAsync();
      whole.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 });
  } finally {
    image.release();
    context.release();
  }
}

/** An upright JPEG. It is encoded afresh, so it holds none of the photo's tags. */
export const photoCopy = async (photo: Photo, options: CopyOptions): Promise<PickedMedia['file']> =>
  (await saveCopy(photo, options, false)).uri;

/** The same in Base64. */
export async function frameCopy(photo: Photo, options: CopyOptions) {
  const { uri, base64 = '' } = await saveCopy(photo, options, true);
  new File(uri).delete();
  return base64;
}
