import { ApiError } from '@spotter/domain/api/errors';
import { useEffect, useRef } from 'react';
import {
  useFormState,
  useForm as useHookForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { changedFields } from '@/platform/data/changed-fields';
import { toast } from '@/platform/device/toast';
import { errorText } from '@/platform/language/error-text';
import { Button, type ButtonProps } from '../controls/button';
import { VStack } from '../layout/stack';
import { useAskBeforeLeaving } from '../layout/use-ask-before-leaving';
import { Notice } from '../status/notice';
import { useCommonTexts } from '../texts';
import { resolverOf } from './resolver';

interface FormOptions<Input, Output> {
  defaultValues: DefaultValues<Input>;
  /** An edit sends only `changed`. What it throws is shown above the `SubmitButton`, and the input stays. */
  onSubmit: (values: Output, changed: Partial<Output>) => unknown;
}

export interface Form<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  submit: () => Promise<void>;
}

/** react-hook-form on the schema that the server checks too. Read values with `useWatch`, not `watch`. */
export function useForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, onSubmit }: FormOptions<NoInfer<Input>, NoInfer<Output>>,
) {
  const form = useHookForm<Input, unknown, FieldValues>({
    defaultValues,
    resolver: resolverOf(schema) as never,
  });

  const closed = useRef(false);
  useEffect(() => {
    closed.current = false;
    return () => void (closed.current = true);
  }, []);

  const submit = () =>
    form.handleSubmit(async (values) => {
      try {
        const start = form.formState.defaultValues ?? {};
        await onSubmit(values as Output, changedFields(start, values as Output, form.getValues()));
      } catch (error) {
        if (closed.current) toast.error(error);
        form.setError('root', { message: errorText(error) });
        for (const name of Object.keys((error instanceof ApiError && error.fields) || {})) {
          if (name in values) form.setError(name as FieldPath<Input>, { message: errorText(error) });
        }
      }
    })();

  return { ...form, submit };
}

export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: { form: Form<Values> } & ButtonProps) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const t = useCommonTexts();
  // A text field with an error takes the focus. Any other field may lie out of sight.
  const faults = Object.values(errors) as { ref?: { focus?: unknown } }[];
  const unseen = faults.length > 0 && !faults.some(({ ref }) => ref?.focus);
  const message = errors.root?.message ?? (unseen && t('seeFields'));
  return (
    <VStack gap="sm">
      {message && <Notice tone="danger" text={message} />}
      <Button {...button} loading={isSubmitting || button.loading} onPress={form.submit} />
    </VStack>
  );
}

/** Asks before the screen is left with unsaved input. Leaving from within `onSubmit` passes. */
export function useDiscardGuard<Values extends FieldValues>(form: Form<Values>) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  useAskBeforeLeaving(isDirty && !isSubmitting && !isSubmitSuccessful);
}
