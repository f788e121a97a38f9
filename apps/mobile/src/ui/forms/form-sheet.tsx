import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../controls/button';
import { Sheet } from '../overlays/sheet';
import { useCommonTexts } from '../texts';
import { SubmitButton, type Form } from './form';

interface FormSheetProps<Values extends FieldValues> {
  form: Form<Values>;
  title: string;
  /** The button says "Speichern" unless this gives it another label. */
  submit?: Partial<ButtonProps>;
  onDelete?: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A form's fields above its button. It asks before changed input is thrown away. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>) {
  const { form, submit, onDelete, ...sheet } = props;
  const t = useCommonTexts();
  const { isDirty } = useFormState({ control: form.control });
  const buttons = (
    <>
      <SubmitButton form={form} label={t('save')} {...submit} />
      {onDelete && <Button variant="danger" label={t('delete')} onPress={onDelete} />}
    </>
  );
  return <Sheet {...sheet} dirty={isDirty} footer={buttons} />;
}
