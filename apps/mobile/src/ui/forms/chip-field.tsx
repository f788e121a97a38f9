import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from '../controls/chip';
import type { Option } from '../controls/segmented';
import type { Bound } from './field';
import { Labelled, type LabelProps } from './input';

/** One of more options than a `SegmentedField` has room for. */
export function ChipField<Values extends FieldValues>(
  props: Bound<Values> & LabelProps & { options: readonly Option<string>[] },
) {
  const { control, name, options, ...label } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled {...label} error={fieldState.error?.message}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}
