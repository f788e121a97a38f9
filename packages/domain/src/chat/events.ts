import { liveEvent } from '../api/live-event.ts';
import type { Message } from './endpoints.ts';

/** New or edited. The lounge's messages go to its shared topic, all others to each recipient. */
export const messageAdded = liveEvent<Message>('message-added');
export const messageRemoved = liveEvent<{ id: string }>('message-removed');
export const typingStarted = liveEvent<{ conversationId: string; memberId: string }>('typing-started');
export const conversationsChanged = liveEvent<Record<string, never>>('conversations-changed');
