import { defineBroadcast } from '../api/broadcast.ts';
import type { Message } from './endpoints.ts';

/** New or edited. The lounge's messages go to its shared topic, all others to each recipient. */
export const messageAdded = defineBroadcast<Message>('message-added', 'GET /messages/:id');
export const messageRemoved = defineBroadcast<{ id: string }>('message-removed');
export const typingStarted = defineBroadcast<{ conversationId: string; memberId: string }>('typing-started');
export const conversationsChanged = defineBroadcast<Record<string, never>>('conversations-changed');
