import { isNight } from '@spotter/domain/notifications/night';
import { useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';

/** While night mode holds alerts back, the time at which it ends. */
export function useNightEnd() {
  const time = useFormat().time(useNow());
  const { data } = useApiQuery('GET /notifications/settings');
  return data && isNight(data, time) ? data.nightEnd : undefined;
}
