import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import { recordStore } from '@/platform/storage/record-store';
import { planFormat } from './plan-format';

/** A copy of a plan that stays until its day is over, unlike the cache. It follows each newer plan. */
export function useSavedPlan(airport: string, day: string, fresh: DayPlan | undefined) {
  const memberId = useMe().id;
  const id = `${airport}-${day}`;
  const store = recordStore(planFormat, memberId);
  const { data: plans, refetch } = useQuery({
    queryKey: ['saved plans', memberId],
    async queryFn() {
      const all = await store.all();
      for (const plan of all) if (plan.day < berlinDayOf(new Date())) await store.remove(plan.id);
      return all;
    },
    networkMode: 'always',
    meta: { persist: false },
  });
  const saved = plans?.find((plan) => plan.id === id);
  const afterwards = (write: Promise<void>) => write.then(() => refetch(), toast.error);
  const save = () => fresh && afterwards(store.put({ ...fresh, id }));

  const newer = saved && fresh && saved.madeAt < fresh.madeAt ? fresh : undefined;
  const update = useEffectEvent(save);
  useEffect(() => {
    if (newer) void update();
  }, [newer]);

  return { saved, save, remove: () => afterwards(store.remove(id)) };
}
