import { signInInput } from '@spotter/domain/account/credentials';
import { useState } from 'react';
import { toast } from '@/platform/device/toast';
import { errorCode } from '@/platform/language/error-text';
import { useSession } from '@/platform/session/session';
import { Button } from '@/ui/controls/button';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/text/text';
import { withAuth } from './auth';
import { CodeForm } from './code-form';
import { PasswordField } from './credential-fields';
import { useTexts } from './texts';

type Change = (proof: { current_password?: string; nonce?: string }) => Promise<void>;

const currentPassword = signInInput.pick({ password: true });
const mailCode = () => withAuth((auth) => auth.reauthenticate());

function ProofForm({ change }: { change: Change }) {
  const t = useTexts();
  const email = useSession((session) => session.email);
  const [byCode, setByCode] = useState(false);
  const form = useForm(currentPassword, {
    defaultValues: { password: '' },
    onSubmit: ({ password }) => change({ current_password: password }),
  });
  if (byCode)
    return (
      <CodeForm
        text={t('proofCodeText', { email })}
        onCode={(nonce) => change({ nonce })}
        onResend={mailCode}
      />
    );
  return (
    <>
      <Section title={t('proof')}>
        <Text color="muted">{t('proofText')}</Text>
      </Section>
      <PasswordField
        control={form.control}
        name="password"
        label={t('currentPassword')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('continue')} />
      <Button
        variant="secondary"
        label={t('proofByCode')}
        onPress={() => mailCode().then(() => setByCode(true), toast.error)}
      />
    </>
  );
}

/** Tries a change of password or address. If the server wants a proof first, `proofForm` asks for it and tries again. */
export function useProof() {
  const [waiting, setWaiting] = useState<{ change: Change }>();
  const attempt = (change: Change) =>
    change({}).catch((error: unknown) => {
      if (errorCode(error) !== 'reauthentication_needed') throw error;
      setWaiting({ change });
    });
  const retry: Change = async (proof) => {
    try {
      await waiting?.change(proof);
    } catch (error) {
      // These are faults of the change itself, whose form the member must get back.
      if (!['same_password', 'weak_password', 'email_exists'].includes(errorCode(error) ?? '')) throw error;
      toast.error(error);
    }
    setWaiting(undefined);
  };
  return { attempt, proofForm: waiting && <ProofForm change={retry} /> };
}
