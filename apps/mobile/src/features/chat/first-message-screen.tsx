import { chatLane } from '@spotter/domain/chat/changes';
import { relatedMembers } from '@spotter/domain/friends/changes';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useApiQuery, useKnown } from '@/platform/data/queries';
import { isGone } from '@/platform/language/error-text';
import { useOutbox } from '@/platform/outbox';
import { Screen } from '@/ui/layout/screen';
import { EmptyState, NotFound } from '@/ui/status/state-view';
import { MessageInput, useTypedTexts } from './input/message-input';
import { PendingRow } from './room/pending-row';
import { useTexts } from './texts';

/** Stands in for the chat with a member until the server has named it and has what was written here. */
export function FirstMessageScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { id };
  const opened = useApiQuery('PUT /members/:id/conversation', { params }, { persist: false, staleTime: 0 });
  const related = useKnown(relatedMembers, id);
  const member = useApiQuery('GET /members/:id', { params }).data ?? related;
  const unsent = useOutbox<string>(chatLane(id));
  const isTyping = useTypedTexts((texts) => !!texts[id]);
  if (opened.data && unsent.length === 0 && !isTyping) return <Redirect href={`/chat/${opened.data.id}`} />;

  const gone = isGone(opened.error);
  return (
    <Screen
      title={member?.displayName ?? t('chat')}
      footer={!gone && <MessageInput to={{ recipientId: id }} />}
    >
      {gone && <NotFound />}
      {!gone && unsent.length === 0 && <EmptyState icon={MessageCircle} text={t('writeAhead')} />}
      {unsent.map((item) => (
        <PendingRow key={item.id} item={item} />
      ))}
    </Screen>
  );
}
