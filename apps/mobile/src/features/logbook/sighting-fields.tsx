import type { FieldPath, FieldValues } from 'react-hook-form';
import { AirportField } from '@/features/aircraft';
import { DateField, OptionalDateField, TextField, type Bound } from '@/ui/forms/field';
import { useTexts } from './texts';

/** Where and when, and the note. */
export function SightingFields<Values extends FieldValues>({ control }: Pick<Bound<Values>, 'control'>) {
  const t = useTexts();
  const bind = (name: string) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <AirportField {...bind('airport')} clearable label={t('airport')} />
      <DateField {...bind('day')} label={t('day')} />
      <OptionalDateField {...bind('time')} mode="time" label={t('time')} />
      <TextField {...bind('note')} multiline label={t('note')} />
    </>
  );
}
