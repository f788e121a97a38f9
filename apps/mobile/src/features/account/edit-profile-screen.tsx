import { profileChange, type Me } from '@spotter/domain/account/endpoints';
import { useApiQueryToEdit, write } from '@/platform/data/queries';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { useCommonTexts } from '@/ui/texts';
import { AvatarField, useAvatarChoice } from './avatar-field';
import { NameField } from './credential-fields';
import { useTexts } from './texts';

function ProfileForm({ me: { displayName, bio } }: { me: Me }) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const form = useForm(profileChange, {
    defaultValues: { displayName, bio },
    async onSubmit(_, body) {
      await write('PATCH /me', { body });
      exit.back('/profile');
    },
  });
  const avatar = useAvatarChoice((id) => form.setValue('avatarId', id, { shouldDirty: true }));
  useDiscardGuard(form);
  return (
    <Screen
      title={t('editProfile')}
      width="form"
      footer={<SubmitButton form={form} label={common('save')} disabled={avatar.busy} />}
    >
      <AvatarField choice={avatar} />
      <NameField control={form.control} name="displayName" />
      <TextField
        control={form.control}
        name="bio"
        label={t('bio')}
        placeholder={t('bioPlaceholder')}
        multiline
      />
    </Screen>
  );
}

export function EditProfileScreen() {
  const t = useTexts();
  const query = useApiQueryToEdit('GET /me', {});
  if (query.data) return <ProfileForm me={query.data} />;
  return <PendingForm title={t('editProfile')} query={query} />;
}
