import type { Channel } from '@spotter/domain/tips/endpoints';
import { router } from 'expo-router';
import { AirportPicker } from '@/features/aircraft';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { ChannelRow } from './channel-row';
import { useTexts } from './texts';

function Channels({ title, channels }: { title: string; channels: Channel[] }) {
  if (channels.length === 0) return null;
  return (
    <Section title={title}>
      <Card list>
        {channels.map((channel) => (
          <ChannelRow key={channel.airport} channel={channel} />
        ))}
      </Card>
    </Section>
  );
}

export function ChannelsScreen() {
  const t = useTexts();
  useRefreshAfterScan('GET /channels');
  const query = useApiQuery('GET /channels');
  return (
    <Screen title={t('channels')} onRefresh={query.refetch}>
      <Text color="muted">{t('followHint')}</Text>
      <StateView query={query}>
        {(channels) => (
          <VStack gap="lg">
            <Channels title={t('followed')} channels={channels.filter(({ following }) => following)} />
            <Channels title={t('moreChannels')} channels={channels.filter(({ following }) => !following)} />
          </VStack>
        )}
      </StateView>
      <AirportPicker
        watched
        label={t('otherAirport')}
        value={null}
        onChange={(airport) => airport && router.push(`/channel/${airport}`)}
      />
    </Screen>
  );
}
