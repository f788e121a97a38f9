import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { dotted } from '@spotter/domain/text/dotted';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Navigation from 'lucide-react-native/icons/navigation';
import Wind from 'lucide-react-native/icons/wind';
import { SightingRow } from '@/features/sightings';
import { useFormat } from '@/platform/format';
import { openDirections } from '@/platform/open-external';
import { useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StateView } from '@/ui/state-view';
import { Text } from '@/ui/text';
import { focalRange } from '../spot-facts';
import { useTexts } from './texts';
import { useSavedPlan } from './use-saved-plan';

function Standpoint({ advice: { runway, spots } }: Pick<DayPlan['entries'][number], 'advice'>) {
  const t = useTexts();
  const [best] = spots;
  const { basis, names } = runway;
  if (!best) {
    const known = basis === 'wind' || basis === 'preference' || basis === 'timetable';
    return (
      <Row
        icon={Wind}
        title={known ? t('runwayShort', { name: names[0] }) : t('runwayUnknown')}
        subtitle={t(known ? 'noSpot' : basis)}
      />
    );
  }
  const { spot, light } = best;
  return (
    <Row
      icon={Camera}
      href={`/spot/${spot.id}`}
      title={spot.name}
      subtitle={dotted(t('runwayShort', { name: best.runway }), t(light), focalRange(spot))}
      action={
        <IconButton
          icon={Navigation}
          color="accent"
          label={t('routeTo', { name: spot.name })}
          onPress={() => openDirections(spot)}
        />
      }
    />
  );
}

function Plan({ plan: { entries, timeZone, madeAt } }: { plan: DayPlan }) {
  const t = useTexts();
  const format = useFormat();
  const dayOf = ({ sighting }: DayPlan['entries'][number]) => format.day(sighting.expectedAt, timeZone);
  const simulated = entries.some(({ advice }) => advice.weather?.simulated);
  return (
    <>
      <Text variant="caption" color="muted">
        {t('planNote', { time: format.dateTime(madeAt, timeZone) })} {simulated && t('planSimulated')}
      </Text>
      {[...new Set(entries.map(dayOf))].map((day) => (
        <Section key={day} title={day}>
          {entries
            .filter((entry) => dayOf(entry) === day)
            .map(({ sighting, advice }) => (
              <Card list key={sighting.id}>
                <SightingRow sighting={sighting} />
                <Standpoint advice={advice} />
              </Card>
            ))}
        </Section>
      ))}
    </>
  );
}

export function PlanScreen() {
  const t = useTexts();
  const airport = useLocalSearchParams<{ airport: string }>().airport.toUpperCase();
  const query = useApiQuery('GET /airports/:airport/plan', { params: { airport } });
  const { saved, save, remove } = useSavedPlan(airport, query.data);
  const { error, isPaused, refetch } = query;
  const data = query.data ?? saved;
  const button = saved
    ? { icon: Check, label: t('savedOffline'), onPress: remove }
    : { icon: Download, label: t('saveOffline'), onPress: save };
  return (
    <Screen
      title={t('planOf', { airport })}
      subtitle={regionalAirport(airport)?.city}
      onRefresh={refetch}
      footer={(saved || !!data?.entries.length) && <Button variant="secondary" {...button} />}
    >
      <StateView
        query={{ data, error, isPaused, refetch }}
        isEmpty={({ entries }) => entries.length === 0}
        empty={{ text: t('planEmpty'), action: { label: t('toBoard'), href: `/board/${airport}` } }}
      >
        {(plan) => <Plan plan={plan} />}
      </StateView>
    </Screen>
  );
}
