import { FlatList, ScrollView, StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';
import { Divider } from '@/ui/layout/card';
import { SkeletonRows } from '@/ui/status/skeleton';
import { space } from '@/ui/theme/tokens';

export function PanelList<Item>(props: FlatListProps<Item>) {
  return <FlatList ItemSeparatorComponent={Divider} contentContainerStyle={styles.list} {...props} />;
}

export function PanelContent(props: ScrollViewProps) {
  return <ScrollView contentContainerStyle={[styles.list, styles.spaced]} {...props} />;
}

export function PanelSkeleton() {
  return (
    <PanelContent>
      <SkeletonRows count={3} />
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  spaced: { gap: space.sm },
});
