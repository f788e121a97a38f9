import { useEffect } from 'react';
import { write } from '@/platform/data/queries';
import { useInSight } from '@/platform/hooks/use-in-sight';

export const markRead = (ids?: string[]) =>
  write('POST /notifications/read', { body: { ids } }).catch(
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
