import type { SourceHealth } from '@spotter/domain/sightings/endpoints';
import { scanFinished } from '@spotter/domain/sightings/events';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useFormat } from '@/platform/format';
import { useLiveEvent } from '@/platform/live';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { useNow } from '@/platform/use-now';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { HStack, VStack } from '@/ui/stack';
import { StateView } from '@/ui/state-view';
import { Text } from '@/ui/text';
import { useTexts } from './sources-texts';

function stateOf({ triedAt, succeededAt, problems }: SourceHealth) {
  if (!succeededAt || succeededAt !== triedAt) return 'failing';
  return problems.length > 0 ? 'impaired' : 'healthy';
}

function SourceCard({ source }: { source: SourceHealth }) {
  const t = useTexts();
  const format = useFormat();
  const now = useNow();
  const { name, kind, flights, withRegistration, triedAt, succeededAt, pausedUntil, problems } = source;
  const state = stateOf(source);
  const titles: Record<string, string> = {
    demo: t('demo'),
    'demo-positions': t('demoPositions'),
    file: t('file'),
    receiver: t('receiver'),
    aerodatabox: 'AeroDataBox',
  };
  const lines = [
    `${t(kind)} · ${t('counts', { flights: format.number(flights), withRegistration: format.number(withRegistration) })}`,
    succeededAt ? t('succeeded', { time: format.dateTime(succeededAt) }) : t('never'),
    state === 'failing' && triedAt && t('tried', { time: format.dateTime(triedAt) }),
    kind === 'live' &&
      pausedUntil &&
      Date.parse(pausedUntil) > now &&
      t('paused', { time: format.time(pausedUntil) }),
  ];
  return (
    <Card>
      <HStack wrap justify="space-between">
        <Text variant="headline">{titles[name] ?? name}</Text>
        <Badge tone={state === 'healthy' ? 'accent' : 'danger'} label={t(state)} />
      </HStack>
      <Text color="muted">{lines.filter(Boolean).join('\n')}</Text>
      {problems.length > 0 && (
        <Text variant="caption" mono selectable color="danger">
          {problems.join('\n')}
        </Text>
      )}
    </Card>
  );
}

export function SourcesScreen() {
  const t = useTexts();
  const sources = useApiQuery('GET /admin/flight-sources', {}, { persist: false });
  const scan = useApiMutation('POST /admin/scan', { onSuccess: () => toast.info(t('queued')) });
  useLiveEvent(
    scanFinished,
    () => {
      if (!scan.isIdle) toast.success(t('finished'));
      scan.reset();
      void sources.refetch();
    },
    'community',
  );
  return (
    <Screen
      title={t('title')}
      onRefresh={sources.refetch}
      footer={
        sources.data && (
          <Button
            icon={RefreshCw}
            label={t('scanNow')}
            loading={scan.isPending}
            onPress={() => scan.mutate({})}
          />
        )
      }
    >
      <StateView query={sources} empty={{ text: t('none') }}>
        {(list) => (
          <VStack>
            {list.map((source) => (
              <SourceCard key={source.name} source={source} />
            ))}
            <Text variant="caption" color="muted">
              {t('rhythm')}
            </Text>
          </VStack>
        )}
      </StateView>
    </Screen>
  );
}
