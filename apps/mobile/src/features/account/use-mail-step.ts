import { useState } from 'react';
import { toast } from '@/platform/device/toast';
import { errorCode } from '@/platform/language/error-text';
import { needsPassword, NEW_PASSWORD_PATH, withAuth } from './auth';
import type { Credentials, MailStep } from './password-forms';
import { useTexts } from './texts';

/** Whether the account has the password now. */
const keepPassword = ({ password }: Credentials) =>
  withAuth((auth) => auth.updateUser({ password })).then(
    () => true,
    (error: unknown) => errorCode(error) === 'same_password',
  );

/** The part of a sign-in that goes through the mailbox, and where it leads instead of onward. */
export function useMailStep() {
  const [step, setStep] = useState<MailStep>();
  const [chosen, setChosen] = useState<Credentials>();
  const [isConfirming, setConfirming] = useState(false);
  const [lacksPassword, setLacksPassword] = useState(false);

  async function confirm({ kind, email }: MailStep, token: string) {
    const { user } = await withAuth((auth) => auth.verifyOtp({ email, token, type: kind }));
    if (kind === 'recovery') return;
    // The server drops a password that might be a stranger's. Here it is known to be the member's.
    const hasPassword = chosen?.email === email ? await keepPassword(chosen) : !needsPassword(user);
    if (!hasPassword) toast.info(useTexts.translate('choosePassword'));
    setLacksPassword(!hasPassword);
  }

  return {
    step,
    isConfirming,
    detour: lacksPassword || step?.kind === 'recovery' ? NEW_PASSWORD_PATH : undefined,
    goTo(next?: MailStep, credentials?: Credentials) {
      setStep(next);
      if (credentials) setChosen(credentials);
    },
    enterCode(sent: MailStep, code: string) {
      setConfirming(true);
      return confirm(sent, code).finally(() => setConfirming(false));
    },
  };
}
