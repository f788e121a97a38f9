import { clamp, type Size, type Vector } from './geometry.ts';

export const STICKERS = ['plane', 'takeoff', 'landing', 'sparkle', 'heart', 'star', 'arrow', 'ring'] as const;
export type StickerName = (typeof STICKERS)[number];

export const MAX_LAYER_TEXT = 60;
const MIN_SCALE = 0.25;
const MAX_SCALE = 8;

/** `x` and `y` are shares of the frame. Every other length is in units of the frame's shorter side. */
interface Placed extends Vector {
  id: string;
  scale: number;
  colour: string;
}

export type TextLayer = Placed & { kind: 'text'; text: string; plate: boolean };
export type StrokeLayer = Placed & { kind: 'stroke'; points: Vector[]; width: number };
export type Layer = TextLayer | StrokeLayer | (Placed & { kind: 'sticker'; sticker: StickerName });

export const TEXT_SIZE = 0.055;
export const STICKER_SIZE = 0.18;
/** Geist Mono's letters are all 0.6 em wide. */
export const LETTER_WIDTH = 0.6;

export const unitOf = (frame: Size) => Math.min(frame.width, frame.height);

function extentOf(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, length: max - min };
}

/** Before scaling, in units. */
export function naturalSize(layer: Layer): Size {
  switch (layer.kind) {
    case 'text':
      return { width: ([...layer.text].length * LETTER_WIDTH + 0.9) * TEXT_SIZE, height: 1.6 * TEXT_SIZE };
    case 'sticker':
      return { width: STICKER_SIZE, height: STICKER_SIZE };
    case 'stroke':
      return {
        width: extentOf(layer.points.map(({ x }) => x)).length + layer.width,
        height: extentOf(layer.points.map(({ y }) => y)).length + layer.width,
      };
  }
}

export function boxOf(layer: Layer, frame: Size) {
  const natural = naturalSize(layer);
  const width = natural.width * layer.scale * unitOf(frame);
  const height = natural.height * layer.scale * unitOf(frame);
  return { left: layer.x * frame.width - width / 2, top: layer.y * frame.height - height / 2, width, height };
}

/** The topmost layer within `reach` of a point on the frame. */
export function layerAt(layers: Layer[], frame: Size, { x, y }: Vector, reach: number) {
  return layers.findLast((layer) => {
    const { left, top, width, height } = boxOf(layer, frame);
    return x >= left - reach && x <= left + width + reach && y >= top - reach && y <= top + height + reach;
  });
}

export const moveLayer = (layer: Layer, frame: Size, by: Vector): Layer => ({
  ...layer,
  x: clamp(layer.x + by.x / frame.width, 0, 1),
  y: clamp(layer.y + by.y / frame.height, 0, 1),
});

export const scaleLayer = (layer: Layer, factor: number): Layer => ({
  ...layer,
  scale: clamp(layer.scale * factor, MIN_SCALE, MAX_SCALE),
});

/** Centres a finger's trail on itself, so that it moves and scales like any other layer. */
export function strokeFrom(
  trail: Vector[],
  frame: Size,
  pen: Pick<StrokeLayer, 'id' | 'colour' | 'width'>,
): StrokeLayer {
  const x = extentOf(trail.map((point) => point.x)).middle;
  const y = extentOf(trail.map((point) => point.y)).middle;
  const points = trail.map((point) => ({
    x: (point.x - x) / unitOf(frame),
    y: (point.y - y) / unitOf(frame),
  }));
  return { ...pen, kind: 'stroke', x: x / frame.width, y: y / frame.height, scale: 1, points };
}

/** Shrinks a text that would run over the frame's sides. */
export const fitWidth = (layer: TextLayer, frame: Size): TextLayer => ({
  ...layer,
  scale: layer.scale * Math.min(1, (0.94 * frame.width) / boxOf(layer, frame).width),
});

/** Small, in the lower right corner of any frame. */
export function signatureLayer(text: string, frame: Size): TextLayer {
  const layer = fitWidth(
    { id: 'signature', kind: 'text', text, plate: false, colour: '#FFFFFF', x: 0, y: 0, scale: 0.5 },
    frame,
  );
  const { width, height } = boxOf(layer, frame);
  const margin = 0.015 * unitOf(frame);
  return { ...layer, x: 1 - (width / 2 + margin) / frame.width, y: 1 - (height / 2 + margin) / frame.height };
}
