import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useColors } from '../theme/theme';
import { radius, size, space, type ColorName } from '../theme/tokens';
import { Touchable, type PressProps } from './touchable';

const VARIANTS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'raised', ink: 'text' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
  text: { fill: undefined, ink: 'accent' },
} satisfies Record<string, { fill?: ColorName; ink: ColorName }>;

export interface ButtonProps extends PressProps, Pick<ViewProps, 'style' | 'aria-label'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconType;
  loading?: boolean;
  /** For headers and rows. */
  compact?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  compact,
  grow,
  style,
  ...press
}: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = VARIANTS[variant];
  const small = compact || variant === 'text';
  return (
    <Touchable
      {...press}
      aria-busy={loading}
      disabled={press.disabled || loading}
      style={[
        styles.button,
        small && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.bare,
        grow && styles.grow,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !loading && <Icon icon={icon} color={ink} size={small ? 18 : 20} />}
      <Text variant={small ? 'body' : 'headline'} strong center color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.target, gap: 6 },
  bare: { paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
