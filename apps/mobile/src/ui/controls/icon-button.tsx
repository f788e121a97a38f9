import { View, type ViewProps } from 'react-native';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size, space, type ColorName } from '../theme/tokens';
import { Touchable, type PressProps } from './touchable';

const INK = { plain: 'text', secondary: 'text', primary: 'onAccent', map: 'text', photo: 'onPhoto' } as const;

export interface IconButtonProps extends PressProps, Pick<ViewProps, 'style' | 'aria-selected'> {
  icon: IconType;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof INK;
  color?: ColorName;
  filled?: boolean;
  /** Unread items. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  filled,
  count,
  style,
  ...press
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...press} style={[styles.button, styles[variant], style]}>
      <Icon icon={icon} color={color ?? INK[variant]} filled={filled} />
      {!!count && (
        <View style={styles.count}>
          <Text variant="label" strong center color="onAccent" maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  secondary: {
    width: size.control,
    height: size.control,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.accent },
  map: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  photo: { backgroundColor: colors.overPhoto },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
