export { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
export { default as wasm } from 'canvaskit-wasm/bin/full/canvaskit.wasm';
