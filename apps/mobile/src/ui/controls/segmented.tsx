import { View, type ViewProps } from 'react-native';
import { haptics } from '@/platform/device/haptics';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { tabStop } from './choice-keys';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Options whose values are also the keys of their texts. */
export const optionsOf = <const Value extends string>(
  values: readonly Value[],
  t: (key: NoInfer<Value>) => string,
): Option<Value>[] => values.map((value) => ({ value, label: t(value) }));

interface SegmentedProps<Value> extends Pick<ViewProps, 'style' | 'aria-label'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  style,
  ...props
}: SegmentedProps<Value>) {
  const styles = useStyles();
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <View role="tablist" {...props} style={[styles.track, style]}>
      {options.map((option, index) => {
        const selected = index === chosen;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            tabIndex={tabStop(index, chosen)}
            style={styles.target}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text
                strong
                center
                color={selected ? 'bg' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.button,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: 9 },
  selected: { backgroundColor: colors.text },
}));
