import { exportSize } from '@spotter/domain/studio/geometry';
import { blankSurface, drawEdit, type Scene } from './draw-edit';
import { startJpeg } from './jpeg-writer';
import { owning } from './owning';
import { sizeOf } from './photo';

const JPEG_QUALITY = 95;
/** Few enough to be drawn between two frames or so. */
const STRIP_PIXELS = 400_000;
const DRAW_MS_PER_PAINT = 30;

const nextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * Draws in strips and lets the screen paint between them. Once the share is 1, another thread encodes. Gives null if
 * `signal` stops it.
 */
export async function exportJpeg(scene: Scene, signal: AbortSignal, onProgress: (share: number) => void) {
  const size = exportSize(scene.edit.crop, sizeOf(scene.photo));
  const rows = Math.ceil(STRIP_PIXELS / size.width);
  const stopped = new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null)));
  const jpeg = startJpeg(size);
  try {
    for (let top = 0, paintedAt = -Infinity; top < size.height; top += rows) {
      if (performance.now() - paintedAt > DRAW_MS_PER_PAINT) {
        onProgress(top / size.height);
        await nextPaint();
        if (signal.aborted) return null;
        paintedAt = performance.now();
      }
      owning((own) => {
        const strip = own(blankSurface({ width: size.width, height: Math.min(rows, size.height - top) }));
        strip.getCanvas().translate(0, -top);
        drawEdit(strip.getCanvas(), scene, size);
        jpeg.add(own(strip.makeImageSnapshot()), top);
      });
    }
    onProgress(1);
    return await Promise.race([jpeg.encode(JPEG_QUALITY), stopped]);
  } finally {
    jpeg.close();
  }
}
