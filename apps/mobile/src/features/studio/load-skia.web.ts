import { Asset } from 'expo-asset';

/** CanvasKit comes from our own server, and must be ready before any module imports Skia. */
export async function loadSkia() {
  const { LoadSkiaWeb, wasm } = await import('./canvas-kit.web');
  const { uri } = Asset.fromModule(wasm);
  // Skia never tries again after a failed download, so it starts only once the file is in the browser's cache.
  if (!('CanvasKit' in globalThis)) await (await fetch(uri)).blob();
  await LoadSkiaWeb({ locateFile: () => uri });
}
