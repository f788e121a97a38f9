import { fenceTopic, skyChanged } from '@spotter/domain/fence/broadcasts';
import { isCurrent, RENEW_MS, type Sky } from '@spotter/domain/fence/sky';
import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useInSight } from '@/platform/hooks/use-in-sight';
import { useNow } from '@/platform/hooks/use-now';
import { useBroadcast } from '@/platform/server/broadcasts';

const useRenewing = () => ({ enabled: useInSight(), staleTime: 0, refetchInterval: RENEW_MS });

export const useFence = (airport: string) =>
  useApiQuery('GET /airports/:airport/fence', { params: { airport } }, useRenewing());

/** The aircraft around an airport, and the time by the second. A screen that is out of sight gets no broadcasts. */
export function useSky(airport: string) {
  const now = useNow(1000);
  const options = useRenewing();
  const read = useApiQuery(
    'GET /airports/:airport/sky',
    { params: { airport } },
    { ...options, persist: false },
  );
  const [told, setTold] = useState<{ sky: Sky; after: number }>();
  useBroadcast(
    skyChanged,
    (sky) => setTold({ sky, after: read.dataUpdatedAt }),
    options.enabled ? fenceTopic(airport) : undefined,
  );
  // Whichever came last.
  const sky = told?.after === read.dataUpdatedAt ? told.sky : read.data;
  return { now, nearby: sky?.aircraft.filter((aircraft) => isCurrent(aircraft, now)) ?? [] };
}
