import { MINUTE_MS } from '@spotter/domain/time/units';
import Clock from 'lucide-react-native/icons/clock';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/status/notice';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';
import type { useMovements } from './use-movements';

interface DayNoticeProps {
  movements: ReturnType<typeof useMovements>;
  /** Null until a movement is confirmed. */
  correctionMs: number | null;
}

const NOTICEABLE_MS = MINUTE_MS;

/** What to do next, or what has become of the camera's clock. */
export function DayNotice({ movements, correctionMs }: DayNoticeProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();

  if (!movements.isEnabled) return <Notice text={t('chooseAirport')} />;
  if (!movements.data) {
    const retry = <Button variant="text" label={common('retry')} onPress={() => movements.refetch()} />;
    if (movements.isPaused) return <Notice text={t('offlineMovements')} />;
    if (movements.error) return <Notice tone="danger" text={errorText(movements.error)} action={retry} />;
    return <Notice text={t('loadingMovements')} />;
  }
  if (movements.data.length === 0) return <Notice text={t('noMovements')} />;
  if (correctionMs === null) return <Notice icon={Clock} text={t('confirmFirst')} />;
  const verdict =
    Math.abs(correctionMs) < NOTICEABLE_MS ? 'clockRight' : correctionMs < 0 ? 'clockFast' : 'clockSlow';
  return <Notice icon={Clock} text={t(verdict, { span: format.duration(Math.abs(correctionMs)) })} />;
}
