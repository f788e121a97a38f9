import type { Vector } from '@spotter/domain/studio/geometry';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';

interface TouchHandlers {
  /** `at` is within the view. */
  start(at: Vector): void;
  drag(step: { at: Vector; by: Vector; fingers: number }): void;
  pinch(factor: number): void;
  end(): void;
}

/** Drags and pinches as small steps. They change React's state, so they run on its thread. */
export function useTouches(handlers: TouchHandlers) {
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    averageTouches: true,
    onBegin: ({ x, y }) => handlers.start({ x, y }),
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) =>
      handlers.drag({ at: { x, y }, by: { x: changeX, y: changeY }, fingers: numberOfPointers }),
    onFinalize: () => handlers.end(),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange }) => handlers.pinch(scaleChange),
  });
  return useSimultaneousGestures(pan, pinch);
}
