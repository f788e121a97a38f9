import type { MessageInput } from '@spotter/domain/chat/endpoints';
import { newId } from '@/platform/data/new-id';
import { queueWrite, type Upload } from '@/platform/outbox';
import { useTexts } from './texts';

export type Draft = Partial<Omit<MessageInput, 'conversationId'>>;

/** A conversation, or a member whose conversation this device does not know yet. */
export type Addressee = { conversationId: string } | { recipientId: string };

export const idOf = (to: Addressee) => ('conversationId' in to ? to.conversationId : to.recipientId);

/** `preview` stands for the message while it waits. */
export function sendMessage(to: Addressee, draft: Draft, preview: string, upload?: Upload) {
  const id = newId();
  const options = { id, uploads: upload && [upload], label: useTexts.translate('message'), meta: preview };
  return 'conversationId' in to
    ? queueWrite('PUT /messages/:id', { params: { id }, body: { ...to, ...draft } }, options)
    : queueWrite('PUT /direct-messages/:id', { params: { id }, body: { ...to, ...draft } }, options);
}
