import type { Stream } from '@spotter/domain/streams/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Radio from 'lucide-react-native/icons/radio';
import { useFormat } from '@/platform/language/format';
import { setSwitch } from '@/platform/outbox/switch';
import { IconButton } from '@/ui/controls/icon-button';
import { DateTile } from '@/ui/dates/date-tile';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { Player } from './player';
import { useStreams } from './queries';
import { useTexts } from './texts';

function ReminderButton({ stream: { id, title, reminded } }: { stream: Stream }) {
  const t = useTexts();
  const toggle = () => setSwitch('/streams/:id/reminder', id, !reminded, t('remind', { title }));
  return (
    <IconButton
      icon={Bell}
      label={t(reminded ? 'stopReminding' : 'remind', { title })}
      filled={reminded}
      color={reminded ? 'accent' : undefined}
      onPress={toggle}
    />
  );
}

function StreamList({ title, streams }: { title: string; streams: Stream[] }) {
  const t = useTexts();
  const format = useFormat();
  if (streams.length === 0) return null;
  return (
    <Section title={title}>
      <Card list>
        {streams.map((stream) => (
          <Row
            key={stream.id}
            leading={<DateTile instant={stream.startsAt} />}
            title={stream.title}
            subtitle={format.dateTime(stream.startsAt)}
            badge={stream.state === 'live' && <Badge tone="live" label={t('badge')} />}
            action={stream.state === 'scheduled' && <ReminderButton stream={stream} />}
            onPress={stream.state === 'scheduled' ? undefined : () => router.setParams({ stream: stream.id })}
          />
        ))}
      </Card>
    </Section>
  );
}

function Programme({ streams }: { streams: Stream[] }) {
  const t = useTexts();
  const { stream: chosen } = useLocalSearchParams<{ stream?: string }>();
  // A planned stream has nothing to play yet, so a link to it leaves it in the schedule with its time and bell.
  const shown =
    streams.find(({ id, state }) => id === chosen && state !== 'scheduled') ??
    streams.findLast(({ state }) => state === 'live');
  const others = streams.filter((stream) => stream !== shown);
  return (
    <VStack gap="xl">
      {shown && (
        <VStack>
          <Player key={shown.id} stream={shown} />
          <HStack wrap>
            <Badge
              tone={shown.state === 'live' ? 'live' : 'neutral'}
              icon={Radio}
              label={t(shown.state === 'live' ? 'badge' : shown.state)}
            />
            <Text variant="headline">{shown.title}</Text>
          </HStack>
        </VStack>
      )}
      <StreamList title={t('schedule')} streams={others.filter(({ state }) => state !== 'ended')} />
      <StreamList title={t('replays')} streams={others.filter(({ state }) => state === 'ended').reverse()} />
    </VStack>
  );
}

export function WatchScreen() {
  const t = useTexts();
  const query = useStreams();
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <StateView
        query={query}
        empty={{ icon: Radio, text: t('empty'), action: { label: t('toToday'), href: '/today' } }}
      >
        {(streams) => <Programme streams={streams} />}
      </StateView>
    </Screen>
  );
}
