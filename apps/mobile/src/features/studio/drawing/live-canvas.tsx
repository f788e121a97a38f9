import { Canvas, createPicture, Picture, type SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '@spotter/domain/studio/geometry';

export interface LiveCanvasProps {
  size: Size;
  draw(canvas: SkCanvas): void;
}

export function LiveCanvas({ size, draw }: LiveCanvasProps) {
  return (
    <Canvas style={size} pointerEvents="none">
      <Picture picture={createPicture(draw, size)} />
    </Canvas>
  );
}
