import type { MessageInput } from '@spotter/domain/chat/endpoints';
import { newId } from '@/platform/data/new-id';
import { queueWrite, type Upload } from '@/platform/outbox';
import { useTexts } from './texts';

export type Draft = Partial<Omit<MessageInput, 'conversationId'>>;

/** `preview` stands for the message while it waits.  */
export function sendMessage(conversationId: string, draft: Draft, preview: string, upload?: Upload) {
  const id = newId();
  return queueWrite(
    'PUT /messages/:id',
    { params: { id }, body: { conversationId, ...draft } },
    { id, uploads: upload && [upload], label: useTexts.translate('message'), meta: preview },
  );
}
