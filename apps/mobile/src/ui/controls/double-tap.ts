import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 20;

let last: GestureResponderEvent['nativeEvent'] | undefined;

/** Whether this press is the second of a double tap. A screen reader's press has no place, and never is. */
export function isSecondTap(event?: GestureResponderEvent) {
  const [before, tap] = [last, event?.nativeEvent];
  last = tap;
  if (!before || !tap?.pageX) return false;
  const distance = Math.hypot(tap.pageX - before.pageX, tap.pageY - before.pageY);
  return tap.timestamp - before.timestamp < WITHIN_MS && distance < WITHIN_POINTS;
}
