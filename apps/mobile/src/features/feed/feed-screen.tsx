import type { FlashListRef } from '@shopify/flash-list';
import type { Audience, FeedCardType, FeedItem } from '@spotter/domain/feed/endpoints';
import type { InfiniteData } from '@tanstack/react-query';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { Suspense, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostCard, PostSkeleton, usePendingPostCount } from '@/features/posts';
import { useApiPages } from '@/platform/data/queries';
import { queryClient } from '@/platform/data/query-client';
import { useDrawn } from '@/platform/hooks/use-drawn';
import { isOnline } from '@/platform/server/online';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { space } from '@/ui/theme/tokens';
import { AudienceChip } from './audience-chip';
import { NewPostsOffer } from './new-posts-offer';
import { useTexts } from './texts';

export interface FeedSlots {
  /** In the header, after the search. */
  actions?: ReactNode;
  /** Above the posts. */
  top?: ReactNode;
  /** Each loads and shows the item with that id. */
  cards?: Partial<Record<FeedCardType, ComponentType<{ id: string }>>>;
  /** Offered a place below every item, by its position. It brings its own margins. */
  between?: ComponentType<{ index: number }>;
}

/** A refetch goes through every loaded page in turn, although whoever pulls is at the top. */
const keepFirstPage = () =>
  queryClient.setQueriesData<InfiniteData<unknown>>(
    { queryKey: ['GET /feed', 'pages'], type: 'active' },
    (feed) => feed && { pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1) },
  );

const typeOf = (item: FeedItem) => item.type;

export function FeedScreen({ actions, top, cards, between: Between }: FeedSlots) {
  const t = useTexts();
  const [audience, setAudience] = useState<Audience>('everyone');
  const feed = useApiPages('GET /feed', { query: { audience } });
  // The newest post is drawn first, and those below it a frame later.
  const isDrawn = useDrawn();
  const shown = isDrawn ? feed : { ...feed, data: feed.data?.slice(0, 1), hasNextPage: false };
  const list = useRef<FlashListRef<FeedItem>>(null);
  const pending = usePendingPostCount();
  const pendingShown = useRef(pending);
  useScrollToTop(list);

  // A post that was just published shows its progress at the top.
  useFocusEffect(() => {
    if (pending > pendingShown.current) list.current?.scrollToTop();
    pendingShown.current = pending;
  });

  function refresh() {
    if (isOnline()) keepFirstPage();
    return feed.refetch();
  }

  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  function chooseAudience(chosen: Audience) {
    setAudience(chosen);
    toTop();
  }

  function showNewPosts() {
    toTop();
    return refresh();
  }

  const empty = {
    everyone: { text: t('empty'), action: { label: t('post'), href: '/compose' } },
    following: {
      icon: Users,
      text: t('emptyFollowing'),
      action: { label: t('findPhotographers'), href: '/search' },
    },
    friends: { icon: Users, text: t('emptyFriends'), action: { label: t('findFriends'), href: '/friends' } },
  };

  function renderItem(item: FeedItem, index: number) {
    const Card = item.type === 'post' ? undefined : cards?.[item.type];
    return (
      <View>
        {item.type === 'post' && <PostCard post={item.post} />}
        {Card && (
          <View style={styles.card}>
            <Suspense>
              <Card key={item.id} id={item.id} />
            </Suspense>
          </View>
        )}
        {Between && <Between index={index} />}
      </View>
    );
  }

  return (
    <Screen
      tab
      title={t('feed')}
      scroll={false}
      actions={
        <>
          <AudienceChip value={audience} onChange={chooseAudience} />
          <IconButton icon={Search} label={t('search')} href="/search" style={styles.search} />
          {actions}
        </>
      }
    >
      <View style={styles.list}>
        <PagedList
          ref={list}
          testID="feed"
          query={{ ...shown, refetch: refresh }}
          header={<VStack style={styles.top}>{top}</VStack>}
          skeleton={<PostSkeleton />}
          empty={empty[audience]}
          {...(pending > 0 && feed.data && audience === 'everyone' && { ListEmptyComponent: null })}
          padded={false}
          separator="none"
          getItemType={typeOf}
          renderItem={renderItem}
        />
        {isDrawn && feed.data && !feed.isRefetching && (
          <NewPostsOffer key={audience} audience={audience} shown={feed.data} onTake={showNewPosts} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { marginLeft: space.xs },
  top: { paddingHorizontal: space.gutter },
  card: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
