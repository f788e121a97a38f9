import { MAX_FOLDER_FILES } from '@spotter/domain/logbook/photos/limits';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState } from 'react';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { chooseFolder } from '@/platform/media/choose-folder';
import type { ChosenFile } from '@/platform/media/types';
import { useDroppedFolder } from '@/platform/media/use-dropped-files';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { DropZone } from '@/ui/forms/drop-zone';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { EarlierImports } from '../import/earlier-imports';
import { FolderPreview } from './folder-preview';
import { ProgressCard } from './progress-card';
import { scanFolder, type Folder } from './scan-folder';
import { useTexts } from './texts';
import { unfinishedImports } from './unfinished';
import { useStoppable } from './use-stoppable';

/** Drawing the count after each file would take longer than reading the file. */
const PROGRESS_STEPS = 100;

function Unfinished() {
  const t = useTexts();
  const { id: memberId } = useMe();
  const [begun, setBegun] = useState<{ id: string; folderName: string }[]>([]);
  useEffect(() => void unfinishedImports(memberId).all().then(setBegun), [memberId]);
  function dismiss(id: string) {
    setBegun(begun.filter((each) => each.id !== id));
    return unfinishedImports(memberId).remove(id);
  }
  return begun.map(({ id, folderName }) => (
    <Notice
      key={id}
      text={t('unfinished', { name: folderName })}
      action={<Button compact variant="text" label={t('dismiss')} onPress={() => dismiss(id)} />}
    />
  ));
}

function FolderChooser({ onScanned }: { onScanned: (folder: Folder) => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const { counted } = useFormat();
  const scan = useStoppable();
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [problem, setProblem] = useState<string>();

  async function read(listing: Promise<ChosenFile[] | null>, signal: AbortSignal) {
    setProblem(undefined);
    setProgress({ done: 0, total: 0 });
    const files = await listing;
    if (!files) return;
    if (files.length > MAX_FOLDER_FILES) return setProblem(t('tooMany', counted(MAX_FOLDER_FILES)));
    const folder = await scanFolder(files, signal, (done, total) => {
      if (done % Math.ceil(total / PROGRESS_STEPS) === 0) setProgress({ done, total });
    });
    if (signal.aborted) return;
    if (folder.photos.length + folder.leftOut.length === 0) setProblem(t('noPhotos'));
    else onScanned(folder);
  }
  const take = (listing: Promise<ChosenFile[] | null>) => scan.start((signal) => read(listing, signal));
  const isHovered = useDroppedFolder(take);

  return (
    <Screen title={t('title')} width="form">
      {scan.status === 'running' ? (
        <>
          <ProgressCard label={t('scanning')} {...progress} />
          {progress.total > 0 && <Button variant="secondary" label={common('cancel')} onPress={scan.stop} />}
        </>
      ) : (
        <>
          <Unfinished />
          <DropZone
            icon={FolderOpen}
            label={t('choose')}
            hint={t('formats')}
            isHovered={isHovered}
            onPress={() => take(chooseFolder())}
          />
          {scan.status === 'failed' && <Notice tone="danger" text={errorText(scan.error)} />}
          {!!problem && <Notice tone="danger" text={problem} />}
          <Text color="muted">{t('intro')}</Text>
          <EarlierImports />
        </>
      )}
    </Screen>
  );
}

export function FolderScreen() {
  const [folder, setFolder] = useState<Folder>();
  return folder ? (
    <FolderPreview folder={folder} onLeave={() => setFolder(undefined)} />
  ) : (
    <FolderChooser onScanned={setFolder} />
  );
}
