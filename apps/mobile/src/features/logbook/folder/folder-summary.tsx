import { registrationKey } from '@spotter/domain/aircraft/registration';
import { dotted } from '@spotter/domain/text/dotted';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import type { FolderPhoto } from './scan-folder';
import { useTexts } from './texts';

/** An aircraft against the sky takes less, one before a forest more. */
const USUAL_COPY_BYTES = 900_000;

/** `photos` are those that the import takes, in order of time. */
export function FolderSummary({ photos }: { photos: FolderPhoto[] }) {
  const t = useTexts();
  const format = useFormat();
  const { data: storage } = useApiQuery('GET /me/storage', {}, { staleTime: 0 });
  const [first, last] = [photos[0], photos.at(-1)];
  if (!first || !last) return null;

  const aircraft = new Set(photos.flatMap(({ registrations }) => registrations.map(registrationKey))).size;
  const lacking = photos.filter(({ stored }) => stored !== 'copy');
  const stored = photos.length - lacking.length;
  const needed = lacking.reduce((sum, { bytes }) => sum + Math.min(bytes, USUAL_COPY_BYTES), 0);
  const free = storage && Math.max(0, storage.quotaBytes - storage.usedBytes);
  const sizes = { needed: format.bytes(needed), free: format.bytes(free ?? 0) };
  return (
    <>
      <Card>
        <Text variant="section">
          {dotted(t('photos', format.counted(photos.length)), t('aircraft', format.counted(aircraft)))}
        </Text>
        <Text color="muted">
          {[...new Set([first.day, last.day])].map((day) => format.date(day)).join(' – ')}
        </Text>
        {stored > 0 && <Text>{t('stored', format.counted(stored))}</Text>}
        {needed > 0 && free !== undefined && <Text>{t('room', sizes)}</Text>}
      </Card>
      {free !== undefined && needed > free && <Notice tone="danger" text={t('tooLittleRoom')} />}
      <Notice text={t('noBackup')} />
    </>
  );
}
