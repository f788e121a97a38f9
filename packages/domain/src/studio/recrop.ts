import type { Edit } from './edit.ts';
import { clamp, frameSize, turn, type Crop, type Size } from './geometry.ts';
import { boxOf, fitWidth, unitOf, type Layer, type TextLayer } from './layers.ts';

/** A text belongs to the frame: it keeps its place there, and stays whole. */
function keepWhole(layer: TextLayer, frame: Size): TextLayer {
  const fitted = fitWidth(layer, frame);
  const { width, height } = boxOf(fitted, frame);
  const inside = (share: number, length: number) =>
    clamp(share, Math.min(0.5, length / 2), Math.max(0.5, 1 - length / 2));
  return { ...fitted, x: inside(layer.x, width / frame.width), y: inside(layer.y, height / frame.height) };
}

/** A drawing or a sticker marks something in the photo, and goes where that goes. */
function keepOnSubject(layer: Layer, from: Crop, to: Crop, photo: Size): Layer {
  const [before, after] = [frameSize(from, photo), frameSize(to, photo)];
  const onPhoto = turn(
    { x: (layer.x - 0.5) * before.width, y: (layer.y - 0.5) * before.height },
    -from.degrees,
  );
  const { x, y } = turn(
    { x: onPhoto.x + (from.x - to.x) * photo.width, y: onPhoto.y + (from.y - to.y) * photo.height },
    to.degrees,
  );
  return {
    ...layer,
    x: 0.5 + x / after.width,
    y: 0.5 + y / after.height,
    scale: (layer.scale * unitOf(before)) / unitOf(after),
    ...(layer.kind === 'stroke' && {
      points: layer.points.map((point) => turn(point, to.degrees - from.degrees)),
    }),
  };
}

/** Another crop, with the layers that go with it. */
export function recrop(edit: Edit, crop: Crop, photo: Size): Pick<Edit, 'crop' | 'layers'> {
  const layers = edit.layers.map((layer) => {
    if (layer.kind !== 'text') return keepOnSubject(layer, edit.crop, crop, photo);
    return crop.format === edit.crop.format ? layer : keepWhole(layer, frameSize(crop, photo));
  });
  return { crop, layers };
}
