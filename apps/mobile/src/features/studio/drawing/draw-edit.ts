import {
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { NO_EDIT, type Edit } from '@spotter/domain/studio/edit';
import { colourMatrix } from '@spotter/domain/studio/filters';
import { frameSize, type Size } from '@spotter/domain/studio/geometry';
import { signatureLayer } from '@spotter/domain/studio/layers';
import { drawLayer } from './draw-layers';
import { owning } from './owning';
import { colourFilter, sizeOf, type Photo } from './photo';

export interface Scene {
  photo: Photo;
  edit: Edit;
  typeface: SkTypeface;
}

const CATMULL_ROM = [0, 0.5] as const;

const drawPhoto = (canvas: SkCanvas, photo: Photo, { crop, filter, adjustments }: Edit, frame: Size) =>
  owning((own) => {
    const size = sizeOf(photo);
    const cropped = frameSize(crop, size);
    const paint = own(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setColorFilter(colourFilter(photo.gamut, colourMatrix(filter, adjustments), own));
    const isFullSize = Math.abs(frame.width - cropped.width) < 1;

    if (isFullSize && crop.degrees === 0) {
      // On whole pixels, so that a plain crop is as sharp as its original.
      const left = Math.round(crop.x * size.width - frame.width / 2);
      const top = Math.round(crop.y * size.height - frame.height / 2);
      const [x, y] = [Math.min(left, size.width - frame.width), Math.min(top, size.height - frame.height)];
      canvas.drawImage(photo.image, -Math.max(0, x), -Math.max(0, y), paint);
      return;
    }
    const scale = Math.max(frame.width / cropped.width, frame.height / cropped.height);
    canvas.save();
    canvas.translate(frame.width / 2, frame.height / 2);
    canvas.rotate(crop.degrees, 0, 0);
    canvas.scale(scale, scale);
    const [x, y] = [-crop.x * size.width, -crop.y * size.height];
    if (isFullSize) canvas.drawImageCubic(photo.image, x, y, ...CATMULL_ROM, paint);
    else canvas.drawImageOptions(photo.image, x, y, FilterMode.Linear, MipmapMode.Linear, paint);
    canvas.restore();
  });

/**
 * The one drawing behind preview and export. The frame lies at the canvas's origin, and the photo runs on past
 * its edges, where the preview shows it dimmed.
 */
export function drawEdit(canvas: SkCanvas, { photo, edit, typeface }: Scene, frame: Size) {
  drawPhoto(canvas, photo, edit, frame);
  canvas.save();
  canvas.clipRect(Skia.XYWHRect(0, 0, frame.width, frame.height), ClipOp.Intersect, false);
  const signature = edit.signature ? [signatureLayer(edit.signature, frame)] : [];
  for (const layer of [...edit.layers, ...signature]) drawLayer(canvas, layer, frame, typeface);
  canvas.restore();
}

/** On the CPU: Skia's GPU surfaces end at 8,192 pixels. White, since a JPEG has no transparency. */
export function blankSurface({ width, height }: Size) {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory for this picture.');
  surface.getCanvas().clear(Skia.Color('#FFFFFF'));
  return surface;
}

/** The caller disposes of the image. */
const flatten = (scene: Scene, size: Size) =>
  owning((own) => {
    const surface = own(blankSurface(size));
    drawEdit(surface.getCanvas(), scene, size);
    return surface.makeImageSnapshot();
  });

/** A small copy in sRGB, quick to draw while a finger moves. */
export function reduce(photo: Photo, typeface: SkTypeface, longEdge: number): Photo {
  const { width, height } = sizeOf(photo);
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return { image: flatten({ photo, typeface, edit: NO_EDIT }, size), gamut: 'srgb' };
}

export const thumbnailUri = (scene: Scene, size: Size) =>
  owning((own) => `data:image/jpeg;base64,${own(flatten(scene, size)).encodeToBase64(ImageFormat.JPEG, 85)}`);
