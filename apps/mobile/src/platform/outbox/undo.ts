import type { ApiKey } from '@spotter/domain/api/client';
import type { Call, StoredItem } from './item';

/** The calls that always make something new, each with the call that takes it away again. */
const UNDONE_BY: Partial<Record<ApiKey, ApiKey>> = {
  'PUT /posts/:id': 'DELETE /posts/:id',
  'PUT /comments/:id': 'DELETE /comments/:id',
  'PUT /spots/:id': 'DELETE /spots/:id',
  'PUT /tips/:id': 'DELETE /tips/:id',
  'PUT /messages/:id': 'DELETE /messages/:id',
  'PUT /direct-messages/:id': 'DELETE /messages/:id',
  'PUT /attachments/:id': 'DELETE /attachments/:id',
};

const UNDO = 'undo:';

/** Features do not list this lane as their own, and their lane waits for it. */
export const undoLaneOf = (lane: string) => UNDO + lane;
export const isUndo = ({ lane }: StoredItem) => lane.startsWith(UNDO);

/** What the server may already hold of an item, last things first. */
export const undoCallsOf = ({ uploads = [], call }: StoredItem) =>
  [call, ...uploads.map(({ start }) => start)].flatMap((made) => {
    const key = made && UNDONE_BY[made.key];
    return key ? ({ key, request: { params: (made.request as { params: object }).params } } as Call) : [];
  });

export const undoItemsOf = (item: StoredItem, createdAt: number): StoredItem[] =>
  undoCallsOf(item).map((call, index) => ({
    id: `${UNDO}${item.id}:${index}`,
    lane: undoLaneOf(item.lane),
    label: item.label,
    call,
    createdAt: createdAt + index,
    attempts: 0,
    error: null,
    failed: false,
  }));
