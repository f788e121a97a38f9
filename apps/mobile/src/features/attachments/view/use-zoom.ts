import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragged, FITTED, keepInView, swipeOf, zoomed, type Offset, type Stage, type Swipe } from './zoom';

const DOUBLE_TAP_SCALE = 3;
const TAP_SLOP = 10;
const GLIDE = { duration: 160 };
/** From here on, the screen's size looks soft, so the full file is worth its megabytes. */
const CLOSE_SCALE = 1.8;

interface ZoomEvents {
  onCloseUp: () => void;
  onSwipe: (direction: Swipe) => void;
}

/** Pinch, drag and double tap, on the thread that draws. While the photo is fitted, a drag is a swipe. */
export function useZoom(stage: Stage, { onCloseUp, onSwipe }: ZoomEvents) {
  const zoom = useSharedValue(FITTED);
  const glides = useSharedValue(false);
  const pinched = useSharedValue(false);

  function zoomBy(factor: number, at: Offset | null, glide: boolean) {
    'worklet';
    const fromMiddle = at ? { x: at.x - stage.stage.width / 2, y: at.y - stage.stage.height / 2 } : FITTED;
    glides.set(glide);
    zoom.set(zoomed(zoom.get(), factor, fromMiddle, stage));
  }

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: TAP_SLOP,
    onBegin: () => pinched.set(false),
    onUpdate: ({ changeX, changeY }) => {
      glides.set(false);
      zoom.set(dragged(zoom.get(), { x: changeX, y: changeY }, stage));
    },
    onDeactivate: ({ canceled }) => {
      const swipe = swipeOf(zoom.get());
      glides.set(true);
      zoom.set(keepInView(zoom.get(), stage));
      if (swipe && !canceled && !pinched.get()) scheduleOnRN(onSwipe, swipe);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      pinched.set(true);
      zoomBy(scaleChange, { x: focalX, y: focalY }, false);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 3 * TAP_SLOP,
    onActivate: ({ x, y }) => zoomBy(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, { x, y }, true),
  });

  useAnimatedReaction(
    () => zoom.get().scale >= CLOSE_SCALE,
    (isClose, wasClose) => isClose && !wasClose && scheduleOnRN(onCloseUp),
  );

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    const reach = (value: number) => (glides.get() ? withTiming(value, GLIDE) : value);
    return { transform: [{ translateX: reach(x) }, { translateY: reach(y) }, { scale: reach(scale) }] };
  });

  return { gesture: useSimultaneousGestures(pan, pinch, doubleTap), style, zoomBy };
}
