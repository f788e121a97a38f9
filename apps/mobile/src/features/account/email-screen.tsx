import { emailInput } from '@spotter/domain/account/credentials';
import { ApiError } from '@spotter/domain/api/errors';
import { useState } from 'react';
import { toast } from '@/platform/device/toast';
import { renewPush } from '@/platform/push';
import { useSession } from '@/platform/session/session';
import { Button } from '@/ui/controls/button';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/text/text';
import { mailLink, withAuth } from './auth';
import { CodeForm } from './code-form';
import { EmailField } from './credential-fields';
import { useProof } from './proof';
import { useTexts } from './texts';

export function EmailScreen() {
  const t = useTexts();
  const exit = useExit();
  const current = useSession((session) => session.email);
  const { attempt, proofForm } = useProof();
  const [mailedTo, setMailedTo] = useState<string>();
  const form = useForm(emailInput, {
    defaultValues: { email: '' },
    onSubmit: ({ email }) =>
      attempt(async (proof) => {
        if (email === current) throw new ApiError('same_email', 'The address is unchanged.');
        await withAuth((auth) =>
          auth.updateUser({ email, ...proof }, { emailRedirectTo: mailLink('/settings') }),
        );
        setMailedTo(email);
      }),
  });

  async function confirm(email: string, token: string) {
    const { session } = await withAuth((auth) => auth.verifyOtp({ email, token, type: 'email_change' }));
    // Hosted Supabase also wants the code that it sent to the current address.
    if (!session) return setMailedTo(current);
    // There the session is a new one, and pushes ended with the old.
    renewPush().catch(() => {});
    toast.success(t('emailChanged'));
    exit.back('/settings');
  }

  return (
    <Screen title={t('changeEmail')} width="form">
      {mailedTo ? (
        <>
          <CodeForm
            key={mailedTo}
            text={t('checkMailText', { email: mailedTo })}
            onCode={(code) => confirm(mailedTo, code)}
          />
          <Button variant="text" label={t('askAgain')} onPress={() => setMailedTo(undefined)} />
        </>
      ) : (
        (proofForm ?? (
          <>
            <EmailField
              control={form.control}
              name="email"
              label={t('newEmail')}
              hint={t('currentEmail', { email: current })}
              onSubmitEditing={form.submit}
            />
            <Text color="muted">{t('signsOthersOut')}</Text>
            <SubmitButton form={form} label={t('changeEmail')} />
          </>
        ))
      )}
    </Screen>
  );
}
