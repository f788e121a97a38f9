import { scanFinished } from '@spotter/domain/sightings/broadcasts';
import type { SourceHealth } from '@spotter/domain/sightings/endpoints';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useBroadcast } from '@/platform/server/broadcasts';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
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
    'demo-receiver': t('demoReceiver'),
    file: t('file'),
    receiver: t('receiver'),
    aerodatabox: 'AeroDataBox',
    lufthansa: 'Lufthansa',
  };
  const lines = [
    `${t(kind)} · ${t('counts', { flights: format.number(flights), withRegistration: format.number(withRegistration) })}`,
    succeededAt ? t('succeeded', { time: format.dateTime(succeededAt) }) : t('never'),
    state === 'failing' && triedAt && t('tried', { time: format.dateTime(triedAt) }),
    kind === 'live' &&
      pausedUntil &&
      Date.parse(pausedUntil) > now &&
      t('paused', { time: format.when(pausedUntil) }),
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

/** `children` stand below the sources. */
export function SourcesScreen({ children }: { children?: ReactNode }) {
  const t = useTexts();
  const sources = useApiQuery('GET /admin/flight-sources', {}, { persist: false });
  const scan = useApiMutation('POST /admin/scan', { onSuccess: () => toast.info(t('queued')) });
  useBroadcast(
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
      onlyText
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
      {children}
    </Screen>
  );
}
