import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface NoticeProps {
  text: string;
  tone?: 'info' | 'danger';
  icon?: IconType;
  action?: ReactNode;
  compact?: boolean;
}

/** An explanation or an error in the flow of a screen. */
export function Notice({ text, tone = 'info', icon, action, compact }: NoticeProps) {
  const styles = useStyles();
  const danger = tone === 'danger';
  return (
    <View role={danger ? 'alert' : undefined} style={[styles.notice, danger && styles.danger]}>
      <Icon icon={icon ?? (danger ? CircleAlert : Info)} color={danger ? 'danger' : 'accent'} size={18} />
      <Text variant={compact ? 'caption' : 'body'} style={[styles.text, compact && styles.compact]}>
        {text}
      </Text>
      {action}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.accentSoft,
  },
  danger: { backgroundColor: colors.dangerSoft },
  compact: { paddingVertical: space.sm },
  text: { flex: 1, paddingVertical: space.md },
}));
