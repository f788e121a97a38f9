import { day } from '@spotter/domain/api/schemas';
import { lightFormat } from 'date-fns/lightFormat';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { DateField, type Bound } from '../forms/field';
import { Columns } from '../layout/columns';
import { useCommonTexts } from '../texts';

/** A day and a time on the device's clock, which a form hands on as an instant. */
export const dayAndTime = z
  .object({ day, time: z.iso.time() })
  .transform((parts) => new Date(`${parts.day}T${parts.time}`).toISOString());

export function dayAndTimeOf(instant: string | Date, time?: string) {
  const date = new Date(instant);
  return { day: lightFormat(date, 'yyyy-MM-dd'), time: time ?? lightFormat(date, 'HH:mm') };
}

/** For a value that the form's schema declares as `dayAndTime`. */
export function DateTimeFields<Values extends FieldValues>({
  control,
  name,
  label,
}: Bound<Values> & { label: string }) {
  const t = useCommonTexts();
  return (
    <View role="group" aria-label={label}>
      <Columns>
        <DateField control={control} name={`${name}.day` as FieldPath<Values>} label={label} />
        <DateField
          control={control}
          name={`${name}.time` as FieldPath<Values>}
          mode="time"
          label={t('time')}
        />
      </Columns>
    </View>
  );
}
