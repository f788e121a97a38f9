import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkTypeface,
} from '@shopify/react-native-skia';
import type { Size } from '@spotter/domain/studio/geometry';
import {
  LETTER_WIDTH,
  naturalSize,
  STICKER_SIZE,
  TEXT_SIZE,
  unitOf,
  type Layer,
  type StrokeLayer,
  type TextLayer,
} from '@spotter/domain/studio/layers';
import { owning, type Own } from './owning';
import { STICKER_BOX, STICKER_PATHS } from './stickers';

/** Layers are drawn on a fixed grid and scaled, so that letters are spaced alike at every resolution. */
const GRID = 1000;
const CAP_HEIGHT = 0.71;
const INK = '#0B1017';

function paintOf(colour: string, own: Own) {
  const paint = own(Skia.Paint());
  paint.setColor(Skia.Color(colour));
  return paint;
}

function drawText(canvas: SkCanvas, layer: TextLayer, typeface: SkTypeface, own: Own) {
  const size = TEXT_SIZE * GRID;
  const font = own(Skia.Font(typeface, size));
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  const x = (-[...layer.text].length * LETTER_WIDTH * size) / 2;
  const y = (CAP_HEIGHT * size) / 2;
  const backing = layer.colour === INK ? '#FFFFFF' : INK;

  if (layer.plate) {
    const { width, height } = naturalSize(layer);
    const plate = Skia.XYWHRect((-width * GRID) / 2, (-height * GRID) / 2, width * GRID, height * GRID);
    canvas.drawRRect(Skia.RRectXY(plate, size / 3, size / 3), paintOf(`${backing}B8`, own));
  } else {
    canvas.drawText(layer.text, x + size / 25, y + size / 25, paintOf(`${backing}80`, own), font);
  }
  canvas.drawText(layer.text, x, y, paintOf(layer.colour, own), font);
}

function drawStroke(canvas: SkCanvas, { points, width, colour }: StrokeLayer, own: Own) {
  const paint = paintOf(colour, own);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width * GRID);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  // The first point comes twice, so that a tap leaves a dot.
  const trail = [...points.slice(0, 1), ...points].map(
    ({ x, y }) => `${(x * GRID).toFixed(2)} ${(y * GRID).toFixed(2)}`,
  );
  const path = own(Skia.Path.MakeFromSVGString(`M${trail.join('L')}`));
  if (path) canvas.drawPath(path, paint);
}

export const drawLayer = (canvas: SkCanvas, layer: Layer, frame: Size, typeface: SkTypeface) =>
  owning((own) => {
    const scale = (layer.scale * unitOf(frame)) / GRID;
    canvas.save();
    canvas.translate(layer.x * frame.width, layer.y * frame.height);
    canvas.scale(scale, scale);
    if (layer.kind === 'text') drawText(canvas, layer, typeface, own);
    else if (layer.kind === 'stroke') drawStroke(canvas, layer, own);
    else {
      const stickerScale = (STICKER_SIZE * GRID) / STICKER_BOX;
      canvas.scale(stickerScale, stickerScale);
      canvas.translate(-STICKER_BOX / 2, -STICKER_BOX / 2);
      const path = own(Skia.Path.MakeFromSVGString(STICKER_PATHS[layer.sticker]));
      if (path) canvas.drawPath(path, paintOf(layer.colour, own));
    }
    canvas.restore();
  });
