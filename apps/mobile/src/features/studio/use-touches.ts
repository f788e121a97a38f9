import type { Vector } from '@spotter/domain/studio/geometry';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

export interface TouchHandlers {
  /** `at` is within the view. */
  start(at: Vector): void;
  move(step: { at: Vector; by: Vector; scale: number; fingers: number }): void;
  end(): void;
}

function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    fingers: nativeEvent.touches.length,
  };
}

/** Swipes and pinches as small steps. The view's children must take no touches. */
export function useTouches(handlers: TouchHandlers): ViewProps {
  const last = useRef({ x: 0, y: 0, span: 0, fingers: 0 });
  const origin = useRef({ x: 0, y: 0 });

  const regrip = (event: GestureResponderEvent) => void (last.current = gripOf(event));

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      origin.current = { x: pageX - locationX, y: pageY - locationY };
      regrip(event);
      handlers.start({ x: locationX, y: locationY });
    },
    // A finger that joins or leaves moves the middle, but must not move the picture.
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const before = last.current;
      const grip = (last.current = gripOf(event));
      handlers.move({
        at: { x: grip.x - origin.current.x, y: grip.y - origin.current.y },
        by: { x: grip.x - before.x, y: grip.y - before.y },
        scale: before.span > 0 && grip.span > 0 ? grip.span / before.span : 1,
        fingers: grip.fingers,
      });
    },
    onResponderRelease: handlers.end,
    onResponderTerminate: handlers.end,
  };
}
