import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useColors } from '../theme/theme';
import { radius, space, type ColorName } from '../theme/tokens';

const TONES = {
  neutral: { fill: 'raised', ink: 'text' },
  accent: { fill: 'accentSoft', ink: 'accent' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  live: { fill: 'danger', ink: 'onAccent' },
  livery: { fill: 'liveryFill', ink: 'onLivery' },
  photo: { fill: 'overPhoto', ink: 'onPhoto' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

interface BadgeProps extends Pick<ViewProps, 'style'> {
  label: string;
  /** `livery` is for special liveries alone, and brings its own icon. */
  tone?: keyof typeof TONES;
  icon?: IconType;
  mono?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, mono, style }: BadgeProps) {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  const glyph = icon ?? (tone === 'livery' ? Sparkles : undefined);
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {glyph && <Icon icon={glyph} color={ink} size={14} />}
        <Text
          variant="label"
          strong
          mono={mono}
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its text in a column, and centred in a row.
  frame: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
