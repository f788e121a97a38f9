import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/platform/me';
import { recordStore } from '@/platform/storage/record-store';
import { toast } from '@/platform/toast';

/** A copy of an airport's plan that stays until it is removed, unlike the cache. It follows each newer plan. */
export function useSavedPlan(airport: string, fresh: DayPlan | undefined) {
  const memberId = useMe().id;
  const store = recordStore<DayPlan & { id: string }>('plans', memberId);
  const { data: saved, refetch } = useQuery({
    queryKey: ['saved plan', memberId, airport],
    queryFn: async () => (await store.all()).find(({ id }) => id === airport) ?? null,
    networkMode: 'always',
    meta: { persist: false },
  });
  const afterwards = (write: Promise<void>) => write.then(() => refetch(), toast.error);
  const save = () => fresh && afterwards(store.put({ ...fresh, id: airport }));

  const outdated = saved && fresh && saved.madeAt < fresh.madeAt;
  const update = useEffectEvent(save);
  useEffect(() => {
    if (outdated) void update();
  }, [outdated]);

  return { saved: saved ?? undefined, save, remove: () => afterwards(store.remove(airport)) };
}
