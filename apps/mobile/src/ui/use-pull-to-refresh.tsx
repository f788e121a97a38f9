import { useState } from 'react';
import { isOnline } from '@/platform/online';
import { RefreshControl } from './refresh-control';
import { useColors } from './theme';

/** Spins only for a pull, not for a refetch in the background. */
export function usePullToRefresh(refresh?: () => unknown) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  async function onRefresh() {
    if (!isOnline()) return;
    setRefreshing(true);
    await Promise.allSettled([refresh?.()]);
    setRefreshing(false);
  }

  return <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.muted} />;
}
