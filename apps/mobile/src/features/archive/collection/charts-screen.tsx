import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { Bar } from './bar';
import { groupName } from './own-lists';
import { useTexts } from './texts';

const CHARTED_TYPES = 8;

function Chart({ title, bars }: { title: string; bars: { label: string; count: number }[] }) {
  const format = useFormat();
  const most = Math.max(...bars.map(({ count }) => count));
  if (bars.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        <VStack>
          {bars.map(({ label, count }, index) => (
            <VStack key={index} gap="xs">
              <HStack justify="space-between">
                <Text>{label}</Text>
                <Text mono strong>
                  {format.number(count)}
                </Text>
              </HStack>
              <Bar share={count / most} />
            </VStack>
          ))}
        </VStack>
      </Card>
    </Section>
  );
}

export function ChartsScreen() {
  const t = useTexts();
  const summary = useApiQuery('GET /collection/summary');
  const types = useApiQuery('GET /collection/groups', { query: { by: 'type' } }).data ?? [];
  const byType = types
    .slice(0, CHARTED_TYPES)
    .map(({ code, words, aircraft }) => ({ label: groupName('type', code, words), count: aircraft }));
  return (
    <Screen title={t('charts')}>
      <StateView
        query={summary}
        isEmpty={({ byYear }) => byYear.length === 0}
        empty={{ text: t('empty'), action: { label: t('toLogbook'), href: '/logbook' } }}
      >
        {({ byYear, byAirport }) => (
          <>
            <Chart title={t('byYear')} bars={byYear} />
            <Chart title={t('byAirport')} bars={byAirport} />
            <Chart title={t('byType')} bars={byType} />
            <Button variant="secondary" label={t('toLogbook')} href="/logbook" />
          </>
        )}
      </StateView>
    </Screen>
  );
}
