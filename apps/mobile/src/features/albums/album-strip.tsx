import { ScrollView, StyleSheet } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { Touchable } from '@/ui/controls/touchable';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { radius, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

/** A member's albums in one line, above their photos. It takes no room while there are none. */
export function AlbumStrip({ memberId }: { memberId: string }) {
  const t = useTexts();
  const albums = useApiQuery('GET /members/:id/albums', { params: { id: memberId } }).data;
  if (!albums?.length) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {albums.map(({ id, title, postCount, coverUrl }) => (
        <Touchable key={id} href={`/album/${id}`} style={styles.album}>
          <Photo uri={coverUrl ?? undefined} aspectRatio={3 / 2} radius="thumbnail" />
          <Text strong numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {t('posts', { count: postCount })}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
  album: { width: 144, borderRadius: radius.thumbnail },
  title: { marginTop: space.xs },
});
