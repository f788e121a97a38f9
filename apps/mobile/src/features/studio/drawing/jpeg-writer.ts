import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@spotter/domain/studio/geometry';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';
import { blankSurface } from './draw-edit';

let runtime: WorkletRuntime | undefined;

function encodeAndFree(image: SkImage, format: ImageFormat, quality: number) {
  'worklet';
  const { buffer } = image.encodeToBytes(format, quality);
  image.dispose();
  return buffer as ArrayBuffer;
}

/** Collects a picture's strips, and encodes it on a thread of its own, since that takes seconds. */
export function startJpeg(size: Size) {
  const surface = blankSurface(size);
  return {
    add: (strip: SkImage, top: number) => surface.getCanvas().drawImage(strip, 0, top),
    async encode(quality: number) {
      runtime ??= createWorkletRuntime({ name: 'jpeg' });
      const image = surface.makeImageSnapshot();
      return new Uint8Array(
        await runOnRuntimeAsync(runtime, encodeAndFree, image, ImageFormat.JPEG, quality),
      );
    },
    close: () => surface.dispose(),
  };
}
