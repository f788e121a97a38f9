import { ClipOp, ImageFormat, Skia } from '@shopify/react-native-skia';
import { exportSize } from '@spotter/domain/studio/geometry';
import { blankSurface, drawEdit, type Scene } from './draw-edit';
import { owning } from './owning';
import { sizeOf } from './photo';

const JPEG_QUALITY = 95;
const STRIP_PIXELS = 1_000_000;

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Draws in strips and lets the screen paint between them. Gives null if `signal` stops it. Once the share is 1, Skia
 * encodes in one go. A browser's own encoder would not block, but Safari caps a canvas's size, and privacy settings
 * scramble what is read from one.
 */
export async function exportJpeg(scene: Scene, signal: AbortSignal, onProgress: (share: number) => void) {
  const size = exportSize(scene.edit.crop, sizeOf(scene.photo));
  const rows = Math.ceil(STRIP_PIXELS / size.width);
  await nextPaint();
  const surface = blankSurface(size);
  try {
    const canvas = surface.getCanvas();
    for (let top = 0; top < size.height; top += rows) {
      canvas.save();
      canvas.clipRect(Skia.XYWHRect(0, top, size.width, rows), ClipOp.Intersect, false);
      drawEdit(canvas, scene, size);
      canvas.restore();
      onProgress(Math.min(1, (top + rows) / size.height));
      await nextPaint();
      if (signal.aborted) return null;
    }
    return owning((own) =>
      own(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
    ) as Uint8Array<ArrayBuffer>;
  } finally {
    surface.dispose();
  }
}
