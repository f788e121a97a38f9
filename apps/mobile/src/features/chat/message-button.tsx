import { conversations } from '@spotter/domain/chat/changes';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { cachedRecords } from '@/platform/data/changes';
import { PATIENCE_MS, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { errorCode } from '@/platform/language/error-text';
import { Button } from '@/ui/controls/button';
import { useTexts } from './texts';

/** Where the chat with a member is. Without a prompt answer, a message can be written there all the same. */
async function chatWith(id: string) {
  const asked = write('PUT /members/:id/conversation', { params: { id } }).catch((error: unknown) =>
    errorCode(error) === 'offline' ? undefined : Promise.reject(error),
  );
  const opened = await Promise.race([
    asked,
    new Promise<void>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  const known = opened ?? cachedRecords(conversations).find(({ peer }) => peer?.id === id);
  return known ? `/chat/${known.id}` : `/chat/with/${id}`;
}

export const useOpenChat = () =>
  useMutation({ mutationFn: chatWith, onSuccess: (path) => router.push(path), onError: toast.error });

export function MessageButton({ member: { id } }: { member: { id: string } }) {
  const t = useTexts();
  const open = useOpenChat();
  return (
    <Button
      grow
      compact
      variant="secondary"
      icon={MessageCircle}
      label={t('write')}
      loading={open.isPending}
      onPress={() => open.mutate(id)}
    />
  );
}
