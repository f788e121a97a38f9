import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, share));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
