import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, Pressable, useWindowDimensions, View } from 'react-native';
import { useCommonTexts } from '../texts';
import { makeStyles, useLayout } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';

interface MapPanelProps {
  /** The share of the window that it takes at rest. `content` makes it as high as what it holds. */
  height?: number | 'content';
  children: ReactNode;
}

const EXPANDED = 0.74;
const COLLAPSED = 96;

function ResizablePanel({ share, children }: { share: number; children: ReactNode }) {
  const styles = useStyles();
  const t = useCommonTexts();
  const window = useWindowDimensions();
  const stops = [COLLAPSED, window.height * share, window.height * EXPANDED];
  const [stop, setStop] = useState(1);
  const [drag] = useState(() => new Animated.Value(0));
  const height = stops[stop] ?? COLLAPSED;

  function settle(next: number, dragged = 0) {
    drag.setValue((stops[next] ?? COLLAPSED) - height + dragged);
    setStop(next);
    Animated.timing(drag, { toValue: 0, duration: 160, useNativeDriver: false }).start();
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dy }) => Math.abs(dy) > 4,
    onPanResponderMove: (_, { dy }) => drag.setValue(dy),
    onPanResponderRelease(_, { dy, vy }) {
      const misses = stops.map((candidate) => Math.abs(candidate - (height - dy - vy * 150)));
      settle(misses.indexOf(Math.min(...misses)), dy);
    },
  });

  return (
    <Animated.View style={[styles.bottom, { height: Animated.subtract(height, drag) }]}>
      <View {...panHandlers} style={styles.handleArea}>
        <Pressable
          role="button"
          aria-label={t(stop === 2 ? 'collapse' : 'expand')}
          hitSlop={10}
          onPress={() => settle(stop === 1 ? 2 : 1)}
          style={styles.handleTarget}
        >
          <View style={styles.handle} />
        </Pressable>
      </View>
      {children}
    </Animated.View>
  );
}

/** Lies over a map: at the bottom, or at the left where there is room. Its content brings its own gutter. */
export function MapPanel({ height = 0.42, children }: MapPanelProps) {
  const styles = useStyles();
  const { sidePanel } = useLayout();
  if (sidePanel)
    return <View style={[styles.side, height !== 'content' && styles.sideFull]}>{children}</View>;
  if (height === 'content') return <View style={[styles.bottom, styles.fitted]}>{children}</View>;
  return <ResizablePanel share={height}>{children}</ResizablePanel>;
}

const useStyles = makeStyles((colors) => ({
  bottom: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fitted: { maxHeight: '70%', paddingTop: space.lg },
  side: {
    position: 'absolute',
    top: 72,
    left: space.gutter,
    width: size.panel,
    maxHeight: '88%',
    paddingTop: space.lg,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  sideFull: { bottom: space.gutter, maxHeight: '100%' },
  handleArea: { userSelect: 'none' },
  handleTarget: {
    height: 24,
    borderRadius: radius.sheet,
    outlineOffset: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
}));
