import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { dotted } from '@spotter/domain/text/dotted';
import type { Channel } from '@spotter/domain/tips/endpoints';
import { router } from 'expo-router';
import { AirportPicker } from '@/features/aircraft';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

function Channels({ title, channels }: { title: string; channels: Channel[] }) {
  const t = useTexts();
  const format = useFormat();
  if (channels.length === 0) return null;
  return (
    <Section title={title}>
      <Card list>
        {channels.map(({ airport, comingTips: count, outNow, followers }) => (
          <Row
            key={airport}
            href={`/channel/${airport}`}
            leading={
              <Text variant="section" mono>
                {airport}
              </Text>
            }
            title={format.city(regionalAirport(airport)?.city)}
            badge={count > 0 && <Badge tone="accent" label={`${count} ${t('comingTips', { count })}`} />}
            subtitle={dotted(
              outNow > 0 && `${outNow} ${t('outNow')}`,
              followers > 0 && `${format.number(followers)} ${t('followers', { count: followers })}`,
            )}
          />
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
