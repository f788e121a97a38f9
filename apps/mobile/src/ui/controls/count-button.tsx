import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { radius, size, space } from '../theme/tokens';
import { Touchable, type PressProps } from './touchable';

interface CountButtonProps extends PressProps {
  icon: IconType;
  label: string;
  count: number;
  /** Makes it a switch. */
  on?: boolean;
}

export function CountButton({ icon, label, count, on, ...press }: CountButtonProps) {
  const format = useFormat();
  return (
    <Touchable {...press} aria-label={`${label}: ${count}`} aria-pressed={on} style={styles.button}>
      <Icon icon={icon} filled={on} color={on ? 'accent' : 'text'} />
      {count > 0 && <Text strong>{format.number(count)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
});
