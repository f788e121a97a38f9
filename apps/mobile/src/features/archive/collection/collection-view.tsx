import Plane from 'lucide-react-native/icons/plane';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { Bar } from './bar';
import { AircraftList, GroupList } from './own-lists';
import { useTexts } from './texts';

const ORDERS = ['type', 'airline', 'registration'] as const;

function LiveryProgress() {
  const t = useTexts();
  const { liveriesSeen: seen = 0, liveries: total = 0 } = useApiQuery('GET /collection/summary').data ?? {};
  return (
    <Card href="/collection/liveries">
      <VStack gap="sm">
        <HStack wrap>
          <Icon icon={Sparkles} color="livery" size={18} />
          <Text strong maxFontSizeMultiplier={1.6} style={{ flexGrow: 1 }}>
            {t('liveries')}
          </Text>
          <Text mono>{total > 0 && t('progress', { seen, total })}</Text>
        </HStack>
        <Bar share={total && seen / total} color="liveryFill" />
      </VStack>
    </Card>
  );
}

export function CollectionView() {
  const t = useTexts();
  const [by, setBy] = useState<(typeof ORDERS)[number]>('type');
  const [photographed, setPhotographed] = useState(false);
  const header = (
    <>
      <LiveryProgress />
      <Card list>
        <Row icon={Plane} title={t('fleets')} subtitle={t('fleetsHint')} href="/collection/fleets" />
      </Card>
      <Section
        title={t('own')}
        aside={<Button compact variant="text" label={t('charts')} href="/collection/charts" />}
      >
        <ChipRow>
          {ORDERS.map((order) => (
            <Chip key={order} label={t(order)} selected={order === by} onPress={() => setBy(order)} />
          ))}
          <Chip
            label={t('onlyPhotographed')}
            selected={photographed}
            onPress={() => setPhotographed(!photographed)}
          />
        </ChipRow>
      </Section>
    </>
  );
  if (by === 'registration') return <AircraftList photographed={photographed} header={header} />;
  return <GroupList by={by} photographed={photographed} header={header} />;
}
