import { AlbumStrip } from '@/features/albums';
import { EndlessPhotoGrid } from '@/features/posts';
import { useMe } from '@/platform/session/me';
import { useTexts } from './texts';

export function OwnPhotos() {
  const t = useTexts();
  const { id } = useMe();
  return (
    <EndlessPhotoGrid
      filter={{ author: id }}
      header={<AlbumStrip memberId={id} />}
      empty={{
        text: t('noOwnPhotos'),
        action: { label: t('sharePhoto'), href: '/compose' },
        alternative: { label: t('bringLogbook'), href: '/logbook/import' },
      }}
    />
  );
}
