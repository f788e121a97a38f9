import { emailInput } from '@spotter/domain/account/credentials';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/text/text';
import { sendMail } from './auth';
import { EmailField } from './credential-fields';
import type { MailStep } from './password-forms';
import { useTexts } from './texts';

interface MailFormProps {
  step: MailStep;
  next?: string;
  onSent: (step: MailStep) => void;
}

export function MailRequestForm({ step, next, onSent }: MailFormProps) {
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
