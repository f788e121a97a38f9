import { MINUTE_MS } from '@spotter/domain/time/units';
import Clock from 'lucide-react-native/icons/clock';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { Notice } from '@/ui/status/notice';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';
import type { MatchedDay } from './use-day';

const NOTICEABLE_MS = MINUTE_MS;

/** What to do next, or what has become of the camera's clock. */
export function DayNotice({ day }: { day: MatchedDay }) {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const { board, clock, doubted } = day;

  if (!board.isEnabled) return <Notice text={t('chooseAirport')} />;
  if (!board.data) {
    const retry = <Button variant="text" label={common('retry')} onPress={() => board.refetch()} />;
    if (board.isPaused) return <Notice text={t('offlineMovements')} />;
    if (board.error) return <Notice tone="danger" text={errorText(board.error)} action={retry} />;
    return <Notice text={t('loadingMovements')} />;
  }
  if (board.data.movements.length === 0) return <Notice text={t('noMovements')} />;
  const { correctionMs, doubt } = clock;
  if (doubt && doubted) {
    const errorMs = doubt.correctionMs;
    return (
      <VStack gap="xs">
        <Notice icon={Clock} text={t('parked', { registration: doubted })} />
        {errorMs !== null && (
          <Button
            variant="text"
            label={t(errorMs < 0 ? 'agreeFast' : 'agreeSlow', { span: format.duration(Math.abs(errorMs)) })}
            onPress={() => day.agreeToClock(errorMs)}
          />
        )}
      </VStack>
    );
  }
  if (Math.abs(correctionMs) < NOTICEABLE_MS)
    return <Notice icon={Clock} text={t(clock.isChecked ? 'clockRight' : 'confirmFirst')} />;
  const span = format.duration(Math.abs(correctionMs));
  return (
    <VStack gap="xs">
      <Notice icon={Clock} text={t(correctionMs < 0 ? 'clockFast' : 'clockSlow', { span })} />
      {day.hasAgreed && <Button variant="text" label={t('disagree')} onPress={() => day.agreeToClock(0)} />}
    </VStack>
  );
}
