import { SPOTTER_NAME } from '@spotter/domain/lounge/endpoints';
import Moon from 'lucide-react-native/icons/moon';
import { useFormat } from '@/platform/format';
import { useNow } from '@/platform/use-now';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { VStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useTexts } from './texts';

export function Countdown({ opensAt }: { opensAt: string }) {
  const t = useTexts();
  const format = useFormat();
  const left = Math.max(0, Date.parse(opensAt) - useNow(1000));
  return (
    <VStack align="center" gap="lg" style={{ paddingVertical: 3 * space.xxl }}>
      <Icon icon={Moon} color="accent" size={40} />
      <Text center variant="headline">
        {t('opensIn', { time: format.time(opensAt) })}
      </Text>
      <Text role="timer" variant="board" mono>
        {new Date(left).toISOString().slice(11, 19)}
      </Text>
      <Text center color="muted">
        {t('about', { name: SPOTTER_NAME })}
      </Text>
      <Button variant="secondary" label={t('toToday')} href="/today" />
    </VStack>
  );
}
