import { weekQuery } from '@spotter/domain/spots/forecast/week';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreferences } from '@/platform/device/preferences';
import { useMe } from '@/platform/session/me';

/** A link such as `/week?airports=FRA,MUC` decides, else the member's last choice, else the server. */
export function useWeekAirports() {
  const { id: owner } = useMe();
  const link = useLocalSearchParams<{ airports?: string }>();
  const kept = usePreferences(({ week }) => (week?.owner === owner ? week.airports : undefined));
  const linked = weekQuery.safeParse({ airports: link.airports?.toUpperCase() }).data?.airports;

  function choose(codes: string[]) {
    const airports = [...new Set(codes)].join();
    usePreferences.setState({ week: { owner, airports } });
    router.setParams({ airports });
  }
  return [linked ?? kept, choose] as const;
}
