import {
  conversationsChanged,
  messageAdded,
  messageRemoved,
  typingStarted,
} from '@spotter/domain/chat/broadcasts';
import { friendsChanged } from '@spotter/domain/friends/broadcasts';
import { useEffect } from 'react';
import { invalidate } from '@/platform/data/queries';
import { useBroadcast } from '@/platform/server/broadcasts';
import { useOnline } from '@/platform/server/online';
import { followCarrier } from './carrier';
import { dropMessage, receiveMessage, receiveTyping, refreshConversations } from './incoming';

const refreshAll = () =>
  invalidate(
    'GET /conversations',
    'GET /conversations/unread',
    'GET /conversations/:id',
    'GET /conversations/:id/messages',
  );

/** Keeps conversations current while a member is signed in, whichever screen is open. */
export function FollowChat() {
  const online = useOnline();
  useBroadcast(messageAdded, receiveMessage);
  useBroadcast(messageRemoved, (message) => {
    dropMessage(message);
    return refreshConversations();
  });
  useBroadcast(typingStarted, ({ conversationId, memberId }) => receiveTyping(conversationId, memberId));
  useBroadcast(conversationsChanged, refreshAll);
  // A friend's chat is no request.
  useBroadcast(friendsChanged, refreshAll);

  useEffect(() => (online ? followCarrier() : undefined), [online]);
  return null;
}
