import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MEDIA_FORMATS } from '../posts/limits.ts';
import { changesPixels, NO_EDIT } from './edit.ts';
import { colourMatrix, FILTERS } from './filters.ts';
import { exportSize, frameSize, keepInside, MAX_STRAIGHTEN_DEGREES, swipe, turn } from './geometry.ts';
import { redo, settle, startHistory, undo } from './history.ts';
import { boxOf, layerAt, moveLayer, scaleLayer, strokeFrom } from './layers.ts';

const photo = { width: 8192, height: 5464 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

describe('crop', () => {
  test.each([
    ['original', 8192, 5464],
    ['1:1', 5464, 5464],
    ['4:5', 4371, 5464],
    ['3:2', 8192, 5461],
    ['16:9', 8192, 4608],
  ] as const)('%s keeps every pixel that it can', (format, width, height) => {
    expect(exportSize({ ...NO_EDIT.crop, format }, photo)).toEqual({ width, height });
  });

  test('no swipe, pinch or turn uncovers a corner', async () => {
    const crops = fc.record({
      format: fc.constantFrom(...MEDIA_FORMATS),
      x: between(-1, 2),
      y: between(-1, 2),
      zoom: between(0.1, 20),
      degrees: between(-MAX_STRAIGHTEN_DEGREES, MAX_STRAIGHTEN_DEGREES),
    });
    const photos = fc.record({
      width: fc.integer({ min: 50, max: 9000 }),
      height: fc.integer({ min: 50, max: 9000 }),
    });
    const corners = [-0.5, 0.5].flatMap((x) => [-0.5, 0.5].map((y) => ({ x, y })));
    const staysInside = fc.property(crops, photos, (wanted, size) => {
      const crop = keepInside(wanted, size);
      const frame = frameSize(crop, size);
      for (const corner of corners) {
        const { x, y } = turn({ x: corner.x * frame.width, y: corner.y * frame.height }, -crop.degrees);
        expect(Math.abs(crop.x + x / size.width - 0.5)).toBeLessThan(0.5 + 1e-9);
        expect(Math.abs(crop.y + y / size.height - 0.5)).toBeLessThan(0.5 + 1e-9);
      }
    });
    await fc.assert(staysInside, { seed: 1 });
  });

  test('the photo follows the finger', () => {
    const crop = swipe({ ...NO_EDIT.crop, zoom: 2 }, photo, { width: 400, height: 267 }, { x: 100, y: 0 });
    expect(crop).toMatchObject({ x: 0.375, y: 0.5 });
  });
});

describe('colour', () => {
  const apply = (matrix: number[], [r, g, b]: [number, number, number]) =>
    [0, 5, 10].map(
      (row) => matrix[row]! * r + matrix[row + 1]! * g + matrix[row + 2]! * b + matrix[row + 4]!,
    );

  test('no filter changes nothing, and each other looks different', () => {
    const results = FILTERS.map((filter) =>
      apply(colourMatrix(filter, NO_EDIT.adjustments), [0.2, 0.5, 0.8]),
    );
    expect(results[0]).toEqual([0.2, 0.5, 0.8]);
    expect(new Set(results.map(String)).size).toBe(10);
  });

  test('mono stays grey at any saturation', () => {
    const [r, g, b] = apply(colourMatrix('mono', { ...NO_EDIT.adjustments, saturation: 1 }), [0.9, 0.1, 0.3]);
    expect([g, b]).toEqual([r, r]);
  });
});

describe('layers', () => {
  const shown = { width: 300, height: 200 };
  const trail = [
    { x: 30, y: 40 },
    { x: 90, y: 80 },
  ];
  const stroke = strokeFrom(trail, shown, { id: 'a', colour: '#fff', width: 0 });

  test('a drawing covers the same part of the frame at any resolution', () => {
    const { left, top, width, height } = boxOf(stroke, { width: 9000, height: 6000 });
    expect([left, top, width, height].map(Math.round)).toEqual([900, 1200, 1800, 1200]);
  });

  test('a touch finds the topmost layer, where it was moved and scaled to', () => {
    const moved = { ...scaleLayer(moveLayer(stroke, shown, { x: 50, y: 0 }), 2), id: 'b' };
    expect(layerAt([stroke, moved], shown, { x: 60, y: 60 }, 0)?.id).toBe('b');
    expect(layerAt([stroke, moved], shown, { x: 35, y: 60 }, 0)?.id).toBe('a');
    expect(layerAt([stroke, moved], shown, { x: 180, y: 60 }, 0)).toBeUndefined();
  });
});

test('a gesture is one step to undo and redo, and a new step ends the redo', () => {
  const dragged = settle({ ...startHistory('start'), shown: 'dragged' });
  expect(undo(dragged).shown).toBe('start');
  expect(redo(undo(dragged)).shown).toBe('dragged');
  expect(settle({ ...undo(dragged), shown: 'other' }).future).toEqual([]);
  expect(settle(dragged).past).toEqual(['start']);
});

test('only an edit that changes pixels is rendered', () => {
  expect(changesPixels({ ...NO_EDIT, crop: swipe(NO_EDIT.crop, photo, photo, { x: 50, y: 9 }) })).toBe(false);
  expect(changesPixels({ ...NO_EDIT, signature: '© Lena' })).toBe(true);
});
