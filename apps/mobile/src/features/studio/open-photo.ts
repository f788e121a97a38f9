import { GeistMono_600SemiBold } from '@expo-google-fonts/geist-mono/600SemiBold';
import { loadData, Skia } from '@shopify/react-native-skia';
import { MAX_STUDIO_PIXELS, NO_EDIT } from '@spotter/domain/studio/edit';
import { FILTERS } from '@spotter/domain/studio/filters';
import { fileStore } from '@/platform/storage/file-store';
import { decodePhoto } from './drawing/decode-photo';
import { reduce, thumbnailUri } from './drawing/draw-edit';
import { sizeOf } from './drawing/photo';
import type { StudioProps } from './types';

const PREVIEW_EDGE = 2560;
const SWATCH = { width: 128, height: 128 };

/** All that the editor draws with, or null for a photo with too many pixels. */
export async function openPhoto({ id, type }: StudioProps['media']) {
  const [file, typeface] = await Promise.all([
    fileStore.open(id),
    loadData(GeistMono_600SemiBold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
  ]);
  if (!file || !typeface) throw new Error('The photo or the typeface is missing.');
  const original = await decodePhoto({ file, type });
  const size = sizeOf(original);
  if (size.width * size.height > MAX_STUDIO_PIXELS) {
    original.image.dispose();
    return null;
  }

  const preview = reduce(original, typeface, PREVIEW_EDGE);
  const small = reduce(preview, typeface, 2 * SWATCH.width);
  const square = { ...NO_EDIT, crop: { ...NO_EDIT.crop, format: '1:1' as const } };
  const swatches = FILTERS.map((filter) => ({
    filter,
    uri: thumbnailUri({ photo: small, typeface, edit: { ...square, filter } }, SWATCH),
  }));
  small.image.dispose();

  function close() {
    for (const resource of [original.image, preview.image, typeface]) resource?.dispose();
  }
  return { original, preview, size, typeface, swatches, close };
}

export type OpenPhoto = NonNullable<Awaited<ReturnType<typeof openPhoto>>>;
