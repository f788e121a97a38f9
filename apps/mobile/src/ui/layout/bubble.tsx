import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface BubbleProps {
  own: boolean;
  /** Pictures and sound need a width of their own. */
  wide?: boolean;
  leading?: ReactNode;
  children: ReactNode;
}

export function Bubble({ own, wide, leading, children }: BubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.line, own && styles.ownLine]}>
      {leading}
      <View style={[styles.bubble, own && styles.own, wide && styles.wide]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, paddingVertical: 3 },
  ownLine: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.accentSoft },
  wide: { width: 280 },
}));
