import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { queueWrite } from '@/platform/outbox';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Switch } from '@/ui/controls/switch';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { Photo } from '@/ui/pictures/photo';
import { StateView } from '@/ui/status/state-view';
import { AlbumSheet } from './album-sheet';
import { useTexts } from './texts';

/** Which of the member's albums hold one of their posts. */
export function ChooseAlbumsScreen() {
  const t = useTexts();
  const postId = useLocalSearchParams<{ id: string }>().id;
  const post = useApiQuery('GET /posts/:id', { params: { id: postId } });
  const albums = useApiQuery('GET /members/:id/albums', { params: { id: useMe().id } });
  const holding = useApiQuery('GET /posts/:id/albums', { params: { id: postId } }).data;
  const [adding, setAdding] = useState(false);

  const hold = (id: string, label: string, holds = true) =>
    queueWrite(
      `${holds ? 'PUT' : 'DELETE'} /albums/:id/posts/:postId`,
      { params: { id, postId } },
      { label },
    ).catch(toast.error);
  const add = <Button icon={Plus} label={t('newAlbum')} onPress={() => setAdding(true)} />;

  return (
    <Screen title={t('choose')} scroll={false} footer={post.data && add}>
      <StateView query={post}>
        {() => (
          <PagedList
            query={albums}
            extraData={holding}
            empty={{ icon: Images, text: t('noAlbums') }}
            renderItem={({ id, title, postCount, coverUrl }) => (
              <Row
                title={title}
                subtitle={t('posts', { count: postCount })}
                picture={
                  <View style={styles.cover}>
                    <Photo uri={coverUrl ?? undefined} aspectRatio={3 / 2} radius="thumbnail" />
                  </View>
                }
                action={
                  <Switch
                    label={title}
                    value={!!holding?.includes(id)}
                    disabled={!holding}
                    onChange={(holds) => hold(id, title, holds)}
                  />
                }
              />
            )}
          />
        )}
      </StateView>
      {adding && <AlbumSheet onSaved={hold} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { width: 72 } });
