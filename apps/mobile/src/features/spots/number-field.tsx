import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/ui/forms/field';
import { Input, type LabelProps } from '@/ui/forms/input';

/** A whole number, or null while it is empty. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  ...label
}: Bound<Values> & LabelProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      {...label}
      inputMode="numeric"
      value={String(field.value ?? '')}
      onChangeText={(text) => /^\d{0,4}$/.test(text) && field.onChange(text ? Number(text) : null)}
      error={fieldState.error?.message}
    />
  );
}
