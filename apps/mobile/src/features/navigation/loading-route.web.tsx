import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrawn } from '@/platform/hooks/use-drawn';
import { PresentationContext } from '@/ui/layout/screen';
import { Skeleton, SkeletonRows } from '@/ui/status/skeleton';
import { useLayout } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';

/** A screen whose code is there need not wait for the rows of its placeholder. */
const Rows = () => useDrawn() && <SkeletonRows />;

/** The router shows nothing while a screen's code loads. The page's style hides this once it has a sibling. */
export function LoadingRoute({ children }: { children: ReactNode }) {
  const isDialog = use(PresentationContext) === 'dialog';
  const hasAside = useLayout().desktop && !isDialog;
  return (
    <>
      <View testID="loading-route" style={[styles.column, hasAside && styles.besideAside]}>
        <View style={styles.header}>
          <Skeleton width={140} height={24} />
        </View>
        <Rows />
      </View>
      {children}
    </>
  );
}

/** Fetches code once the member has begun to use the page, so that it never competes with the first load. */
export function useLoadAhead(load: () => Promise<unknown>) {
  useEffect(() => {
    const waiting = new AbortController();
    function start() {
      waiting.abort();
      // Whatever fails here is asked for again when its screen opens.
      load().catch(() => {});
    }
    for (const type of ['pointerdown', 'keydown']) addEventListener(type, start, { signal: waiting.signal });
    return () => waiting.abort();
  }, [load]);
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
  besideAside: { maxWidth: size.column + size.aside, paddingRight: size.aside + space.gutter },
  header: { height: 56, justifyContent: 'center' },
});
