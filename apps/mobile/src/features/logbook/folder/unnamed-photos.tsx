import ScanText from 'lucide-react-native/icons/scan-text';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Section } from '@/ui/layout/section';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { PhotoRow } from './photo-row';
import { ProgressCard } from './progress-card';
import type { FolderPhoto } from './scan-folder';
import { ShortList } from './short-list';
import { useTexts } from './texts';
import type { Naming } from './use-naming';

interface UnnamedPhotosProps {
  /** Those whose name and tags give no registration. */
  photos: FolderPhoto[];
  naming: Naming;
  onOpen: (photo: FolderPhoto) => void;
}

export function UnnamedPhotos({ photos, naming, onOpen }: UnnamedPhotosProps) {
  const t = useTexts();
  const format = useFormat();
  const { reading } = naming;
  if (photos.length === 0) return null;
  const unread = photos.filter((photo) => !naming.isAnswered(photo));

  function rowOf(original: FolderPhoto) {
    const photo = naming.named(original);
    const suggestion = naming.suggestionFor(photo);
    const isDoubtful = !!suggestion && photo.registrations.length === 0;
    return (
      <PhotoRow
        key={photo.id}
        photo={photo}
        onPress={() => onOpen(photo)}
        {...(isDoubtful && { title: `${suggestion}?`, mono: true })}
        badge={
          !!suggestion && (
            <Badge tone={isDoubtful ? 'neutral' : 'accent'} label={t(isDoubtful ? 'check' : 'read')} />
          )
        }
      />
    );
  }

  return (
    <Section title={t('unnamed')} aside={format.number(photos.length)}>
      <Text color="muted">{t('unnamedHint')}</Text>
      {reading.status === 'failed' && <Notice tone="danger" text={errorText(reading.error)} />}
      {reading.status === 'running' ? (
        <>
          <ProgressCard
            label={t('readingPictures')}
            done={photos.length - unread.length}
            total={photos.length}
          />
          <Button variant="secondary" label={t('stop')} onPress={reading.stop} />
        </>
      ) : (
        unread.length > 0 && (
          <>
            <Button
              variant="secondary"
              icon={ScanText}
              label={t('readPictures')}
              onPress={() => naming.readPictures(unread)}
            />
            <Text variant="caption" color="muted">
              {t('readingLeaves')}
            </Text>
          </>
        )
      )}
      <ShortList items={photos} rowOf={rowOf} />
    </Section>
  );
}
