import { Asset } from 'expo-asset';
import { wasm } from '../canvas-kit.web';
import type { JpegOrder } from './jpeg-worker.web';
import type { startJpeg as onPhones } from './jpeg-writer';

/** A browser's own encoder would not block either, but Safari caps a canvas's size, and privacy settings scramble it. */
export const startJpeg: typeof onPhones = (size) => {
  const worker = new Worker(new URL('./jpeg-worker.web', window.location.href));
  const order = (message: JpegOrder, transfer: Transferable[] = []) => worker.postMessage(message, transfer);
  const answer = new Promise<Uint8Array<ArrayBuffer> | null>((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve(null);
  });
  order({ ...size, wasm: new URL(Asset.fromModule(wasm).uri, window.location.href).href });
  return {
    add(strip, top) {
      const pixels = strip.readPixels() as Uint8Array<ArrayBuffer>;
      order({ pixels, top, rows: strip.height() }, [pixels.buffer]);
    },
    async encode(quality) {
      order({ quality });
      const jpeg = await answer;
      if (!jpeg) throw new Error('The picture could not be encoded.');
      return jpeg;
    },
    close: () => worker.terminate(),
  };
};
