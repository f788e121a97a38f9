import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useApiMutation } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { useTexts } from './texts';

export function useOpenChat() {
  return useApiMutation('PUT /members/:id/conversation', {
    onSuccess: ({ id }) => router.push(`/chat/${id}`),
  });
}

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
      onPress={() => open.mutate({ params: { id } })}
    />
  );
}
