import type { Comment } from '@spotter/domain/posts/post';
import { newId } from '@/platform/data/new-id';
import { queueWrite, useOutbox, type OutboxItem } from '@/platform/outbox';

export interface UnsentComment {
  id: string;
  body: string;
  item: OutboxItem;
}

const named = (body: string) => ({ label: body.slice(0, 60) });

export const sendComment = (postId: string, body: string, editedId?: string) =>
  editedId
    ? queueWrite(
        'PATCH /comments/:id',
        { params: { id: editedId }, body: { body } },
        { ...named(body), meta: postId },
      )
    : queueWrite('PUT /comments/:id', { params: { id: newId() }, body: { postId, body } }, named(body));

export const deleteComment = ({ id, body }: Comment) =>
  queueWrite('DELETE /comments/:id', { params: { id } }, named(body));

/** The words below a post that the server has not confirmed. */
export const useUnsentComments = (postId: string) =>
  useOutbox('comments').flatMap((item): UnsentComment[] => {
    const { call } = item;
    const isHere =
      (call?.key === 'PUT /comments/:id' && call.request.body.postId === postId) ||
      (call?.key === 'PATCH /comments/:id' && item.meta === postId);
    return isHere ? [{ id: call.request.params.id, body: call.request.body.body, item }] : [];
  });
