import { SPOTTER_NAME } from '@spotter/domain/lounge/endpoints';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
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
