import type { MessageInput } from '@spotter/domain/chat/endpoints';
import { newId } from '@/platform/data/new-id';
import { call, enqueue, type Upload } from '@/platform/outbox';
import { useTexts } from './texts';

export type Draft = Partial<Omit<MessageInput, 'conversationId'>>;

export const laneOf = (conversationId: string) => `chat:${conversationId}`;

/** `preview` stands for the message while it waits. A file gets its own lane, so that it holds up no text. */
export function sendMessage(conversationId: string, draft: Draft, preview: string, upload?: Upload) {
  const id = newId();
  return enqueue({
    id,
    lane: laneOf(conversationId) + (upload ? ':files' : ''),
    uploads: upload && [upload],
    call: call('PUT /messages/:id', { params: { id }, body: { conversationId, ...draft } }),
    label: useTexts.translate('message'),
    meta: preview,
  });
}
