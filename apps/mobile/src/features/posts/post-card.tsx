import { useRecyclingState } from '@shopify/flash-list';
import type { Post } from '@spotter/domain/posts/post';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Carousel, openViewer } from '@/features/attachments';
import { useShareHint } from '@/features/public';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { CountButton } from '@/ui/controls/count-button';
import { MoreButton } from '@/ui/controls/more-button';
import { Touchable } from '@/ui/controls/touchable';
import { goBack } from '@/ui/layout/go-back';
import { HStack, VStack } from '@/ui/layout/stack';
import { Avatar } from '@/ui/pictures/avatar';
import { Skeleton } from '@/ui/status/skeleton';
import { LinkedText } from '@/ui/text/linked-text';
import { Text } from '@/ui/text/text';
import { radius, size, space } from '@/ui/theme/tokens';
import { LikeButton } from './like-button';
import { PostChips } from './post-chips';
import { showPostMenu, subjectOf } from './post-menu';
import { useTexts } from './texts';

const CAPTION_LINES = 3;

function Byline({ post: { author, place, publishedAt } }: { post: Post }) {
  const when = useFormat().relative(publishedAt, useNow(MINUTE_MS));
  return (
    <Touchable href={`/member/${author.id}`} style={styles.byline}>
      <Avatar member={author} size={36} />
      <VStack grow gap="none">
        <Text strong numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {place?.spot ? `${place.spot.name} · ${when}` : when}
        </Text>
      </VStack>
    </Touchable>
  );
}

interface PostCardProps {
  post: Post;
  /** On the post's own page: the file to start on, what follows the caption for the one in view, and the comment field. */
  opened?: { firstPage: number; facts: (page: number) => ReactNode; onComment: () => void };
}

export const PostCard = memo(function PostCard({ post, opened }: PostCardProps) {
  const t = useTexts();
  const isOwn = useMe().id === post.author.id;
  const shareHint = useShareHint(post.author.id);
  const [page, setPage] = useRecyclingState(opened?.firstPage ?? 0, [post.id]);
  const href = `/post/${post.id}`;

  return (
    <View role="article" testID="post" style={styles.card}>
      <HStack style={styles.line}>
        <Byline post={post} />
        <MoreButton
          color="muted"
          onPress={() => showPostMenu(post, { isOwn, page, shareHint, onGone: opened && goBack })}
        />
      </HStack>
      <Carousel
        key={post.id}
        media={post.media}
        firstPage={opened?.firstPage}
        subject={subjectOf(post)}
        onOpen={(index) =>
          opened
            ? openViewer(post.media, index)
            : router.navigate(index > 0 ? `${href}?photo=${index + 1}` : href)
        }
        onPage={(index) => setPage(index, true)}
      />
      <HStack gap="none" align="flex-start" style={styles.line}>
        <VStack grow>
          <PostChips post={post} />
        </VStack>
        <LikeButton post={post} />
        <CountButton
          icon={MessageCircle}
          label={t('comments')}
          count={post.commentCount}
          {...(opened ? { onPress: opened.onComment } : { href })}
        />
      </HStack>
      {!!post.caption &&
        (opened ? (
          <LinkedText selectable style={styles.caption}>
            {post.caption}
          </LinkedText>
        ) : (
          <Text numberOfLines={CAPTION_LINES} onPress={() => router.navigate(href)} style={styles.caption}>
            {post.caption}
          </Text>
        ))}
      {opened?.facts(page)}
    </View>
  );
});

export const PostSkeleton = () =>
  [0, 1].map((index) => (
    <VStack key={index} gap="sm" style={styles.card}>
      <HStack style={styles.line}>
        <Skeleton width={36} height={36} radius="round" />
        <Skeleton width="40%" height={14} />
      </HStack>
      <Skeleton width="100%" aspectRatio={3 / 2} />
    </VStack>
  ));

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.lg },
  line: { paddingLeft: space.gutter, paddingRight: space.sm },
  byline: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.button,
  },
  caption: { paddingHorizontal: space.gutter },
});
