import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable, type PressProps } from '../controls/touchable';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useFontScale } from '../theme/font-scale';
import { makeStyles, useLayout } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface RowProps extends PressProps, Pick<ViewProps, 'style' | 'role' | 'aria-label' | 'aria-checked'> {
  title: ReactNode;
  subtitle?: ReactNode;
  mono?: boolean;
  /** Shown on a tile. Large text takes its room, and the picture's. */
  icon?: IconType;
  picture?: ReactNode;
  /** What stays with large text, such as an avatar or a code. */
  leading?: ReactNode;
  /** Beside the title. */
  badge?: ReactNode;
  /** At the right, as part of the row. A link has a chevron unless this is given. */
  trailing?: ReactNode;
  /** A control of its own at the right, such as a switch or a button. */
  action?: ReactNode;
  /** 72 in place of 64, for flights. */
  tall?: boolean;
  danger?: boolean;
}

/** With large text, what stands at the right moves below the words once they would get less room than this. */
const LEAST_WIDTH = 90;

export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    mono,
    icon,
    picture,
    leading,
    badge,
    trailing,
    action,
    tall,
    danger,
    style,
    ...press
  } = props;
  const styles = useStyles();
  const fontScale = useFontScale();
  const { largeText } = useLayout();
  const room = largeText && { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * fontScale };
  const ink = danger ? 'danger' : 'text';
  const Frame = press.href || press.onPress ? Touchable : View;
  return (
    <View style={[styles.row, largeText && styles.wrapping, style]}>
      <Frame {...press} style={[styles.main, room || styles.fill, tall && styles.tall]}>
        {icon && !largeText && (
          <View style={styles.tile}>
            <Icon icon={icon} color={ink} size={20} />
          </View>
        )}
        {!largeText && picture}
        {leading}
        <View style={[styles.beside, largeText && styles.wrapping]}>
          <View style={[styles.texts, room || styles.fill]}>
            <View style={styles.titleLine}>
              <Text variant="headline" mono={mono} color={ink} numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {badge}
            </View>
            {!!subtitle && (
              <Text variant="caption" color="muted" numberOfLines={Frame === View ? undefined : 3}>
                {subtitle}
              </Text>
            )}
          </View>
          {typeof trailing === 'string' ? <Text color="muted">{trailing}</Text> : trailing}
        </View>
        {press.href && trailing === undefined && !action && (
          <Icon icon={ChevronRight} color="muted" size={18} />
        )}
      </Frame>
      {action}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  beside: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: space.md },
  main: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.thumbnail,
  },
  tall: { minHeight: 72 },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
  texts: { gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  title: { flexShrink: 1 },
}));
