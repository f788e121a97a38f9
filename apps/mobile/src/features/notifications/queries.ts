import { useEffect } from 'react';
import { invalidate } from '@/platform/data/queries';
import { useInSight } from '@/platform/hooks/use-in-sight';
import { api } from '@/platform/server/api';

export const markRead = (ids?: string[]) =>
  api('POST /notifications/read', { body: { ids } }).then(
    () => invalidate('GET /notifications/unread'),
    // It stays unread, and is marked the next time that it is shown.
    () => {},
  );

/** Marks what a screen shows as read, while the member can see it: what is read sends no push. */
export function useMarkRead(shown: { id: string; read: boolean }[] = [], { andOlder = false } = {}) {
  const inSight = useInSight();
  const unread = shown.flatMap(({ id, read }) => (read ? [] : id)).join();
  useEffect(() => {
    if (inSight && unread) void markRead(andOlder ? undefined : unread.split(','));
  }, [inSight, unread, andOlder]);
}
