import { useState } from 'react';
import { isOnline } from '@/platform/server/online';
import { useColors } from '../theme/theme';
import { RefreshControl } from './refresh-control';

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
