import { passwordInput } from '@spotter/domain/account/credentials';
import { toast } from '@/platform/device/toast';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/text/text';
import { withAuth } from './auth';
import { PasswordField } from './credential-fields';
import { useProof } from './proof';
import { useTexts } from './texts';

export function PasswordScreen() {
  const t = useTexts();
  const exit = useExit();
  const { attempt, proofForm } = useProof();
  const form = useForm(passwordInput, {
    defaultValues: { password: '' },
    onSubmit: ({ password }) =>
      attempt(async (proof) => {
        await withAuth((auth) => auth.updateUser({ password, ...proof }));
        toast.success(t('passwordChanged'));
        exit.back();
      }),
  });
  return (
    <Screen title={t('changePassword')} width="form">
      {proofForm ?? (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label={t('newPassword')}
            isNew
            onSubmitEditing={form.submit}
          />
          <Text color="muted">{t('signsOthersOut')}</Text>
          <SubmitButton form={form} label={t('changePassword')} />
        </>
      )}
    </Screen>
  );
}
