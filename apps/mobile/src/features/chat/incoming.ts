import type { Message } from '@spotter/domain/chat/endpoints';
import { LOUNGE_ID, TYPING_SIGNAL_SECONDS } from '@spotter/domain/chat/limits';
import { leavesGap, withMessage } from '@spotter/domain/chat/timeline';
import type { InfiniteData } from '@tanstack/react-query';
import { create } from 'zustand';
import { invalidate, updateItems } from '@/platform/data/queries';
import { queryClient } from '@/platform/data/query-client';

const MESSAGES = 'GET /conversations/:id/messages';

/** In the lounge, the word to leave a message out can come before the message. */
const removedIds = new Set<string>();
/** By conversation. It counts messages that are not shown too, so that they are no gap. */
const latestHeard = new Map<string, number>();

/** Who is typing, by conversation. */
export const useTypists = create<Record<string, { memberId: string } | undefined>>(() => ({}));

export const refreshConversations = () => invalidate('GET /conversations', 'GET /conversations/unread');

export function receiveMessage(message: Message) {
  const { conversationId: id } = message;
  const filter = { queryKey: [MESSAGES, 'pages', { params: { id } }] };
  // A fetch that is under way may have started before this message, and would replace it.
  let stale = queryClient.isFetching(filter) > 0;

  queryClient.setQueriesData<InfiniteData<{ items: Message[] }>>(filter, (history) => {
    if (!history) return history;
    const latest = Math.max(latestHeard.get(id) ?? 0, history.pages[0]?.items[0]?.seq ?? 0);
    stale ||= leavesGap(latest, message);
    if (removedIds.has(message.id)) return history;
    const holder = history.pages.findIndex(({ items }) => items.some((each) => each.id === message.id));
    if (holder < 0 && message.editedAt) return history;
    const pages = history.pages.map((page, index) =>
      index === Math.max(holder, 0) ? { ...page, items: withMessage(page.items, message) } : page,
    );
    return { ...history, pages };
  });
  latestHeard.set(id, Math.max(latestHeard.get(id) ?? 0, message.seq));

  if (stale)
    void queryClient
      .cancelQueries(filter, { revert: false, silent: true })
      .then(() => queryClient.invalidateQueries(filter));
  if (id === LOUNGE_ID) return;
  useTypists.setState({ [id]: undefined });
  void refreshConversations();
}

export function dropMessage({ id }: { id: string }) {
  removedIds.add(id);
  updateItems(MESSAGES, (messages) => messages.filter((message) => message.id !== id));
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
