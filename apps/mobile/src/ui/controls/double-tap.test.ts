import { isSecondTap } from './double-tap';

const tap = (timestamp, pageX) => isSecondTap({ nativeEvent: { timestamp, pageX, pageY: 100 } });

test('a second tap is one that follows at once and in the same place', () => {
  expect([tap(0, 50), tap(200, 55), tap(900, 55), tap(1000, 150)]).toEqual([false, true, false, false]);
});

test('presses without a place all count', () => {
  expect([tap(0), tap(1), tap(2, 0), tap(3, 0)]).not.toContain(true);
});
