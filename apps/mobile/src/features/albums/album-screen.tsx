import type { Album } from '@spotter/domain/albums/endpoints';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { reportItem } from '@/features/moderation';
import { EndlessPhotoGrid } from '@/features/posts';
import { useApiQuery, write } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import { MoreButton } from '@/ui/controls/more-button';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { Avatar } from '@/ui/pictures/avatar';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { AlbumSheet } from './album-sheet';
import { useTexts } from './texts';

function AlbumHeader({ album: { title, description, author, postCount } }: { album: Album }) {
  const t = useTexts();
  return (
    <VStack gap="xs" style={styles.header}>
      <Text variant="title">{title}</Text>
      {!!description && <Text selectable>{description}</Text>}
      <Row
        href={`/member/${author.id}`}
        leading={<Avatar member={author} size={40} />}
        title={author.displayName}
        subtitle={t('posts', { count: postCount })}
      />
    </VStack>
  );
}

export function AlbumScreen() {
  const t = useTexts();
  const exit = useExit();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /albums/:id', { params: { id } });
  const [editing, setEditing] = useState(false);
  const isOwn = useMe().id === query.data?.author.id;

  const remove = () =>
    write('DELETE /albums/:id', { params: { id } }).then(() => exit.back('/profile'), toast.error);
  const openMenu = () =>
    showMenu(
      [
        shareItem(() => shareLink(`/album/${id}`, query.data?.title)),
        isOwn && editItem(() => setEditing(true)),
        isOwn
          ? deleteItem(remove, { title: t('deleteTitle'), message: t('deleteMessage') })
          : reportItem('album', id),
      ],
      query.data?.title,
    );
  const empty = isOwn
    ? { text: t('howToFill'), action: { label: t('toPhotos'), href: '/profile' } }
    : { text: t('empty') };

  return (
    <Screen title={t('album')} scroll={false} actions={query.data && <MoreButton onPress={openMenu} />}>
      <StateView query={query}>
        {(album) => (
          <EndlessPhotoGrid filter={{ album: id }} header={<AlbumHeader album={album} />} empty={empty} />
        )}
      </StateView>
      {editing && <AlbumSheet album={query.data} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.gutter } });
