import { defineFormat } from '../storage/record-store';
import type { StoredItem } from './item';

export const outboxFormat = defineFormat<StoredItem>('outbox', [
  // Format 1 noted an upload's end and not its start, so any of them may have begun.
  ({ handedOver: _, ...item }: StoredItem & { handedOver?: boolean }) => ({
    ...item,
    begun: Boolean(item.uploads),
  }),
]);
