import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { useNow } from '@/platform/use-now';

/** While night mode holds alerts back, the time at which it ends. */
export function useNightEnd() {
  const time = useFormat().time(useNow());
  const { data } = useApiQuery('GET /notifications/settings');
  if (!data?.nightMode) return undefined;
  const { nightStart, nightEnd } = data;
  const [hasBegun, stillLasts] = [time >= nightStart, time < nightEnd];
  return (nightStart < nightEnd ? hasBegun && stillLasts : hasBegun || stillLasts) ? nightEnd : undefined;
}
