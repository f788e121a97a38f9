import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/platform/api';
import { invalidate } from '@/platform/queries';

export const markRead = (ids?: string[]) =>
  api('POST /notifications/read', { body: { ids } }).then(
    () => invalidate('GET /notifications/unread'),
    // It stays unread, and is marked the next time that it is shown.
    () => {},
  );

/** Marks what a screen shows as read, while that screen is in front. */
export function useMarkRead(shown: { id: string; read: boolean }[] = [], { andOlder = false } = {}) {
  const focused = useIsFocused();
  const unread = shown.flatMap(({ id, read }) => (read ? [] : id)).join();
  useEffect(() => {
    if (focused && unread) void markRead(andOlder ? undefined : unread.split(','));
  }, [focused, unread, andOlder]);
}
