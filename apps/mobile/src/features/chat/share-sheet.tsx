import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useApiPages } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { toast } from '@/platform/device/toast';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Sheet } from '@/ui/overlays/sheet';
import { StateView } from '@/ui/status/state-view';
import { useCommonTexts } from '@/ui/texts';
import { ConversationRow } from './conversation-row';
import { sendMessage } from './send';
import { useTexts } from './texts';

export default function ShareSheet({
  link,
  title,
  onClose,
}: {
  link: string;
  title: string;
  onClose: () => void;
}) {
  const t = useTexts();
  const common = useCommonTexts();
  const conversations = useApiPages('GET /conversations');

  function sendTo(id: string) {
    onClose();
    const open = { label: t('open'), onPress: () => router.push(`/chat/${id}`) };
    sendMessage({ conversationId: id }, { link, body: title }, title).then(
      () => toast.success(t('shared'), open),
      toast.error,
    );
  }

  return (
    <Sheet wide="panel" title={common('share')} onClose={onClose}>
      <Row icon={Link} title={t('shareLink')} onPress={() => shareLink(link, title).finally(onClose)} />
      <Section title={t('sendToChat')}>
        <StateView
          query={conversations}
          empty={{ text: t('empty'), action: { label: t('newChat'), href: '/chat', onPress: onClose } }}
        >
          {(items) => (
            <VStack gap="none">
              {items.map((conversation) => (
                <ConversationRow
                  key={conversation.id}
                  conversation={conversation}
                  onPress={() => sendTo(conversation.id)}
                />
              ))}
            </VStack>
          )}
        </StateView>
      </Section>
    </Sheet>
  );
}
