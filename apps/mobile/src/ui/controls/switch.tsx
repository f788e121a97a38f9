import { View } from 'react-native';
import { haptics } from '@/platform/device/haptics';
import { makeStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';
import { Touchable } from './touchable';

interface SwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      style={styles.target}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.round },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, marginRight: -1, backgroundColor: colors.onAccent },
}));
