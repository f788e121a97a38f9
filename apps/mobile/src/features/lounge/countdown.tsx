import { SPOTTER_NAME } from '@spotter/domain/lounge/endpoints';
import { useFormat } from '@/platform/format';
import { useNow } from '@/platform/use-now';
import { AircraftIllustration } from '@/ui/aircraft-illustration';
import { Button } from '@/ui/button';
import { Photo } from '@/ui/photo';
import { VStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

const DUSK = { typeIcao: 'A388', phase: 'landing', sky: 'dusk', width: 800, height: 450 } as const;

export function Countdown({ opensAt }: { opensAt: string }) {
  const t = useTexts();
  const format = useFormat();
  const left = Math.max(0, Date.parse(opensAt) - useNow(1000));
  return (
    <VStack align="center" gap="lg">
      <Photo
        aspectRatio={16 / 9}
        radius="card"
        fallback={<AircraftIllustration {...DUSK} />}
        style={{ width: '100%' }}
      />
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
