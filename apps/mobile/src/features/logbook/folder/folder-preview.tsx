import { useState } from 'react';
import { useAwake } from '@/platform/hooks/use-awake';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Switch } from '@/ui/controls/switch';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { useAskBeforeLeaving } from '@/ui/layout/use-ask-before-leaving';
import { Row } from '@/ui/lists/row';
import { confirm, confirmDiscard } from '@/ui/overlays/dialogs';
import { Text } from '@/ui/text/text';
import { FolderProgress } from './folder-progress';
import { FolderSummary } from './folder-summary';
import { LeftOutFiles } from './left-out';
import { NameSheet } from './name-sheet';
import { PhotoRow } from './photo-row';
import type { Folder, FolderPhoto } from './scan-folder';
import { ShortList } from './short-list';
import { useTexts } from './texts';
import { UnnamedPhotos } from './unnamed-photos';
import { useFolderImport } from './use-folder-import';
import { useNaming } from './use-naming';

/** A photo that the archive has needs no name: it was given one before. */
const isTaken = ({ registrations, stored }: FolderPhoto) =>
  registrations.length > 0 || stored === 'line' || stored === 'copy';

export function FolderPreview({ folder, onLeave }: { folder: Folder; onLeave: () => void }) {
  const t = useTexts();
  const { counted } = useFormat();
  const naming = useNaming();
  const run = useFolderImport(folder.name);
  const [opened, setOpened] = useState<FolderPhoto>();
  const [takesDeleted, setTakesDeleted] = useState(false);
  const isRunning = run.status === 'running';
  const askToStop = () => confirm({ title: t('stopQuestion'), message: t('keepOpen'), action: t('stop') });
  useAskBeforeLeaving(isRunning, askToStop);
  useAskBeforeLeaving(run.status === 'idle' && naming.isTouched);
  useAwake(isRunning);
  const chooseAnother = async () => (!naming.isTouched || (await confirmDiscard())) && onLeave();

  const kept = folder.photos.filter(({ stored }) => stored !== 'deleted');
  const deletedCount = folder.photos.length - kept.length;
  const photos = takesDeleted ? folder.photos : kept;
  const taken = photos.map(naming.named).filter(isTaken);
  const recognised = photos.filter(({ registrations }) => registrations.length > 0).map(naming.named);
  const frame = { title: t('title'), subtitle: folder.name, width: 'form' } as const;
  function start() {
    naming.reading.stop();
    run.start(taken);
  }

  if (run.status !== 'idle') {
    return (
      <Screen {...frame}>
        <FolderProgress run={run} name={folder.name} onResume={start} onLeave={onLeave} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={taken.length > 0 && <Button label={t('start', counted(taken.length))} onPress={start} />}
    >
      <FolderSummary photos={taken} />
      {deletedCount > 0 && (
        <Card list>
          <Row
            title={t('takeDeleted')}
            subtitle={t('deleted', counted(deletedCount))}
            action={<Switch label={t('takeDeleted')} value={takesDeleted} onChange={setTakesDeleted} />}
          />
        </Card>
      )}
      {recognised.length > 0 && (
        <Section title={t('recognised')} aside={counted(recognised.length).number}>
          <ShortList
            items={recognised}
            rowOf={(photo) => <PhotoRow key={photo.id} photo={photo} onPress={() => setOpened(photo)} />}
          />
        </Section>
      )}
      <UnnamedPhotos photos={photos.filter((photo) => !isTaken(photo))} naming={naming} onOpen={setOpened} />
      <LeftOutFiles title={t('leftOut')} files={folder.leftOut} />
      {folder.others > 0 && <Text color="muted">{t('others', counted(folder.others))}</Text>}
      <Button variant="secondary" label={t('otherFolder')} onPress={chooseAnother} />
      {opened && (
        <NameSheet
          photo={opened}
          suggestion={naming.suggestionFor(opened)}
          onNamed={(registrations) => naming.name(opened, registrations)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
