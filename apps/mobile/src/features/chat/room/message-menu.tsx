import { chatEndpoints, type Message } from '@spotter/domain/chat/endpoints';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import User from 'lucide-react-native/icons/user';
import { reportItem } from '@/features/moderation';
import { write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { present, showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from '../texts';

function EditSheet({ message: { id, body }, onClose }: { message: Message; onClose: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const form = useForm(chatEndpoints['PATCH /messages/:id'].body, {
    defaultValues: { body },
    onSubmit: (change) => write('PATCH /messages/:id', { params: { id }, body: change }).then(onClose),
  });
  return (
    <FormSheet form={form} title={common('edit')} onClose={onClose}>
      <TextField control={form.control} name="body" label={t('message')} multiline autoFocus />
    </FormSheet>
  );
}

export function showMessageMenu(message: Message, isOwn: boolean) {
  const t = useTexts.translate;
  const { id, body, link, author } = message;

  const remove = () => write('DELETE /messages/:id', { params: { id } }).catch(toast.error);

  showMenu([
    !!body && { label: t('copy'), icon: Copy, onPress: () => setStringAsync(body) },
    isOwn &&
      !!body &&
      !link &&
      editItem(() => present((close) => <EditSheet message={message} onClose={close} />)),
    isOwn && deleteItem(remove, { title: t('deleteQuestion') }),
    !isOwn &&
      author && { label: t('showProfile'), icon: User, onPress: () => router.push(`/member/${author.id}`) },
    !isOwn && reportItem('message', id),
  ]);
}
