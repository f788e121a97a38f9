import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '@/ui/controls/icon-button';
import { TextField, type Bound } from '@/ui/forms/field';
import type { InputProps } from '@/ui/forms/input';
import { useTexts } from './texts';

type FieldProps<Values extends FieldValues> = Bound<Values> & Partial<InputProps>;

export function NameField<Values extends FieldValues>(props: FieldProps<Values>) {
  const t = useTexts();
  return <TextField label={t('displayName')} hint={t('displayNameHint')} autoComplete="name" {...props} />;
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  const t = useTexts();
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & { isNew?: boolean }) {
  const t = useTexts();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('password')}
      hint={isNew ? t('passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          color="muted"
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
