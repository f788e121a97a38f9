import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/status/notice';
import { EmptyState } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { UndoButton } from '../import/earlier-imports';
import { LeftOutFiles } from './left-out';
import { ProgressCard } from './progress-card';
import { useTexts } from './texts';
import type { FolderImport } from './use-folder-import';

interface FolderProgressProps {
  run: FolderImport;
  name: string;
  onResume: () => void;
  onLeave: () => void;
}

/** The running import, and then its result with the undo. */
export function FolderProgress({ run, name, onResume, onLeave }: FolderProgressProps) {
  const t = useTexts();
  const { counted } = useFormat();
  const { step, done, total, lines, copies, unreadable, trouble, noRoom } = run.sent;
  const undo = lines + copies > 0 && (
    <UndoButton
      id={run.id}
      name={name}
      hasPhotos
      variant="secondary"
      onUndone={() => run.forget().then(onLeave)}
    />
  );

  if (run.status === 'done') {
    const outcome = [copies > 0 && t('copied', counted(copies)), lines > 0 && t('logged', counted(lines))];
    return (
      <>
        <EmptyState icon={CircleCheck} text={outcome.filter(Boolean).join(' ') || t('nothingNew')} />
        {!!noRoom && (
          <Notice tone="danger" text={`${errorText(noRoom)} ${t('withoutCopy', counted(total - done))}`} />
        )}
        <Button label={t('toLogbook')} onPress={() => router.dismissTo('/logbook')} />
        {undo}
        <LeftOutFiles title={t('notCopied')} files={unreadable} />
      </>
    );
  }
  return (
    <>
      <ProgressCard label={t(run.status === 'running' ? step : 'paused')} done={done} total={total} />
      {run.status === 'running' ? (
        <>
          {!!trouble && <Notice text={t('waiting', { reason: errorText(trouble) })} />}
          <Text color="muted">{t('keepOpen')}</Text>
          <Button variant="secondary" label={t('stop')} onPress={run.stop} />
        </>
      ) : (
        <>
          {run.status === 'failed' && <Notice tone="danger" text={errorText(run.error)} />}
          <Button label={t('resume')} onPress={onResume} />
          {undo}
        </>
      )}
    </>
  );
}
