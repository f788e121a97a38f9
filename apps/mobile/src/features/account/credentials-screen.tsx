import { emailInput, passwordInput } from '@spotter/domain/account/credentials';
import { ApiError } from '@spotter/domain/api/errors';
import { useState } from 'react';
import { toast } from '@/platform/device/toast';
import { useSession } from '@/platform/session/session';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { mailLink, withAuth } from './auth';
import { EmailField, PasswordField } from './credential-fields';
import { useTexts } from './texts';

export function PasswordScreen() {
  const t = useTexts();
  const exit = useExit();
  const form = useForm(passwordInput, {
    defaultValues: { password: '' },
    async onSubmit(values) {
      await withAuth((auth) => auth.updateUser(values));
      toast.success(t('passwordChanged'));
      exit.back();
    },
  });
  return (
    <Screen title={t('changePassword')} width="form">
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('changePassword')} />
    </Screen>
  );
}

export function EmailScreen() {
  const t = useTexts();
  const exit = useExit();
  const email = useSession((session) => session.email);
  const [pending, setPending] = useState(false);
  const form = useForm(emailInput, {
    defaultValues: { email: '' },
    async onSubmit(values) {
      if (values.email === email) throw new ApiError('same_email', 'The address is unchanged.');
      const { user } = await withAuth((auth) =>
        auth.updateUser(values, { emailRedirectTo: mailLink('/settings') }),
      );
      if (user?.email !== values.email) return setPending(true);
      toast.success(t('emailChanged'));
      exit.back('/settings');
    },
  });
  return (
    <Screen title={t('changeEmail')} width="form">
      <EmailField
        control={form.control}
        name="email"
        label={t('newEmail')}
        hint={t('currentEmail', { email })}
        onSubmitEditing={form.submit}
      />
      {pending && <Notice text={t('emailPending')} />}
      <SubmitButton form={form} label={t('changeEmail')} />
    </Screen>
  );
}
