import X from 'lucide-react-native/icons/x';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { IconButton } from '../controls/icon-button';
import { Segmented, type Option } from '../controls/segmented';
import { Switch } from '../controls/switch';
import { DateInput, type DateInputProps } from '../dates/date-input';
import { HStack, VStack } from '../layout/stack';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { Input, Labelled, type InputProps, type LabelProps } from './input';

export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & InputProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Input
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function DateField<Values extends FieldValues>(
  props: Bound<Values> & LabelProps & Partial<Pick<DateInputProps, 'mode'>>,
) {
  const { control, name, mode = 'date', ...label } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...label}
      mode={mode}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Null while it is empty. It has a button to clear it, which the phones' own pickers lack. */
export function OptionalDateField<Values extends FieldValues>(
  props: Bound<Values> & LabelProps & Partial<Pick<DateInputProps, 'mode'>>,
) {
  const { control, name, mode = 'date', ...label } = props;
  const t = useCommonTexts();
  const { field, fieldState } = useController({ control, name });
  return (
    <HStack align="flex-end">
      <VStack grow>
        <DateInput
          {...label}
          mode={mode}
          value={field.value ?? ''}
          onChange={(value) => field.onChange(value || null)}
          error={fieldState.error?.message}
        />
      </VStack>
      {!!field.value && (
        <IconButton
          icon={X}
          color="muted"
          label={`${label.label}: ${t('remove')}`}
          onPress={() => field.onChange(null)}
        />
      )}
    </HStack>
  );
}

export function SegmentedField<Values extends FieldValues>(
  props: Bound<Values> & LabelProps & { options: readonly Option<string | number>[] },
) {
  const { control, name, options, ...label } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled {...label} error={fieldState.error?.message}>
      <Segmented aria-label={label.label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Bound<Values> & LabelProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled hideLabel label={label} error={fieldState.error?.message}>
      <HStack gap="md">
        <VStack grow gap="none">
          <Text>{label}</Text>
          {!!hint && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </VStack>
        <Switch label={label} value={!!field.value} onChange={field.onChange} />
      </HStack>
    </Labelled>
  );
}
