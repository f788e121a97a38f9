import { placeInOutbox } from '../data/changes';
import { defineFormat } from '../storage/record-store';
import type { StoredItem } from './item';

export const outboxFormat = defineFormat<StoredItem>('outbox', [
  // Format 1 noted an upload's end and not its start, so any of them may have begun.
  ({ handedOver: _, ...item }: StoredItem & { handedOver?: boolean }) => ({
    ...item,
    begun: Boolean(item.uploads),
  }),
  // An item named its own lane and what it changes. Now its endpoint declares both.
  ({ invalidates: _, ...item }: StoredItem & { invalidates?: unknown }) => ({
    ...item,
    ...(item.call && placeInOutbox(item.call)),
  }),
  // A call had nothing by which the server could tell its repeat.
  ({ call, ...item }: StoredItem) => ({
    ...item,
    ...(call && { call: { ...call, changeId: `${item.id}:${item.createdAt}` } }),
  }),
  // The edit of a comment was a PUT, which would bring the comment back if it has been deleted since.
  (item: StoredItem) => {
    const { call, meta } = item;
    if (call?.key !== 'PUT /comments/:id' || (meta as { isNew?: boolean } | undefined)?.isNew !== false)
      return item;
    const { postId, body } = call.request.body;
    return {
      ...item,
      meta: postId,
      call: { ...call, key: 'PATCH /comments/:id', request: { ...call.request, body: { body } } },
    };
  },
]);
