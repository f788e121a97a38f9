import { readPhoto } from '@spotter/domain/capture/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedMedia } from '@/platform/media/types';
import { bytesOf } from '@/platform/storage/device-file';
import { decodeWithSkia, type Photo } from './photo';

export async function decodePhoto({ file, type }: Pick<PickedMedia, 'file' | 'type'>): Promise<Photo> {
  if (type === 'image/heic' || type === 'image/avif') {
    // Skia has no codec for these; the system has.
    const rendered = await ImageManipulator.manipulate(file as string).renderAsync();
    const { uri } = await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
    rendered.release();
    return decodePhoto({ file: uri, type: 'image/jpeg' });
  }
  const source = bytesOf(file);
  // The phones' CPU surface has no colour space, so Skia draws the file's numbers unconverted.
  const { gamut } = await readPhoto(source, type);
  return { image: decodeWithSkia(await source.read(0, source.size)), gamut };
}
