import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const isInForeground = () => focusManager.isFocused();

/** Whether the member can see this screen: it is on top, and the app or browser tab is in front. */
export function useInSight() {
  const inForeground = useSyncExternalStore(focusManager.subscribe, isInForeground);
  return useIsFocused() && inForeground;
}
