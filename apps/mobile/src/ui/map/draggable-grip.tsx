import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PanelHandle, type GripProps } from './panel-grip';

const GLIDE = { duration: 160 };
/** A flick counts as far as it would carry in this time. */
const FLICK_SECONDS = 0.15;
/** A browser ends a drag of the mouse with a click. */
const CLICK_AFTER_DRAG_MS = 100;

export function DraggableGrip({ heights, stop, onStop }: GripProps) {
  const resting = heights[stop] ?? 0;
  const height = useSharedValue(resting);
  const releasedAt = useSharedValue(0);
  useEffect(() => height.set(withTiming(resting, GLIDE)), [height, resting]);

  const pan = usePanGesture({
    activeOffsetY: [-4, 4],
    onUpdate: ({ changeY }) => height.set(height.get() - changeY),
    onDeactivate: ({ velocityY }) => {
      const aim = height.get() - velocityY * FLICK_SECONDS;
      const misses = heights.map((each) => Math.abs(each - aim));
      const nearest = misses.indexOf(Math.min(...misses));
      releasedAt.set(Date.now());
      height.set(withTiming(heights[nearest] ?? resting, GLIDE));
      scheduleOnRN(onStop, nearest);
    },
  });
  const press = (next: number) => Date.now() - releasedAt.get() > CLICK_AFTER_DRAG_MS && onStop(next);

  return (
    <Animated.View style={useAnimatedStyle(() => ({ height: height.get() }))}>
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={pan}>
          <View testID="panel-grip">
            <PanelHandle stop={stop} onStop={press} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
