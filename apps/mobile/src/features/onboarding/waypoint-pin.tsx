import type { Step } from '@spotter/domain/onboarding/progress';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import { WAYPOINTS } from './waypoints';

interface WaypointPinProps {
  step: Step;
  x: number;
  y: number;
  done: boolean;
  current: boolean;
  onPress: () => void;
}

const HALO = 56;
const LABEL_ROOM = 150;

export function WaypointPin({ step, x, y, done, current, onPress }: WaypointPinProps) {
  const styles = useStyles();
  const t = useTexts();
  const { icon, label } = WAYPOINTS[step];
  const left = x - (label === 'below' ? LABEL_ROOM : HALO) / 2;
  return (
    <Touchable
      aria-label={t(done ? 'done' : 'open', { step: t(step) })}
      onPress={onPress}
      style={[styles.waypoint, styles[label], { left, top: y - HALO / 2 }]}
    >
      <View style={[styles.halo, current && styles.currentHalo]}>
        <View style={[styles.pin, current && styles.currentPin, done && styles.donePin]}>
          <Icon
            icon={done ? Check : icon}
            size={20}
            color={done ? 'onAccent' : current ? 'accent' : 'muted'}
          />
        </View>
      </View>
      <View style={[styles.label, current && styles.currentLabel]}>
        <Text variant="caption" strong color={current ? 'bg' : 'text'} maxFontSizeMultiplier={1.2}>
          {t(step)}
        </Text>
      </View>
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round } as const;

const useStyles = makeStyles((colors) => ({
  waypoint: { position: 'absolute', alignItems: 'center', gap: 2 },
  below: { width: LABEL_ROOM },
  right: { flexDirection: 'row' },
  halo: { ...centered, width: HALO, height: HALO },
  currentHalo: { backgroundColor: `${colors.accent}33` },
  pin: {
    ...centered,
    width: size.target,
    height: size.target,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  currentPin: { borderWidth: 2, borderColor: colors.accent },
  donePin: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { ...centered, paddingHorizontal: 10, paddingVertical: space.xs, backgroundColor: colors.bg },
  currentLabel: { backgroundColor: colors.text },
}));
