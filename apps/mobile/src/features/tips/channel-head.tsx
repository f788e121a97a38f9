import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Channel } from '@spotter/domain/tips/endpoints';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import { askForPush } from '@/features/notifications';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { queueWrite } from '@/platform/outbox';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Columns } from '@/ui/layout/columns';
import { HStack, VStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

function Figure({ count, label }: { count: number; label: string }) {
  return (
    <VStack gap="none">
      <Text variant="section" mono>
        {useFormat().number(count)}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </VStack>
  );
}

export function ChannelHead({ channel }: { channel: Channel }) {
  const t = useTexts();
  const format = useFormat();
  const { airport, following, followers, outNow, comingTips } = channel;

  async function toggle() {
    const key = following ? 'DELETE /channels/:airport/follow' : 'PUT /channels/:airport/follow';
    await queueWrite(key, { params: { airport } }, { label: t('channel', { airport }) });
    if (!following) await askForPush();
  }

  return (
    <Card>
      <HStack wrap justify="space-between">
        <VStack gap="none">
          <Text variant="board">{airport}</Text>
          <Text color="muted">{format.city(regionalAirport(airport)?.city)}</Text>
        </VStack>
        <Button
          compact
          variant={following ? 'secondary' : 'primary'}
          icon={following ? Check : BellPlus}
          label={t(following ? 'following' : 'follow')}
          onPress={() => toggle().catch(toast.error)}
        />
      </HStack>
      <Columns>
        <Figure count={outNow} label={t('outNow')} />
        <Figure count={comingTips} label={t('comingTips', { count: comingTips })} />
        <Figure count={followers} label={t('followers', { count: followers })} />
      </Columns>
      {!following && (
        <Text variant="caption" color="muted">
          {t('followHint')}
        </Text>
      )}
    </Card>
  );
}
