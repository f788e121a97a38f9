import { termsInput } from '@spotter/domain/account/credentials';
import { write } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/field';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/text/text';
import { NameField } from './credential-fields';
import { LegalLinks } from './legal-links';
import { askAndSignOut } from './sign-out';
import { useTexts } from './texts';

/** For accounts that were made by a magic link or by the operator. */
export default function TermsScreen() {
  const t = useTexts();
  const { id, displayName } = useMe();
  const isUnnamed = displayName === `Spotter ${id.slice(-4).toUpperCase()}`;
  const form = useForm(termsInput, {
    defaultValues: { displayName: isUnnamed ? '' : displayName, acceptedTerms: false },
    async onSubmit(values) {
      await write('PATCH /me', { body: { displayName: values.displayName } });
      await write('PUT /me/terms');
    },
  });
  return (
    <Screen tab title={t('termsTitle')} width="form">
      <Text color="muted">{t('termsText')}</Text>
      <NameField control={form.control} name="displayName" />
      <SwitchField control={form.control} name="acceptedTerms" label={t('acceptTerms')} />
      <SubmitButton form={form} label={t('continue')} />
      <Button variant="text" label={t('signOut')} onPress={askAndSignOut} />
      <LegalLinks />
    </Screen>
  );
}
