import type { Message } from '@spotter/domain/chat/endpoints';
import {
  conversationsChanged,
  messageAdded,
  messageRemoved,
  typingStarted,
} from '@spotter/domain/chat/events';
import { useEffect } from 'react';
import { useLiveEvent } from '@/platform/live';
import { useOnline } from '@/platform/online';
import { onSent } from '@/platform/outbox';
import { invalidate } from '@/platform/queries';
import { followCarrier } from './carrier';
import { dropMessage, receiveMessage, receiveTyping, refreshConversations } from './incoming';

/** Keeps conversations current while a member is signed in, whichever screen is open. */
export function FollowChat() {
  const online = useOnline();
  useLiveEvent(messageAdded, receiveMessage);
  useLiveEvent(messageRemoved, (message) => {
    dropMessage(message);
    return refreshConversations();
  });
  useLiveEvent(typingStarted, ({ conversationId, memberId }) => receiveTyping(conversationId, memberId));
  useLiveEvent(conversationsChanged, () =>
    Promise.all([refreshConversations(), invalidate('GET /conversations/:id')]),
  );

  useEffect(
    () =>
      onSent(
        ({ call }, answer) =>
          call?.key === 'PUT /messages/:id' && answer && receiveMessage(answer as Message),
      ),
    [],
  );
  useEffect(() => (online ? followCarrier() : undefined), [online]);
  return null;
}
