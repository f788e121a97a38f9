import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { useCommonTexts } from '../texts';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

const PULL_DISTANCE = 90;

/** React Native's own does nothing in a browser. A scroll view puts itself inside as the only child. */
export function RefreshControl({ refreshing, onRefresh, tintColor, children }: RefreshControlProps) {
  const styles = useStyles();
  const t = useCommonTexts();
  const start = useRef<{ x: number; y: number }>(undefined);
  const [pulled, setPulled] = useState(false);

  function begin({ currentTarget, target, touches }: TouchEvent) {
    const scroller = currentTarget.firstElementChild;
    // A sheet's touches bubble here too, although it lies elsewhere in the page.
    const isAtTop = scroller?.contains(target as Node) && scroller.scrollTop <= 0;
    const finger = touches.length === 1 ? touches[0] : undefined;
    start.current = isAtTop && finger ? { x: finger.clientX, y: finger.clientY } : undefined;
  }

  function follow({ touches }: TouchEvent) {
    const finger = touches[0];
    if (!start.current || !finger) return;
    const down = finger.clientY - start.current.y;
    setPulled(down > Math.max(PULL_DISTANCE, Math.abs(finger.clientX - start.current.x)));
  }

  function release() {
    if (pulled) onRefresh?.();
    setPulled(false);
  }

  return (
    <div
      style={{ display: 'contents' }}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(false)}
    >
      {children}
      {(pulled || refreshing) && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label={t('loading')} color={tintColor} />
        </View>
      )}
    </div>
  );
}

const useStyles = makeStyles((colors) => ({
  spinner: {
    position: 'absolute',
    top: space.lg,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
}));
