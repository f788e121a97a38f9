import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { bestOfWeekend, WEEK_AIRPORTS, type Week } from '@spotter/domain/spots/forecast/week';
import { dotted } from '@spotter/domain/text/dotted';
import Cloud from 'lucide-react-native/icons/cloud';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plane from 'lucide-react-native/icons/plane';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { AirportSheet } from '@/features/aircraft';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { OutlookCredit, SkyIcon, useSpellWords } from './spell-parts';
import { useWeekAirports } from './use-week-airports';
import { useUsualWords, WeekGrid } from './week-grid';
import { useWeekTexts } from './week-texts';

const LEGEND = [
  [PlaneLanding, 'muted', 'legendRunway'],
  [Megaphone, 'accent', 'legendTips'],
  [Sparkles, 'livery', 'legendLiveries'],
  [Plane, 'muted', 'legendRare'],
] as const;

function BestDay({ day, weather, ...rest }: NonNullable<ReturnType<typeof bestOfWeekend>>) {
  const t = useWeekTexts();
  const format = useFormat();
  const { sky, runway } = useSpellWords()(weather);
  const city = format.city(regionalAirport(rest.airport)?.city) || rest.airport;
  return (
    <Card href={`/plan/${rest.airport}?day=${day}`}>
      <HStack gap="lg">
        <SkyIcon sky={weather.sky} size={40} />
        <VStack gap="none" grow>
          <Text variant="label" strong color="accent">
            {t('best')}
          </Text>
          <Text variant="headline">{t('bestAt', { day: format.day(day), city })}</Text>
          <Text variant="caption" color="muted">
            {dotted(sky, runway, ...useUsualWords()(rest))}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}

function AirportChips({ airports }: { airports: string[] }) {
  const t = useWeekTexts();
  const [isChoosing, setChoosing] = useState(false);
  const [, show] = useWeekAirports();
  return (
    <ChipRow wrap>
      {airports.map((code) => (
        <Chip
          key={code}
          mono
          label={code}
          onRemove={airports.length > 1 ? () => show(airports.filter((other) => other !== code)) : undefined}
        />
      ))}
      {airports.length < WEEK_AIRPORTS && (
        <Chip icon={Plus} label={t('addAirport')} onPress={() => setChoosing(true)} />
      )}
      {isChoosing && (
        <AirportSheet
          watched
          title={t('addAirport')}
          onChoose={(code) => show([...airports, code])}
          onClose={() => setChoosing(false)}
        />
      )}
    </ChipRow>
  );
}

function WeekPlan({ week }: { week: Week }) {
  const t = useWeekTexts();
  const best = bestOfWeekend(week);
  const hasWeather = week.days.some(({ airports }) => airports.some(({ weather }) => weather));
  return (
    <>
      {best ? <BestDay {...best} /> : <Notice icon={Cloud} text={t(hasWeather ? 'grey' : 'noOutlook')} />}
      <AirportChips airports={week.airports} />
      <WeekGrid week={week} best={best} />
      <VStack gap="xs">
        {LEGEND.map(([icon, color, text]) => (
          <HStack key={text}>
            <Icon icon={icon} color={color} size={14} />
            <Text variant="caption" color="muted" style={{ flexShrink: 1 }}>
              {t(text)}
            </Text>
          </HStack>
        ))}
      </VStack>
      {week.simulated ? (
        <Text variant="caption" color="muted">
          {t('simulated')}
        </Text>
      ) : (
        <OutlookCredit />
      )}
    </>
  );
}

export function WeekScreen() {
  const t = useWeekTexts();
  const [airports] = useWeekAirports();
  const week = useApiQuery('GET /week', { query: { airports } });
  return (
    <Screen title={t('title')} onRefresh={week.refetch}>
      <StateView query={week}>{(data) => <WeekPlan week={data} />}</StateView>
    </Screen>
  );
}
