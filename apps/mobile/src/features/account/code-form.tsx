import { codeInput } from '@spotter/domain/account/credentials';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

interface CodeFormProps {
  /** Says where the code went. */
  text: string;
  onCode: (code: string) => Promise<unknown>;
  onResend?: () => Promise<unknown>;
}

export function CodeForm({ text, onCode, onResend }: CodeFormProps) {
  const t = useTexts();
  const form = useForm(codeInput, { defaultValues: { code: '' }, onSubmit: ({ code }) => onCode(code) });
  const resend = () => onResend?.().then(() => toast.success(t('resent')), toast.error);
  return (
    <>
      <Section title={t('checkMail')}>
        <Text color="muted">{text}</Text>
      </Section>
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        mono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('confirmCode')} />
      {onResend && <Button variant="secondary" label={t('resend')} onPress={resend} />}
    </>
  );
}
