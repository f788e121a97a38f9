import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';

interface OptionBarProps {
  label: string;
  percent: number;
  chosen: boolean;
  /** Left out once the poll has closed. */
  onChoose?: () => void;
}

export function OptionBar({ label, percent, chosen, onChoose }: OptionBarProps) {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.fill, chosen && styles.chosenFill, { width: `${percent}%` }]} />
      <View style={styles.content}>
        {(chosen || onChoose) && (
          <Icon icon={chosen ? CircleCheck : Circle} color={chosen ? 'accent' : 'muted'} size={18} />
        )}
        <Text style={styles.label}>{label}</Text>
        <Text mono strong style={styles.percent}>
          {percent}&nbsp;%
        </Text>
      </View>
    </>
  );
  if (!onChoose) return <View style={styles.bar}>{content}</View>;
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onChoose} style={styles.bar}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderRadius: radius.button, backgroundColor: colors.raised, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.accent, opacity: 0.14 },
  chosenFill: { opacity: 0.28 },
  content: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
  percent: { flexShrink: 0 },
}));
