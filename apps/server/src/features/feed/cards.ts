import type { FeedCardType } from '@spotter/domain/feed/endpoints';
import type { DB } from '../../core/database/tables.generated.ts';

/** Each table has `id`, `author_id`, `moderation`, `created_at` and an index on `(created_at, id)`. */
// prettier-ignore
export const CARD_TABLES: Partial<Record<FeedCardType, keyof DB>> = {
  poll: 'polls',
  thread: 'threads',
};
