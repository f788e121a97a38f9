import { chatEndpoints, type Message } from '@spotter/domain/chat/endpoints';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { reportItem } from '@/features/moderation';
import { api } from '@/platform/api';
import { toast } from '@/platform/toast';
import { confirm, present, showMenu } from '@/ui/dialogs';
import { TextField } from '@/ui/field';
import { SubmitButton, useForm } from '@/ui/form';
import { Sheet } from '@/ui/sheet';
import { useCommonTexts } from '@/ui/texts';
import { dropMessage, receiveMessage } from '../incoming';
import { useTexts } from '../texts';

function EditSheet({ message: { id, body }, onClose }: { message: Message; onClose: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const form = useForm(chatEndpoints['PATCH /messages/:id'].body, {
    defaultValues: { body },
    onSubmit: (change) =>
      api('PATCH /messages/:id', { params: { id }, body: change }).then(receiveMessage).then(onClose),
  });
  return (
    <Sheet title={common('edit')} dirty={form.formState.isDirty} onClose={onClose}>
      <TextField control={form.control} name="body" label={t('message')} multiline autoFocus />
      <SubmitButton form={form} label={common('save')} />
    </Sheet>
  );
}

export function showMessageMenu(message: Message, isOwn: boolean) {
  const t = useTexts.translate;
  const common = useCommonTexts.translate;
  const { id, body, link, author } = message;

  async function askAndDelete() {
    if (!(await confirm({ title: t('deleteQuestion'), action: common('delete'), danger: true }))) return;
    await api('DELETE /messages/:id', { params: { id } }).then(() => dropMessage(message), toast.error);
  }

  showMenu([
    !!body && { label: t('copy'), icon: Copy, onPress: () => setStringAsync(body) },
    isOwn &&
      !!body &&
      !link && {
        label: common('edit'),
        icon: Pencil,
        onPress: () => present((close) => <EditSheet message={message} onClose={close} />),
      },
    isOwn && { label: common('delete'), icon: Trash, danger: true, onPress: askAndDelete },
    !isOwn &&
      author && { label: t('showProfile'), icon: User, onPress: () => router.push(`/member/${author.id}`) },
    !isOwn && reportItem('message', id),
  ]);
}
