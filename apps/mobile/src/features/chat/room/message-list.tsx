import { messageAdded, messageRemoved } from '@spotter/domain/chat/events';
import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import { useIsFocused } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { api } from '@/platform/api';
import { useLiveEvent } from '@/platform/live';
import { useOutbox } from '@/platform/outbox';
import { useApiPages } from '@/platform/queries';
import { StateView } from '@/ui/state-view';
import { space } from '@/ui/tokens';
import { dropMessage, receiveMessage, refreshConversations } from '../incoming';
import { laneOf } from '../send';
import { useTexts } from '../texts';
import { MessageRow, PendingRow } from './message-row';

function useMarkRead(id: string, readSeq: number | undefined) {
  const inSight = useIsFocused();
  useEffect(() => {
    if (!inSight || !readSeq || id === LOUNGE_ID) return;
    api('PUT /conversations/:id/read', { params: { id }, body: { seq: readSeq } }).then(
      refreshConversations,
      () => {},
    );
  }, [id, readSeq, inSight]);
}

function FollowLounge() {
  useLiveEvent(messageAdded, receiveMessage, 'lounge');
  useLiveEvent(messageRemoved, dropMessage, 'lounge');
  return null;
}

export function MessageList({
  conversationId: id,
  showsAuthors = true,
}: {
  conversationId: string;
  showsAuthors?: boolean;
}) {
  const t = useTexts();
  const query = useApiPages(
    'GET /conversations/:id/messages',
    { params: { id }, query: { limit: 40 } },
    { staleTime: 0, persist: id !== LOUNGE_ID },
  );
  const messages = query.data ?? [];
  const pending = useOutbox<string>(laneOf(id)).filter(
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
          <FlatList
            inverted
            data={messages}
            renderItem={({ item, index }) => (
              <MessageRow message={item} previous={messages[index + 1]} showsAuthor={showsAuthors} />
            )}
            ListHeaderComponent={
              <View>
                {pending.map((item) => (
                  <PendingRow key={item.id} item={item} />
                ))}
              </View>
            }
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )}
      </StateView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'center' },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
