import { clamp, type Size } from '@spotter/domain/studio/geometry';
import { Animated, Platform, type GestureResponderEvent } from 'react-native';
import { FITTED, keepInView, zoomAround, type Offset, type Zoom } from './zoom';

const SWIPE_DISTANCE = 80;
const TAP_SLOP = 10;
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_SCALE = 3;

export interface Stage {
  stage: Size;
  photo: Size;
  maxScale: number;
  onZoom: (scale: number) => void;
  onSwipe: (direction: 'left' | 'right' | 'vertical') => void;
}

interface Grip extends Offset {
  fingers: number;
  spread: number;
}

/** Pinch, drag and double tap. While the photo is fitted, a drag is a swipe. */
export function zoomGestures({ stage, photo, maxScale, onZoom, onSwipe }: Stage) {
  const values = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  let zoom = FITTED;
  let grip: Grip | undefined;
  let travelled = 0;
  let pinched = false;
  let lastTapAt = 0;

  const fromMiddle = (x: number, y: number) => ({ x: x - stage.width / 2, y: y - stage.height / 2 });
  const allowed = (scale: number) => clamp(scale, 1, maxScale);

  function show(next: Zoom, { animated = false } = {}) {
    zoom = next;
    for (const name of ['scale', 'x', 'y'] as const) {
      const motion = { toValue: next[name], duration: 160, useNativeDriver: Platform.OS !== 'web' };
      if (animated) Animated.timing(values[name], motion).start();
      else values[name].setValue(next[name]);
    }
    onZoom(next.scale);
  }

  const zoomBy = (factor: number, at: Offset = FITTED, animated = true) =>
    show(keepInView(zoomAround(zoom, allowed(zoom.scale * factor), at), photo, stage), { animated });

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [one = nativeEvent, other = one] = nativeEvent.touches;
    return {
      ...fromMiddle((one.pageX + other.pageX) / 2, (one.pageY + other.pageY) / 2),
      fingers: nativeEvent.touches.length,
      spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
    };
  }

  function move(event: GestureResponderEvent) {
    const [before, now] = [grip, gripOf(event)];
    grip = now;
    if (before?.fingers !== now.fingers) return;
    pinched ||= now.fingers > 1;
    travelled += Math.hypot(now.x - before.x, now.y - before.y);
    const next = zoomAround(zoom, allowed((zoom.scale * now.spread) / before.spread), before, now);
    show(next.scale > 1 ? keepInView(next, photo, stage) : next);
  }

  function release({ nativeEvent }: GestureResponderEvent) {
    const { x, y, scale } = zoom;
    if (!pinched && travelled < TAP_SLOP) {
      const isSecond = nativeEvent.timestamp - lastTapAt < DOUBLE_TAP_MS;
      lastTapAt = isSecond ? 0 : nativeEvent.timestamp;
      if (isSecond) return zoomBy(scale > 1 ? 0 : DOUBLE_TAP_SCALE, grip);
    }
    show(keepInView(zoom, photo, stage), { animated: true });
    if (pinched || scale > 1 || Math.hypot(x, y) < SWIPE_DISTANCE) return;
    onSwipe(Math.abs(y) > Math.abs(x) ? 'vertical' : x < 0 ? 'left' : 'right');
  }

  return {
    zoomBy,
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant(event: GestureResponderEvent) {
        [grip, travelled, pinched] = [gripOf(event), 0, false];
      },
      onResponderMove: move,
      onResponderRelease: release,
      onWheel: ({ deltaY, clientX, clientY }: WheelEvent) =>
        zoomBy(2 ** (-deltaY / 300), fromMiddle(clientX, clientY), false),
    },
  };
}
