import { useLocalSearchParams } from 'expo-router';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { isNotFound } from '@/platform/language/error-text';
import { Button } from '@/ui/controls/button';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { EmptyState, StateView } from '@/ui/status/state-view';
import { useTexts } from './texts';
import { TipCard } from './tip-card';

export function TipScreen() {
  const t = useTexts();
  const exit = useExit();
  const { id } = useLocalSearchParams<{ id: string }>();
  useRefreshAfterScan('GET /tips/:id');
  const query = useApiQuery('GET /tips/:id', { params: { id } });
  return (
    <Screen title={t('tip')} onRefresh={query.refetch}>
      {isNotFound(query.error) ? (
        <EmptyState text={t('gone')} action={{ label: t('channels'), href: '/channels' }} />
      ) : (
        <StateView query={query}>
          {(tip) => (
            <VStack>
              <TipCard tip={tip} onGone={() => exit.back(`/channel/${tip.airport}`)} />
              {!!tip.sightingId && <Button label={t('toFlight')} href={`/flight/${tip.sightingId}`} />}
              <Button
                variant="secondary"
                label={t('channel', { airport: tip.airport })}
                href={`/channel/${tip.airport}`}
              />
            </VStack>
          )}
        </StateView>
      )}
    </Screen>
  );
}
