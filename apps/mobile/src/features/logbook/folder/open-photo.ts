import { inspectFiles, type InspectOptions } from '@/platform/media/inspect-files';
import { dropJpegFile } from '@/platform/media/jpeg-file';
import type { ChosenFile, PickedMedia } from '@/platform/media/types';

/** Null if the file is no photo. A raw file is developed for as long as `work` takes, and not kept. */
export async function withPhoto<Result>(
  source: ChosenFile,
  work: (photo: PickedMedia) => Promise<Result>,
  options?: Pick<InspectOptions, 'withSubject'>,
) {
  const [photo] = (await inspectFiles([source], { kinds: ['image'], ...options })).picked;
  if (!photo) return null;
  try {
    return await work(photo);
  } finally {
    if (photo.file !== source.file) dropJpegFile(photo.file);
  }
}
