import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '@/platform/api';
import { invalidate } from '@/platform/queries';

export const markRead = (ids?: string[]) =>
  api('POST /notifications/read', { body: { ids } }).then(
    () => invalidate('GET /notifications/unread'),
    // It stays unread, and is marked the next time that it is shown.
    () => {},
  );

/** What is read sends no push, so a tab in the background must read nothing. */
export const isAppInFront = () => focusManager.isFocused();

/** Marks what a screen shows as read, while that screen is in front. */
export function useMarkRead(shown: { id: string; read: boolean }[] = [], { andOlder = false } = {}) {
  const inFront = useSyncExternalStore(focusManager.subscribe, isAppInFront);
  const focused = useIsFocused() && inFront;
  const unread = shown.flatMap(({ id, read }) => (read ? [] : id)).join();
  useEffect(() => {
    if (focused && unread) void markRead(andOlder ? undefined : unread.split(','));
  }, [focused, unread, andOlder]);
}
