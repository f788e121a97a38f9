import { isSecondTap } from './double-tap';

const tap = (timestamp, pageX) => isSecondTap({ nativeEvent: { timestamp, pageX, pageY: 100 } });

test('a second tap is one that follows at once and in the same place', () => {
  expect([tap(0, 50), tap(200, 55), tap(900, 55), tap(1000, 150)]).toEqual([false, true, false, false]);
});

test('a screen reader’s presses all count', () => {
  expect([isSecondTap({ nativeEvent: {} }), isSecondTap({ nativeEvent: {} })]).toEqual([false, false]);
});
