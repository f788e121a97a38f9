import { dragged, FITTED, swipeOf, zoomed } from './zoom';

const stage = { stage: { width: 400, height: 800 }, photo: { width: 400, height: 200 }, maxScale: 8 };

test('a pinch keeps the point between the fingers where it is', () => {
  expect(zoomed(FITTED, 2, { x: 100, y: 0 }, stage)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('a zoomed photo stops at its edge, and dragging it is no swipe', () => {
  const zoom = dragged(zoomed(FITTED, 20, FITTED, stage), { x: 9000, y: -9000 }, stage);
  expect([zoom, swipeOf(zoom)]).toEqual([{ scale: 8, x: 1400, y: -400 }, null]);
});

test.each([
  [{ x: -150, y: 10 }, 'left'],
  [{ x: 150, y: -10 }, 'right'],
  [{ x: 10, y: 200 }, 'vertical'],
  [{ x: 30, y: 0 }, null],
])('a drag of the fitted photo by %j swipes %j', (by, swipe) => {
  expect(swipeOf(dragged(FITTED, by, stage))).toBe(swipe);
});
