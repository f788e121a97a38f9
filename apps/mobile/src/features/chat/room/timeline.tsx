import type { Message } from '@spotter/domain/chat/endpoints';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/ui/theme/tokens';

export interface TimelineProps {
  /** Newest first. */
  messages: Message[];
  renderMessage: (message: Message, previous?: Message) => ReactElement;
  /** Stands below the newest message. */
  unsent: ReactElement;
  /** When this changes, the member has sent something and wants to see it. */
  lastSentId?: string;
  /** Called while the oldest message is near. */
  loadOlder: () => unknown;
}

export function Timeline({ messages, renderMessage, unsent, lastSentId, loadOlder }: TimelineProps) {
  const list = useRef<FlatList<Message>>(null);
  useEffect(() => {
    if (lastSentId) list.current?.scrollToOffset({ offset: 0 });
  }, [lastSentId]);
  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={({ item, index }) => renderMessage(item, messages[index + 1])}
      ListHeaderComponent={unsent}
      onEndReached={loadOlder}
      // A new message shows by itself at the end, and leaves the reader of older ones where they are.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingVertical: space.sm } });
