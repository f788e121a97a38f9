import type { ComponentProps } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/ui/forms/field';
import { AirlinePicker } from './airline-picker';
import { AirportPicker } from './airport-picker';
import { RegistrationField } from './registration-field';
import { usePickerTexts } from './texts';
import { TypePicker } from './type-picker';

interface AircraftValues extends FieldValues {
  registration?: string | null;
  type?: string | null;
  airline?: string | null;
}

/** Registration, airline and type of a form. A known registration fills in the other two. */
export function AircraftFields<Values extends AircraftValues>({ control }: Pick<Bound<Values>, 'control'>) {
  const t = usePickerTexts();
  const registration = useController({ control, name: 'registration' as FieldPath<Values> });
  const airline = useController({ control, name: 'airline' as FieldPath<Values> }).field;
  const type = useController({ control, name: 'type' as FieldPath<Values> }).field;
  return (
    <>
      <RegistrationField
        label={t('registration')}
        value={registration.field.value}
        error={registration.fieldState.error?.message}
        onChange={registration.field.onChange}
        onPick={(known) => {
          if (known.airline) airline.onChange(known.airline);
          if (known.type) type.onChange(known.type);
        }}
      />
      <AirlinePicker clearable label={t('airline')} value={airline.value} onChange={airline.onChange} />
      <TypePicker clearable label={t('type')} value={type.value} onChange={type.onChange} />
    </>
  );
}

type AirportFieldProps = Omit<ComponentProps<typeof AirportPicker>, 'value' | 'onChange'>;

export function AirportField<Values extends FieldValues>({
  control,
  name,
  ...picker
}: Bound<Values> & AirportFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <AirportPicker
      {...picker}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
