import { codeInput, emailInput } from '@spotter/domain/account/credentials';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/text/text';
import { sendMail, withAuth } from './auth';
import { EmailField } from './credential-fields';
import type { MailStep } from './password-forms';
import { useTexts } from './texts';

interface MailFormProps {
  step: MailStep;
  next?: string;
}

export function MailRequestForm({
  step,
  next,
  onSent,
}: MailFormProps & { onSent: (step: MailStep) => void }) {
  const t = useTexts();
  const kind = step.kind === 'recovery' ? 'recovery' : 'magiclink';
  const form = useForm(emailInput, {
    defaultValues: { email: step.email },
    async onSubmit({ email }) {
      await sendMail(kind, email, next);
      onSent({ kind, email, sent: true });
    },
  });
  return (
    <>
      <Section title={t(kind)}>
        <Text color="muted">{t(`${kind}Text`)}</Text>
      </Section>
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('sendMail')} />
    </>
  );
}

export function CodeForm({ step: { kind, email }, next }: MailFormProps) {
  const t = useTexts();
  const form = useForm(codeInput, {
    defaultValues: { code: '' },
    onSubmit: ({ code }) => withAuth((auth) => auth.verifyOtp({ email, token: code, type: kind })),
  });
  const resend = () => sendMail(kind, email, next).then(() => toast.success(t('resent')), toast.error);
  return (
    <>
      <Section title={t('checkMail')}>
        <Text color="muted">{t('checkMailText', { email })}</Text>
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
      <Button variant="secondary" label={t('resend')} onPress={resend} />
    </>
  );
}
