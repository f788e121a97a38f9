import { useEffect } from 'react';
import { api } from '@/platform/api';
import { invalidate } from '@/platform/queries';
import { useInSight } from '@/platform/use-in-sight';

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
