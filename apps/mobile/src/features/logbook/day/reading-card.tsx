import CheckCheck from 'lucide-react-native/icons/check-check';
import ScanText from 'lucide-react-native/icons/scan-text';
import { errorText } from '@/platform/language/error-text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/status/notice';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';
import type { ReadingState } from './use-reading';

interface ReadingCardProps {
  state: ReadingState;
  /** Counts of the bursts that are not confirmed. */
  unread: number;
  sure: number;
  doubtful: number;
  onStart: () => void;
  onStop: () => void;
  onConfirmSure: () => void;
}

/** The offer to read the pictures, with what that sends, and the one tap for all that is sure. */
export function ReadingCard({
  state,
  unread,
  sure,
  doubtful,
  onStart,
  onStop,
  onConfirmSure,
}: ReadingCardProps) {
  const t = useTexts();
  const isOffered = state.step !== 'reading' && unread > 0;
  if (!isOffered && state.step === 'idle' && sure === 0) return null;

  return (
    <Card>
      {state.step === 'reading' && (
        <>
          <Text>{t('readingBursts', state)}</Text>
          <ProgressBar label={t('readingBursts', state)} share={state.done / state.total} />
          <Button variant="text" label={t('stopReading')} onPress={onStop} />
        </>
      )}
      {state.step === 'done' && <Text>{t('left', { count: doubtful })}</Text>}
      {state.step === 'failed' && <Notice tone="danger" text={errorText(state.error)} />}
      {sure > 0 && (
        <Button icon={CheckCheck} label={t('confirmSure', { count: sure })} onPress={onConfirmSure} />
      )}
      {isOffered && (
        <>
          <Button variant="secondary" icon={ScanText} label={t('read')} onPress={onStart} />
          <Text variant="caption" color="muted">
            {t('readHint')}
          </Text>
        </>
      )}
    </Card>
  );
}
