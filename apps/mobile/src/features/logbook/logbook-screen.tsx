import { dotted } from '@spotter/domain/text/dotted';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { saveCsv } from '@/platform/device/save-csv';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import { useStatusText } from '@/platform/outbox';
import { api } from '@/platform/server/api';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { IconButton } from '@/ui/controls/icon-button';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { entryLink, EntryRow } from './entry-row';
import { LATEST_FIRST, TableHead, TableRow } from './entry-table';
import { useUnsentEntries } from './queries';
import { useTexts } from './texts';

const REFUSED_SHOWN = 30;

function useTotalsText() {
  const t = useTexts();
  const format = useFormat();
  const { data } = useApiQuery('GET /logbook/totals');
  return (
    data && dotted(t('entries', format.counted(data.entries)), t('aircraft', format.counted(data.aircraft)))
  );
}

function Tools({ isEmpty }: { isEmpty: boolean }) {
  const t = useTexts();
  const separator = useLanguage() === 'de' ? ';' : ',';
  return (
    <ChipRow wrap>
      <Chip icon={Images} label={t('dayOfPhotos')} href="/logbook/day" />
      <Chip icon={FolderOpen} label={t('photoFolder')} href="/logbook/folder" />
      <Chip icon={Upload} label={t('import')} href="/logbook/import" />
      {!isEmpty && (
        <Chip
          icon={Download}
          label={t('export')}
          onPress={() => saveCsv(t('fileName'), api('GET /logbook/export', { query: { separator } }))}
        />
      )}
    </ChipRow>
  );
}

export function LogbookScreen() {
  const t = useTexts();
  const format = useFormat();
  const statusText = useStatusText();
  const [text, setText] = useState(useLocalSearchParams<{ q?: string }>().q ?? '');
  const q = useDebounced(text.trim());
  const { sidePanel, largeText } = useLayout();
  const isTable = sidePanel && !largeText;
  const [sorting, setSorting] = useState(LATEST_FIRST);
  // The usual order stays unsaid, so that the device can place what waits for a signal.
  const isSorted = isTable && (sorting.sort !== LATEST_FIRST.sort || sorting.order !== LATEST_FIRST.order);
  const query = useApiPages(
    'GET /logbook/entries',
    { query: { q, limit: 50, ...(isSorted && sorting) } },
    { keepPrevious: true, persist: !q && !isSorted },
  );
  const entries = query.data;
  const unsent = useUnsentEntries();
  const refused = [...unsent.values()].filter(({ item }) => item.failed);
  function badgeOf(id: string) {
    const item = unsent.get(id)?.item;
    return item && <Badge tone={item.failed ? 'danger' : 'neutral'} label={statusText(item)} />;
  }
  const isEmpty = !text && !q && !query.isPlaceholderData && entries?.length === 0;
  const add = { label: t('add'), onPress: () => router.push('/logbook/new') };

  return (
    <Screen
      title={t('title')}
      subtitle={useTotalsText()}
      scroll={false}
      width={isTable ? 'full' : 'column'}
      actions={<IconButton icon={Plus} {...add} />}
    >
      <PagedList
        query={query}
        separator="none"
        header={
          <>
            {!isEmpty && (
              <SearchInput label={t('search')} maxLength={80} value={text} onChangeText={setText} />
            )}
            <Tools isEmpty={isEmpty} />
            {refused.length > 0 && (
              <VStack gap="none">
                {refused.slice(-REFUSED_SHOWN).map(({ entry }) => (
                  <EntryRow key={entry.id} entry={entry} href="/settings/uploads" badge={badgeOf(entry.id)} />
                ))}
              </VStack>
            )}
            {isTable && !isEmpty && <TableHead sorting={sorting} onSort={setSorting} />}
          </>
        }
        {...(refused.length > 0 && { ListEmptyComponent: null })}
        empty={
          q
            ? { text: t('nothingFound'), action: { label: t('showAll'), onPress: () => setText('') } }
            : { text: t('empty'), action: add }
        }
        renderItem={(entry, index) =>
          isTable ? (
            <TableRow entry={entry} badge={badgeOf(entry.id)} />
          ) : (
            <>
              {entry.day !== entries?.[index - 1]?.day && (
                <Text variant="caption" strong color="muted" role="heading" aria-level={2} style={styles.day}>
                  {`${format.weekday(entry.day)}, ${format.date(entry.day)}`}
                </Text>
              )}
              <EntryRow entry={entry} href={entryLink(entry)} badge={badgeOf(entry.id)} />
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.md } });
