import { pictureUrl } from '@spotter/domain/attachments/files';
import type { ArchivedPhoto } from '@spotter/domain/logbook/photos/endpoints';
import { slicesOf } from '@spotter/domain/time/paced';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { openViewer } from '@/features/attachments';
import { useApiMutation, useApiPages } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { Photo } from '@/ui/pictures/photo';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

function Tile({ photo: { id, fileName, copy }, onOpen }: { photo: ArchivedPhoto; onOpen: () => unknown }) {
  const t = useTexts();
  const deletion = useApiMutation('DELETE /logbook/photos/:id');
  const title = t('deletePhoto', { name: fileName });
  async function remove() {
    if (await confirmDelete({ title, message: t('deletePhotoMessage') })) deletion.mutate({ params: { id } });
  }
  return (
    <>
      <Touchable aria-label={fileName} onPress={onOpen}>
        <Photo
          uri={pictureUrl(copy, 'thumb')}
          thumbhash={copy.thumbhash}
          aspectRatio={3 / 2}
          radius="thumbnail"
        />
      </Touchable>
      <IconButton variant="photo" icon={Trash} label={title} onPress={remove} style={styles.corner} />
    </>
  );
}

/** The member's private photos of one log line or one aircraft, if there are any. */
export function ArchivedPhotos(of: { entryId: string } | { registration: string }) {
  const t = useTexts();
  const common = useCommonTexts();
  const {
    data: photos = [],
    hasNextPage,
    fetchNextPage,
  } = useApiPages('GET /logbook/photos', { query: { ...of, limit: 12 } });
  if (photos.length === 0) return null;
  const open = (photo: ArchivedPhoto) =>
    openViewer(
      photos.map(({ copy }) => copy),
      photos.indexOf(photo),
    );
  return (
    <Section title={t('archivedPhotos')}>
      {Array.from(slicesOf(photos, 2), ([left, right]) => (
        <HStack key={left?.id}>
          {[left, right].map((photo, column) => (
            <VStack grow key={column}>
              {photo && <Tile photo={photo} onOpen={() => open(photo)} />}
            </VStack>
          ))}
        </HStack>
      ))}
      {hasNextPage && <Button variant="text" label={common('more')} onPress={() => fetchNextPage()} />}
    </Section>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: space.xs, right: space.xs } });
