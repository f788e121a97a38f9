import { messages } from '@spotter/domain/chat/changes';
import type { Message } from '@spotter/domain/chat/endpoints';
import { LOUNGE_ID, TYPING_SIGNAL_SECONDS } from '@spotter/domain/chat/limits';
import { leavesGap } from '@spotter/domain/chat/timeline';
import { create } from 'zustand';
import { cachedRecords } from '@/platform/data/changes';
import { invalidate, learn } from '@/platform/data/queries';

/** In the lounge, the word to leave a message out can come before the message. */
const removedIds = new Set<string>();
/** By conversation. It counts messages that are not shown too, so that they are no gap. */
const latestHeard = new Map<string, number>();

/** Who is typing, by conversation. */
export const useTypists = create<Record<string, { memberId: string } | undefined>>(() => ({}));

export const refreshConversations = () => invalidate('GET /conversations', 'GET /conversations/unread');

export function receiveMessage(message: Message) {
  const { conversationId: id } = message;
  const history = cachedRecords(messages).filter(({ conversationId }) => conversationId === id);
  const latest = history.reduce((most, { seq }) => Math.max(most, seq), latestHeard.get(id) ?? 0);
  latestHeard.set(id, Math.max(latest, message.seq));
  // An edit may be of a message from before the loaded pages.
  if (!removedIds.has(message.id))
    learn(message.editedAt ? messages.refresh(message) : messages.put(message));
  if (history.length > 0 && leavesGap(latest, message)) void invalidate('GET /conversations/:id/messages');
  if (id === LOUNGE_ID) return;
  useTypists.setState({ [id]: undefined });
  void refreshConversations();
}

export function dropMessage({ id }: { id: string }) {
  removedIds.add(id);
  learn(messages.remove(id));
}

export function receiveTyping(conversationId: string, memberId: string) {
  const typist = { memberId };
  useTypists.setState({ [conversationId]: typist });
  setTimeout(
    () =>
      useTypists.getState()[conversationId] === typist &&
      useTypists.setState({ [conversationId]: undefined }),
    (TYPING_SIGNAL_SECONDS + 2) * 1000,
  );
}
