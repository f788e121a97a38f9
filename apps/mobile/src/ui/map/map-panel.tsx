import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useLayout } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { HANDLE_HEIGHT, PlainGrip } from './panel-grip';

interface MapPanelProps {
  /** The share of the window that it takes at rest. `content` makes it as high as what it holds. */
  height?: number | 'content';
  children: ReactNode;
}

const EXPANDED = 0.74;
const COLLAPSED = 96;

// In a browser the gesture libraries are a megabyte of script, for which no map should wait.
const Grip = lazy(() =>
  import('./draggable-grip').then(
    ({ DraggableGrip }) => ({ default: DraggableGrip }),
    () => ({ default: PlainGrip }),
  ),
);

/** The content lies over the grip and not in it, so it keeps its state when the grip has loaded. */
function ResizablePanel({ share, children }: { share: number; children: ReactNode }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [stop, onStop] = useState(1);
  const grip = { heights: [COLLAPSED, height * share, height * EXPANDED], stop, onStop };
  return (
    <View style={styles.bottom}>
      <Suspense fallback={<PlainGrip {...grip} />}>
        <Grip {...grip} />
      </Suspense>
      <View style={styles.content}>{children}</View>
    </View>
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
  content: { position: 'absolute', top: HANDLE_HEIGHT, left: 0, right: 0, bottom: 0 },
}));
