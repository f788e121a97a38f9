import { createPicture } from '@shopify/react-native-skia';
import type { CanvasKit as Kit, SkPicture, Surface } from 'canvaskit-wasm';
import { useEffect, useRef } from 'react';
import type { PreviewCanvasProps } from './preview-canvas';

declare const CanvasKit: Kit;

/**
 * The library's own web view declares its sRGB pixels to be Display P3, which shows them more colourful than the
 * export is, and it fails without WebGL. CanvasKit's surface does neither.
 */
export function PreviewCanvas({ size: { width, height }, draw }: PreviewCanvasProps) {
  const host = useRef<HTMLDivElement>(null);
  const surface = useRef<Surface>(null);

  useEffect(() => {
    const canvas = document.createElement('canvas');
    canvas.width = width * devicePixelRatio;
    canvas.height = height * devicePixelRatio;
    canvas.style.cssText = 'display:block;width:100%;height:100%';
    host.current?.replaceChildren(canvas);
    surface.current = CanvasKit.MakeWebGLCanvasSurface(canvas);
    surface.current?.getCanvas().scale(devicePixelRatio, devicePixelRatio);
    return () => {
      surface.current?.dispose();
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
    };
  }, [width, height]);

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      const picture = createPicture(draw, { width, height });
      surface.current?.getCanvas().clear(CanvasKit.TRANSPARENT);
      surface.current?.getCanvas().drawPicture((picture as unknown as { ref: SkPicture }).ref);
      surface.current?.flush();
      picture.dispose();
    });
    return () => cancelAnimationFrame(frame);
  }, [draw, width, height]);

  return <div ref={host} style={{ width, height, pointerEvents: 'none' }} />;
}
