import { regionalAirport, regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import { receptionLevel, type ReceptionLevel } from '@spotter/domain/receivers/receiver';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { InsetMap, WHOLE_REGION } from '@/ui/map';
import { MapPin } from '@/ui/map/map-pin';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

const MAP_HEIGHT = 320;
/** The best reception comes last, and so lies on top of its neighbours. */
const PINNED: ReceptionLevel[] = ['approach', 'ground'];

function Reception({ heard }: { heard: { airport: string; level: ReceptionLevel }[] }) {
  const t = useTexts();
  const format = useFormat();
  const places = heard.flatMap(({ airport, level }) => {
    const place = regionalAirport(airport);
    return place ? { ...place, id: airport, level } : [];
  });
  const groups = [
    ...receptionLevel.options.map((level) => ({
      level,
      airports: places.filter((place) => place.level === level),
    })),
    {
      level: 'none' as const,
      airports: regionalAirports.filter(({ focus, code }) => focus && !places.some(({ id }) => id === code)),
    },
  ];
  return (
    <VStack>
      <InsetMap
        height={MAP_HEIGHT}
        label={t('coverage')}
        initialView={WHOLE_REGION}
        interactive={false}
        pins={PINNED.flatMap((pinned) => places.filter(({ level }) => level === pinned))}
        pinLabel={({ code, level }) => `${code}: ${t(level)}`}
        renderPin={({ code, level }) =>
          level === 'ground' ? (
            <MapPin mono label={code} tone="accent" icon={PlaneLanding} />
          ) : (
            <MapPin mono label={code} />
          )
        }
      />
      <Card>
        {groups
          .filter(({ airports }) => airports.length > 0)
          .map(({ level, airports }) => (
            <VStack key={level} gap="xs">
              <Text strong color={level === 'ground' ? 'accent' : undefined}>
                {t(level)}
              </Text>
              <Text color="muted">
                {airports.map(({ city, code }) => `${format.city(city)} (${code})`).join(', ')}
              </Text>
            </VStack>
          ))}
      </Card>
    </VStack>
  );
}

/** By airport, so that it says nothing of where a receiver stands. */
export function Coverage() {
  const t = useTexts();
  const reception = useApiQuery('GET /reception');
  return (
    <Section title={t('coverage')} aside={t('lastDay')}>
      <StateView query={reception} empty={{ compact: true, text: t('noCoverage') }}>
        {(heard) => <Reception heard={heard} />}
      </StateView>
    </Section>
  );
}
