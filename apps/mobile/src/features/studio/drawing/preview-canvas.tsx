import { Canvas, createPicture, Picture, type SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '@spotter/domain/studio/geometry';

export interface PreviewCanvasProps {
  size: Size;
  draw(canvas: SkCanvas): void;
}

export function PreviewCanvas({ size, draw }: PreviewCanvasProps) {
  return (
    <Canvas style={size} pointerEvents="none">
      <Picture picture={createPicture(draw, size)} />
    </Canvas>
  );
}
