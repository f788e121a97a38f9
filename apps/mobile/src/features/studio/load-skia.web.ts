import { Asset } from 'expo-asset';

/** CanvasKit comes from our own server, and must be ready before any module imports Skia. */
export async function loadSkia() {
  const { LoadSkiaWeb, wasm } = await import('./canvas-kit.web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
}
