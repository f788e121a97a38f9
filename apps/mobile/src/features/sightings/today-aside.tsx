import { Button } from '@/ui/controls/button';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { StateView } from '@/ui/status/state-view';
import { useNextHighlights } from './queries';
import { SightingRow } from './sighting-row';
import { useTexts } from './texts';

const SHOWN = 5;

export default function TodayAside() {
  const t = useTexts();
  const { query, sightings } = useNextHighlights(SHOWN);
  return (
    <Section title={t('today')} aside={<Button variant="text" label={t('seeAll')} href="/today" />}>
      <StateView
        query={query}
        isEmpty={() => sightings.length === 0}
        empty={{
          compact: true,
          text: t('nothingToday'),
          action: { label: t('createAlert'), variant: 'secondary', href: '/alerts/new' },
        }}
      >
        {() => (
          <VStack gap="none">
            {sightings.map((sighting) => (
              <SightingRow key={sighting.id} sighting={sighting} />
            ))}
          </VStack>
        )}
      </StateView>
    </Section>
  );
}
