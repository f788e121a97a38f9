import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../controls/check-mark';
import { tabStop } from '../controls/choice-keys';
import type { Option } from '../controls/segmented';
import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';
import type { Bound } from './field';
import { Labelled, type LabelProps } from './input';

export function RadioField<Values extends FieldValues>(
  props: Bound<Values> & LabelProps & { options: readonly Option<string | number>[] },
) {
  const { control, name, options, ...label } = props;
  const { field, fieldState } = useController({ control, name });
  const chosen = options.findIndex((option) => option.value === field.value);
  return (
    <Labelled {...label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label.label}>
        {options.map((option, index) => {
          const checked = index === chosen;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              tabIndex={tabStop(index, chosen)}
              onPress={() => field.onChange(option.value)}
              style={styles.option}
            >
              <CheckMark checked={checked} />
              <Text strong={checked} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
