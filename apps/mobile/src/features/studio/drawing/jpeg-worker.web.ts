import type { Size } from '@spotter/domain/studio/geometry';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

type Start = Size & { wasm: string };
type Strip = { pixels: Uint8Array; top: number; rows: number };

/** First the start, then each strip, and last the quality. The answer is the JPEG, or null. */
export type JpegOrder = Start | Strip | { quality: number };

async function open({ wasm, width, height }: Start) {
  const kit = await CanvasKitInit({ locateFile: () => wasm });
  const surface = kit.MakeSurface(width, height);
  if (!surface) throw new Error('There is not enough memory for this picture.');
  return {
    add: ({ pixels, top, rows }: Strip) => surface.getCanvas().writePixels(pixels, width, rows, 0, top),
    encode: (quality: number) => surface.makeImageSnapshot().encodeToBytes(kit.ImageFormat.JPEG, quality),
  };
}

let picture: ReturnType<typeof open>;

self.onmessage = async ({ data }: MessageEvent<JpegOrder>) => {
  try {
    if ('wasm' in data) await (picture = open(data));
    else if ('quality' in data) self.postMessage((await picture).encode(data.quality));
    else if (!(await picture).add(data)) self.postMessage(null);
  } catch {
    self.postMessage(null);
  }
};
