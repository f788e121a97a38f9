import { signInInput, signUpInput } from '@spotter/domain/account/credentials';
import { errorCode } from '@/platform/language/error-text';
import { useLanguage } from '@/platform/language/texts';
import { Button } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/field';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { HStack, VStack } from '@/ui/layout/stack';
import { mailLink, sendMail, withAuth, type MailKind } from './auth';
import { EmailField, NameField, PasswordField } from './credential-fields';
import { useTexts } from './texts';

export interface MailStep {
  kind: MailKind;
  email: string;
  sent: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

interface FormProps {
  next?: string;
  /** With the password that the member has chosen for an address that is yet to be confirmed. */
  onMailStep: (step: MailStep, chosen?: Credentials) => void;
}

export function SignInForm({ onMailStep }: FormProps) {
  const t = useTexts();
  const form = useForm(signInInput, {
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) =>
      withAuth((auth) => auth.signInWithPassword(credentials)).catch((error: unknown) => {
        if (errorCode(error) !== 'email_not_confirmed') throw error;
        onMailStep({ kind: 'signup', email: credentials.email, sent: true }, credentials);
      }),
  });
  const byMail = (kind: MailKind) => onMailStep({ kind, email: form.getValues('email'), sent: false });
  return (
    <VStack gap="lg">
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" enterKeyHint="go" onSubmitEditing={form.submit} />
      <VStack gap="xs">
        <SubmitButton form={form} label={t('signIn')} />
        <HStack wrap justify="space-between" style={{ rowGap: 0 }}>
          <Button variant="text" label={t('magiclink')} onPress={() => byMail('magiclink')} />
          <Button variant="text" label={t('recovery')} onPress={() => byMail('recovery')} />
        </HStack>
      </VStack>
    </VStack>
  );
}

export function SignUpForm({ next, onMailStep }: FormProps) {
  const t = useTexts();
  const language = useLanguage();
  const form = useForm(signUpInput, {
    defaultValues: { displayName: '', email: '', password: '', acceptedTerms: false },
    async onSubmit({ displayName, email, password }) {
      const data = { display_name: displayName, language, accepted_terms: true };
      const options = { data, emailRedirectTo: mailLink(next) };
      const { session, user } = await withAuth((auth) => auth.signUp({ email, password, options }));
      if (session) return;
      // That is how hosted Supabase answers for a known address, to which it sends nothing.
      const kind = user?.identities?.length === 0 ? 'magiclink' : 'signup';
      if (kind === 'magiclink') await sendMail(kind, email, next);
      onMailStep({ kind, email, sent: true }, { email, password });
    },
  });
  return (
    <VStack gap="lg">
      <NameField control={form.control} name="displayName" />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={form.submit} />
      <SwitchField control={form.control} name="acceptedTerms" label={t('acceptTerms')} />
      <SubmitButton form={form} label={t('createAccount')} />
    </VStack>
  );
}
