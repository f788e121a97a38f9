import { pictureUrl } from '@spotter/domain/attachments/files';
import type { PostFilter } from '@spotter/domain/posts/input';
import type { Post } from '@spotter/domain/posts/post';
import { dotted } from '@spotter/domain/text/dotted';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiPages } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { PagedList } from '@/ui/lists/paged-list';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { Skeleton } from '@/ui/status/skeleton';
import { StateView, type EmptyProps } from '@/ui/status/state-view';
import { space } from '@/ui/theme/tokens';
import { subjectOf } from './post-menu';
import { searchLink } from './search-link';
import { useTexts } from './texts';

const COLUMNS = 3;
const PAGE = 30;
/** A camera's own shape. Anything narrower would cut off nose and tail. */
const TILE_SHAPE = 3 / 2;

function Tile({ post }: { post: Post }) {
  const t = useTexts();
  const { id, media } = post;
  const [cover] = media;
  const isVideo = cover?.kind === 'video';
  const mark = isVideo ? t('video') : media.length > 1 && String(media.length);
  return (
    <Touchable
      href={`/post/${id}`}
      aria-label={dotted(subjectOf(post), isVideo ? mark : mark && t('pictures', { count: media.length }))}
      style={styles.tile}
    >
      <Photo uri={cover && pictureUrl(cover, 'thumb')} thumbhash={cover?.thumbhash} aspectRatio={TILE_SHAPE}>
        {mark && <Badge tone="photo" icon={isVideo ? Play : Images} label={mark} style={styles.mark} />}
      </Photo>
    </Touchable>
  );
}

const Cells = ({ children }: { children: ReactNode[] }) => (
  <View style={styles.cells}>
    {children.map((child, index) => (
      <View key={index} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

export const PhotoTiles = ({ posts }: { posts: Post[] }) => (
  <Cells>
    {posts.map((post) => (
      <Tile key={post.id} post={post} />
    ))}
  </Cells>
);

const skeleton = (
  <Cells>
    {Array.from({ length: COLUMNS }, (_, index) => (
      <Skeleton key={index} width="98%" aspectRatio={TILE_SHAPE} />
    ))}
  </Cells>
);

interface GridProps {
  filter: PostFilter & { album?: string };
  empty?: EmptyProps;
}

function useEmpty(empty?: EmptyProps) {
  const t = useTexts();
  return empty ?? { text: t('noPhotos'), action: { label: t('firstPhoto'), href: '/compose' } };
}

/** The newest posts of a filter, as part of a page that scrolls. A button leads to the rest. */
export function PhotoGrid({ filter, empty, rows = 3 }: GridProps & { rows?: number }) {
  const t = useTexts();
  const posts = useApiPages('GET /posts', { query: { ...filter, limit: rows * COLUMNS } });
  return (
    <StateView query={posts} empty={useEmpty(empty)} skeleton={skeleton}>
      {(shown) => (
        <View>
          <PhotoTiles posts={shown} />
          {posts.hasNextPage && <Button variant="text" label={t('morePhotos')} href={searchLink(filter)} />}
        </View>
      )}
    </StateView>
  );
}

/** All posts of a filter, below a header. Goes in a `<Screen scroll={false}>`. */
export function EndlessPhotoGrid({ filter, empty, header }: GridProps & { header?: ReactNode }) {
  const posts = useApiPages('GET /posts', { query: { ...filter, limit: PAGE } });
  return (
    <PagedList
      query={posts}
      header={header}
      empty={useEmpty(empty)}
      skeleton={skeleton}
      numColumns={COLUMNS}
      padded={false}
      separator="none"
      renderItem={(post) => <Tile post={post} />}
    />
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.333%' },
  tile: { padding: 1 },
  mark: { position: 'absolute', top: space.xs, right: space.xs },
});
