import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';

const MAX_DOTS = 3;
/** Keeps the circles of two weeks apart. */
const INSET = 2;

interface DayCellProps {
  day: string;
  label: string;
  today: boolean;
  chosen: boolean;
  muted?: boolean;
  /** Shown as dots. */
  entries?: number;
  onPress: () => void;
}

/** A day to choose in a `MonthGrid`. */
export function DayCell({ day, label, today, chosen, muted, entries = 0, onPress }: DayCellProps) {
  const styles = useStyles();
  const busy = entries > 0;
  return (
    <Touchable aria-label={label} aria-pressed={chosen} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, busy && styles.busy, today && styles.today, chosen && styles.chosen]}>
        <Text
          mono
          strong={busy}
          maxFontSizeMultiplier={1.3}
          color={chosen ? 'onAccent' : muted ? 'muted' : 'text'}
        >
          {Number(day.slice(8))}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(entries, MAX_DOTS) }, (_, index) => (
            <View key={index} style={[styles.dot, chosen && styles.chosenDot]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { width: size.target, height: size.target, padding: INSET, borderRadius: radius.round },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  busy: { backgroundColor: colors.accentSoft },
  today: { borderWidth: 1, borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radius.round, backgroundColor: colors.accent },
  chosenDot: { backgroundColor: colors.onAccent },
}));
