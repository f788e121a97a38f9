import type { Comment } from '@spotter/domain/posts/post';
import { newId } from '@/platform/data/new-id';
import { invalidate } from '@/platform/data/queries';
import { call, enqueue, onSent, useOutbox } from '@/platform/outbox';
import { api } from '@/platform/server/api';
import { changeCachedPost } from './cache';

const LANE = 'comment:';

export interface UnsentComment {
  id: string;
  body: string;
  isNew: boolean;
}

const count = (postId: string, change: number) =>
  changeCachedPost(postId, ({ commentCount }) => ({ commentCount: Math.max(0, commentCount + change) }));

onSent(({ lane, meta }) => {
  if (lane.startsWith(LANE) && (meta as UnsentComment).isNew) count(lane.slice(LANE.length), 1);
});

export const useUnsentComments = (postId: string) => useOutbox<UnsentComment>(LANE + postId);

export function sendComment(postId: string, body: string, editedId?: string) {
  const id = editedId ?? newId();
  return enqueue({
    lane: LANE + postId,
    label: body.slice(0, 60),
    meta: { id, body, isNew: !editedId } satisfies UnsentComment,
    call: call('PUT /comments/:id', { params: { id }, body: { postId, body } }),
    invalidates: ['GET /posts/:id/comments', 'GET /posts/:id'],
  });
}

export async function deleteComment({ id, postId }: Comment) {
  await api('DELETE /comments/:id', { params: { id } });
  count(postId, -1);
  await invalidate('GET /posts/:id/comments');
}
