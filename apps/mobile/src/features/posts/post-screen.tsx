import type { FlashListRef } from '@shopify/flash-list';
import { posts } from '@spotter/domain/posts/changes';
import type { Comment, Post, PostDetail } from '@spotter/domain/posts/post';
import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { useShareHint } from '@/features/public';
import { useApiPages, useApiQuery, useKnown } from '@/platform/data/queries';
import { errorCode } from '@/platform/language/error-text';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { PagedList } from '@/ui/lists/paged-list';
import { Notice } from '@/ui/status/notice';
import { SkeletonRows } from '@/ui/status/skeleton';
import { StateView } from '@/ui/status/state-view';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/theme/tokens';
import { CommentField } from './comment-field';
import { CommentRow, UnsentCommentRow } from './comment-row';
import { useUnsentComments, type UnsentComment } from './comments';
import { LiveryCheck } from './livery-check';
import { PostCard, PostSkeleton } from './post-card';
import { PostFacts } from './post-facts';
import { sharePost } from './post-menu';
import { useTexts } from './texts';

type Entry = Comment | UnsentComment;

const asWritten = (newestFirst: Comment[]) =>
  [...newestFirst].reverse().sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

/** A comment that is on its way says so. One that was refused follows at the end, so that its words are not lost. */
function withUnsent(comments: Comment[] | undefined, unsent: UnsentComment[]): Entry[] | undefined {
  if (unsent.length === 0) return comments;
  const byId = new Map<string, Entry>(comments?.map((comment) => [comment.id, comment]));
  for (const each of unsent) byId.set(each.id, each);
  return [...byId.values()];
}

function PostPage({ post, detail, refetch }: { post: Post; detail?: PostDetail; refetch: () => unknown }) {
  const t = useTexts();
  const common = useCommonTexts();
  const isOwn = useMe().id === post.author.id;
  const shareHint = useShareHint(post.author.id);
  const { photo } = useLocalSearchParams<{ photo?: string }>();
  // The latest are loaded first, so that a new comment always has its place at the end.
  const comments = useApiPages('GET /posts/:id/comments', {
    params: { id: post.id },
    query: { newestFirst: true },
  });
  const entries = withUnsent(comments.data && asWritten(comments.data), useUnsentComments(post.id));
  const [editing, setEditing] = useState<Comment>();
  const list = useRef<FlashListRef<Entry>>(null);
  const field = useRef<TextInputInstance>(null);
  const focusField = () => field.current?.focus();

  function edit(comment: Comment) {
    setEditing(comment);
    focusField();
  }

  function finishWriting() {
    if (!editing) list.current?.scrollToEnd();
    setEditing(undefined);
  }

  const why = isOwn && <Button variant="text" label={t('why')} href="/settings/decisions" />;
  const header = (
    <View>
      {detail?.hidden && (
        <View style={styles.gutter}>
          <Notice tone="danger" icon={EyeOff} text={t('hidden')} action={why} />
        </View>
      )}
      <PostCard
        post={post}
        opened={{
          firstPage: post.media[Number(photo) - 1] ? Number(photo) - 1 : 0,
          facts: (page) =>
            detail && (
              <>
                <PostFacts post={detail} page={page} />
                {detail.registration && <LiveryCheck postId={post.id} />}
              </>
            ),
          onComment: focusField,
        }}
      />
      <View style={styles.gutter}>
        <Section title={t('comments')} />
        {comments.hasNextPage && (
          <Button
            variant="text"
            label={t('earlierComments')}
            loading={comments.isFetchingNextPage}
            onPress={() => comments.fetchNextPage()}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      title={t('post')}
      scroll={false}
      actions={<IconButton icon={Share} label={common('share')} onPress={() => sharePost(post, shareHint)} />}
      footer={
        !detail?.hidden && (
          <CommentField ref={field} postId={post.id} editing={editing} onDone={finishWriting} />
        )
      }
    >
      <PagedList
        ref={list}
        query={{
          ...comments,
          data: entries,
          hasNextPage: false,
          refetch: () => Promise.all([refetch(), comments.refetch()]),
        }}
        header={header}
        padded={false}
        separator="none"
        skeleton={
          <View style={styles.gutter}>
            <SkeletonRows count={2} />
          </View>
        }
        empty={{ compact: true, text: t('noComments') }}
        renderItem={(entry) =>
          'item' in entry ? (
            <UnsentCommentRow {...entry} />
          ) : (
            <CommentRow comment={entry} isOwnPost={isOwn} onEdit={edit} />
          )
        }
      />
    </Screen>
  );
}

export function PostScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /posts/:id', { params: { id } });
  const listed = useKnown(posts, id);
  const post = errorCode(query.error) === 'not_found' ? undefined : (query.data ?? listed);
  if (post) return <PostPage key={id} post={post} detail={query.data} refetch={query.refetch} />;
  return (
    <Screen title={t('post')} padded={false}>
      <StateView query={query} skeleton={<PostSkeleton />}>
        {() => null}
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: space.gutter } });
