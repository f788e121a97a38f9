import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { lazy, Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { CalendarView } from './calendar/calendar-view';
import { CollectionView } from './collection/collection-view';
import { OwnPhotos } from './own-photos';
import { useTexts } from './texts';

const ArchiveMap = lazy(() => import('./map/archive-map'));

const VIEWS = { photos: OwnPhotos, calendar: CalendarView, map: ArchiveMap, collection: CollectionView };
type ViewName = keyof typeof VIEWS;
const NAMES = Object.keys(VIEWS) as ViewName[];

export function ArchiveFigures() {
  const t = useTexts();
  const format = useFormat();
  const { posts = 0, aircraft = 0 } = useApiQuery('GET /logbook/totals').data ?? {};
  const figure = (count: number) => (
    <Text variant="caption" strong color="text">
      {format.number(count)}
    </Text>
  );
  return (
    <>
      {figure(posts)} {t('posts', { count: posts })} · {figure(aircraft)} {t('aircraft', { count: aircraft })}
    </>
  );
}

export function ProfileArchive() {
  const t = useTexts();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = NAMES.find((name) => name === params.view) ?? 'photos';
  const Shown = VIEWS[view];
  return (
    <>
      <HStack wrap style={styles.line}>
        <Button compact grow variant="secondary" icon={NotebookPen} label={t('logbook')} href="/logbook" />
        <Button compact grow variant="secondary" icon={Search} label={t('allAircraft')} href="/collection" />
      </HStack>
      <Segmented
        options={optionsOf(NAMES, t)}
        value={view}
        onChange={(next) => router.setParams({ view: next })}
        style={styles.line}
      />
      <Suspense>
        <Shown />
      </Suspense>
    </>
  );
}

const styles = StyleSheet.create({ line: { marginHorizontal: space.gutter, marginBottom: space.sm } });
