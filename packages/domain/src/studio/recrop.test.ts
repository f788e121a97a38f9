import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MEDIA_FORMATS } from '../posts/limits.ts';
import { NO_EDIT } from './edit.ts';
import { frameSize, keepInside, MAX_STRAIGHTEN_DEGREES, MAX_ZOOM, turn } from './geometry.ts';
import { boxOf, fitWidth, strokeFrom, unitOf } from './layers.ts';
import { recrop } from './recrop.ts';

const photo = { width: 6000, height: 4000 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const crops = fc
  .record({
    format: fc.constantFrom(...MEDIA_FORMATS),
    x: between(0, 1),
    y: between(0, 1),
    zoom: between(1, MAX_ZOOM),
    degrees: between(-MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES),
  })
  .map((crop) => keepInside(crop, photo));

/** The photo's pixels under a stroke's points. */
function pixelsUnder({ crop, layers: [stroke] }) {
  const frame = frameSize(crop, photo);
  return stroke.points.flatMap((point) => {
    const along = (axis, side) =>
      (stroke[axis] - 0.5) * frame[side] + point[axis] * stroke.scale * unitOf(frame);
    const { x, y } = turn({ x: along('x', 'width'), y: along('y', 'height') }, -crop.degrees);
    return [x + crop.x * photo.width, y + crop.y * photo.height];
  });
}

test('through any format, swipe, zoom and turn, a drawing stays on the same pixels', () =>
  fc.assert(
    fc.property(crops, crops, (crop, next) => {
      const trail = [
        { x: 10, y: 20 },
        { x: 300, y: 150 },
      ];
      const edit = { ...NO_EDIT, crop, layers: [strokeFrom(trail, frameSize(crop, photo), { width: 0.01 })] };
      const same = pixelsUnder(edit).map((value) => expect.closeTo(value, 3));
      expect(pixelsUnder(recrop(edit, next, photo))).toEqual(same);
    }),
    { seed: 1 },
  ));

test.each(MEDIA_FORMATS.filter((format) => format !== 'original'))(
  'a text in a corner stays whole in %s',
  (format) => {
    const text = fitWidth(
      { kind: 'text', text: 'Lufthansa 747-8 im Retro-Anstrich', x: 0.4, y: 0.97, scale: 1 },
      photo,
    );
    const { crop, layers } = recrop({ ...NO_EDIT, layers: [text] }, { ...NO_EDIT.crop, format }, photo);
    const frame = frameSize(crop, photo);
    const { left, top, width, height } = boxOf(layers[0], frame);
    expect(Math.min(left, top, frame.width - left - width, frame.height - top - height)).toBeGreaterThan(
      -1e-6,
    );
  },
);
