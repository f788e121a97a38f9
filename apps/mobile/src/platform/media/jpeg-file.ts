import { File, Paths } from 'expo-file-system';
import { newId } from '../data/new-id';
import type { ChosenFile } from './types';

export interface Pixels {
  rgba: Uint8Array;
  width: number;
  height: number;
}

export async function jpegFile(bytes: Uint8Array<ArrayBuffer>): Promise<ChosenFile['file']> {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  await file.write(bytes);
  return file.uri;
}

export async function encodeJpeg({ rgba, width, height }: Pixels, quality: number) {
  const { AlphaType, ColorType, ImageFormat, Skia } = await import('@shopify/react-native-skia');
  const layout = { width, height, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const image = Skia.Image.MakeImage(layout, Skia.Data.fromBytes(rgba), width * 4);
  if (!image) throw new Error('There is not enough memory for this picture.');
  return new Uint8Array(image.encodeToBytes(ImageFormat.JPEG, quality));
}

/** For a file that the app has made for a moment. Thousands of them would fill the phone. */
export function dropJpegFile(file: ChosenFile['file']) {
  new File(file as string).delete();
}
