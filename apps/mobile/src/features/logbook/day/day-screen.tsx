import { groupBursts, MAX_DAY_PHOTOS } from '@spotter/domain/logbook/day/bursts';
import { berlinInstantOf } from '@spotter/domain/time/berlin';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { write } from '@/platform/data/queries';
import { chooseFiles } from '@/platform/media/choose-files';
import { inspectFiles } from '@/platform/media/inspect-files';
import type { ChosenFile, PickedMedia } from '@/platform/media/types';
import { useDroppedFiles } from '@/platform/media/use-dropped-files';
import { useMe } from '@/platform/session/me';
import { DropZone } from '@/ui/forms/drop-zone';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { DayMatcher, type Day } from './day-matcher';
import { useTexts } from './texts';

const KINDS = ['image'] as const;

async function airportOf(photos: PickedMedia[]) {
  const point = photos.find(({ capture }) => capture.point)?.capture.point;
  const place = point && (await write('POST /posts/place', { body: point }).catch(() => null));
  return place?.airport ?? photos.find(({ subject }) => subject?.airport)?.subject?.airport;
}

function PhotoChooser({ onRead }: { onRead: (day: Day) => void }) {
  const t = useTexts();
  const { homeAirport } = useMe();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [problem, setProblem] = useState<string>();

  async function read(files: ChosenFile[]) {
    if (files.length === 0 || progress) return;
    if (files.length > MAX_DAY_PHOTOS) return setProblem(t('tooMany', { limit: MAX_DAY_PHOTOS }));
    const onProgress = (done: number) => setProgress({ done, total: files.length });
    onProgress(0);
    const { picked, refused } = await inspectFiles(files, {
      kinds: KINDS,
      withPlace: true,
      withSubject: true,
      onProgress,
    });
    // A camera that is set to another zone is a wrong clock, which the aircraft give away.
    const shots = picked.flatMap((photo) =>
      photo.capture.takenAt ? [{ ...photo, at: berlinInstantOf(photo.capture.takenAt) }] : [],
    );
    const skipped = [...refused, ...picked.filter(({ capture }) => !capture.takenAt)].map(({ name }) => name);
    const airport = (await airportOf(shots)) ?? homeAirport;
    setProgress(undefined);
    if (shots.length === 0) return setProblem(t('noTimes'));
    onRead({ bursts: groupBursts(shots), airport, skipped });
  }

  const isHovered = useDroppedFiles(read);
  const choose = async () => read(await chooseFiles({ kinds: KINDS, limit: MAX_DAY_PHOTOS }));

  return (
    <Screen title={t('title')} width="form">
      {progress ? (
        <Card>
          <Text>{t('reading', progress)}</Text>
          <ProgressBar label={t('reading', progress)} share={progress.done / progress.total} />
        </Card>
      ) : (
        <>
          <DropZone
            icon={Images}
            label={t('choose')}
            hint={t('chooseHint')}
            isHovered={isHovered}
            onPress={choose}
          />
          {problem && <Notice tone="danger" text={problem} />}
          <Text color="muted">{t('intro')}</Text>
        </>
      )}
    </Screen>
  );
}

export function DayScreen() {
  const [day, setDay] = useState<Day>();
  return day ? <DayMatcher {...day} /> : <PhotoChooser onRead={setDay} />;
}
