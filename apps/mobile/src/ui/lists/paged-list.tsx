import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { Divider } from '../layout/card';
import { StateView, type EmptyProps, type QueryState } from '../status/state-view';
import { useCommonTexts } from '../texts';
import { useColors } from '../theme/theme';
import { space } from '../theme/tokens';
import { ListCell } from './list-cell';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  /** From `useApiPages`, or from `useApiQuery` if that answers with an array. */
  query: QueryState<readonly Item[]> & Partial<Paging>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyProps;
  header?: ReactNode;
  skeleton?: ReactNode;
  separator?: keyof typeof SEPARATORS;
  /** False lets items run from edge to edge. */
  padded?: boolean;
}

const Gap = () => <View style={styles.gap} />;
const SEPARATORS = { line: Divider, gap: Gap, none: undefined };
const keyOf = (item: unknown, index: number) => String((item as { id?: string }).id ?? index);

/** Goes in a `<Screen scroll={false}>`. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, renderItem, empty, header, skeleton, separator = 'line', padded = true, ...list } = props;
  const t = useCommonTexts();
  const colors = useColors();
  const refreshControl = usePullToRefresh(query.refetch);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage?.();
  const footer = query.isFetchNextPageError ? (
    <Button variant="text" label={t('retry')} onPress={loadMore} />
  ) : (
    <ActivityIndicator aria-label={t('loading')} color={colors.muted} style={styles.more} />
  );

  return (
    <FlashList
      data={query.data}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <StateView query={query} empty={empty} skeleton={skeleton}>
          {() => null}
        </StateView>
      }
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      // New items at the top should show, not push the list down unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: padded ? space.gutter : 0, paddingBottom: space.clearance }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { gap: space.md, paddingBottom: space.md },
  more: { padding: space.lg },
});
