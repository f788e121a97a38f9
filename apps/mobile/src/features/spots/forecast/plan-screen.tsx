import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { PLAN_DAYS_AHEAD, type DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { berlinDayOf, berlinHour } from '@spotter/domain/time/berlin';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { isNotFound } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Screen } from '@/ui/layout/screen';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { PlanFlights } from './plan-flights';
import { PlanSpots } from './plan-spots';
import { PlanUsual } from './plan-usual';
import { PlanWeather } from './plan-weather';
import { OutlookCredit } from './spell-parts';
import { useTexts } from './texts';
import { useSavedPlan } from './use-saved-plan';

function DayChips({ days, chosen }: { days: string[]; chosen: string }) {
  const t = useTexts();
  const format = useFormat();
  return (
    <ChipRow wrap>
      {days.map((day, ahead) => (
        <Chip
          key={day}
          label={ahead === 0 ? t('today') : `${format.weekday(day)} ${Number(day.slice(8))}`}
          selected={day === chosen}
          onPress={() => router.setParams({ day })}
        />
      ))}
      <Chip icon={CalendarRange} label={t('compareWeek')} href="/week" />
    </ChipRow>
  );
}

function Plan({ plan }: { plan: DayPlan }) {
  const t = useTexts();
  const format = useFormat();
  const { daylight, timeZone, madeAt, stints, entries } = plan;
  const simulated = [...stints, ...entries.map(({ advice }) => advice)].some(
    ({ weather }) => weather?.simulated,
  );
  return (
    <>
      <PlanWeather plan={plan} />
      {daylight && daylight.to > madeAt && <PlanSpots plan={plan} />}
      <PlanFlights plan={plan} />
      <PlanUsual plan={plan} />
      <Text variant="caption" color="muted">
        {t('planNote', { time: format.dateTime(madeAt, timeZone) })} {simulated && t('planSimulated')}
      </Text>
      {!simulated && <OutlookCredit />}
    </>
  );
}

export function PlanScreen() {
  const t = useTexts();
  const format = useFormat();
  const now = new Date(useNow());
  const link = useLocalSearchParams<{ airport: string; day?: string }>();
  const airport = link.airport.toUpperCase();
  const days = Array.from({ length: PLAN_DAYS_AHEAD + 1 }, (_, ahead) =>
    berlinDayOf(berlinHour(now, 12, ahead)),
  );
  const day = days.find((each) => each === link.day) ?? berlinDayOf(now);

  useRefreshAfterScan('GET /airports/:airport/plan');
  const query = useApiQuery('GET /airports/:airport/plan', { params: { airport }, query: { day } });
  const { saved, save, remove } = useSavedPlan(airport, day, query.data);
  const { error, isPaused, refetch } = query;
  const data = query.data ?? saved;
  const button = saved
    ? { icon: Check, label: t('savedOffline'), onPress: remove }
    : { icon: Download, label: t('saveOffline'), onPress: save, disabled: !data };

  return (
    <Screen
      title={t('planOf', { airport })}
      subtitle={format.city(regionalAirport(airport)?.city)}
      onRefresh={refetch}
      footer={!isNotFound(error) && <Button variant="secondary" {...button} />}
    >
      {!isNotFound(error) && <DayChips days={days} chosen={day} />}
      <StateView query={{ data, error, isPaused, refetch }}>{(plan) => <Plan plan={plan} />}</StateView>
    </Screen>
  );
}
