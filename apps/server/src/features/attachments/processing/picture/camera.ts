import { camera, type Camera } from '@spotter/domain/attachments/attachment';
import exifReader from 'exif-reader';

function tagsOf(exif: Buffer) {
  try {
    const { Image, Photo } = exifReader(exif);
    return {
      make: Image?.Make,
      model: Image?.Model,
      lens: Photo?.LensModel,
      focalLengthMm: Photo?.FocalLength,
      aperture: Photo?.FNumber,
      exposureSeconds: Photo?.ExposureTime,
      iso: Photo?.ISOSpeedRatings,
    } satisfies Camera;
  } catch {
    // Damaged EXIF does not spoil the picture.
    return {};
  }
}

/** Only what describes the shot: no place, no serial number, no owner's name. */
export function cameraOf(exif: Buffer | undefined): Camera | null {
  if (!exif) return null;
  const valid = Object.entries(tagsOf(exif)).flatMap(([name, tag]) => {
    const value = typeof tag === 'string' ? tag.replace(/\0.*/s, '') : tag;
    const parsed = camera.shape[name as keyof Camera].safeParse(value).data;
    return parsed ? [[name, parsed] as const] : [];
  });
  return valid.length > 0 ? Object.fromEntries(valid) : null;
}
