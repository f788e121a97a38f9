import { messageAdded, messageRemoved } from '@spotter/domain/chat/broadcasts';
import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiPages, write } from '@/platform/data/queries';
import { useInSight } from '@/platform/hooks/use-in-sight';
import { useBroadcast } from '@/platform/server/broadcasts';
import { StateView } from '@/ui/status/state-view';
import { dropMessage, receiveMessage } from '../incoming';
import { useUnsentMessages } from '../send';
import { useTexts } from '../texts';
import { MessageRow } from './message-row';
import { PendingRow } from './pending-row';
import { Timeline } from './timeline';

function useMarkRead(id: string, readSeq: number | undefined) {
  const inSight = useInSight();
  useEffect(() => {
    if (!inSight || !readSeq || id === LOUNGE_ID) return;
    write('PUT /conversations/:id/read', { params: { id }, body: { seq: readSeq } }).catch(() => {});
  }, [id, readSeq, inSight]);
}

function FollowLounge() {
  useBroadcast(messageAdded, receiveMessage, 'lounge');
  useBroadcast(messageRemoved, dropMessage, 'lounge');
  return null;
}

export function MessageList({
  conversationId: id,
  peerId,
  showsAuthors = true,
}: {
  conversationId: string;
  peerId?: string;
  showsAuthors?: boolean;
}) {
  const t = useTexts();
  const query = useApiPages(
    'GET /conversations/:id/messages',
    { params: { id }, query: { limit: 40 } },
    { staleTime: 0, persist: id !== LOUNGE_ID },
  );
  const messages = query.data ?? [];
  const pending = useUnsentMessages(id, peerId).filter(
    (item) => !messages.some((message) => message.id === item.id),
  );
  useMarkRead(id, messages[0]?.seq);

  return (
    <View style={styles.fill}>
      {id === LOUNGE_ID && <FollowLounge />}
      <StateView
        query={{ ...query, data: query.data ?? (pending.length > 0 ? messages : undefined) }}
        empty={{ icon: MessageCircle, text: t('noMessages') }}
        isEmpty={() => messages.length + pending.length === 0}
      >
        {() => (
          <Timeline
            messages={messages}
            renderMessage={(message, previous) => (
              <MessageRow message={message} previous={previous} showsAuthor={showsAuthors} />
            )}
            unsent={
              <View>
                {pending.map((item) => (
                  <PendingRow key={item.id} item={item} />
                ))}
              </View>
            }
            lastSentId={pending.at(-1)?.id}
            loadOlder={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </StateView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, justifyContent: 'center' } });
