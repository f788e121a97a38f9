import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { decodeHeic, pixelsOf } from '@/platform/media/pixels.web';
import { bytesOf } from '@/platform/storage/device-file';
import type { decodePhoto as phoneDecode } from './decode-photo';
import { decodeWithSkia } from './photo';

function imageOf({ width, height, data }: ImageData) {
  const info = { width, height, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(data.buffer)), width * 4);
  if (!image) throw new Error('There is not enough memory for this picture.');
  return image;
}

export const decodePhoto: typeof phoneDecode = async ({ file, type }) => {
  const source = bytesOf(file);
  if (type === 'image/heic') {
    const { readPhoto } = await import('@spotter/domain/capture/photo');
    const { gamut } = await readPhoto(source, type);
    return { image: imageOf(await decodeHeic(file as Blob)), gamut };
  }
  if (type === 'image/avif') return { image: imageOf(await pixelsOf(file as Blob)), gamut: 'srgb' };
  // CanvasKit's surfaces are sRGB, so it converts from the file's profile by itself.
  return { image: decodeWithSkia(await source.read(0, source.size)), gamut: 'srgb' };
};
