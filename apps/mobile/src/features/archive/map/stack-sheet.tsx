import type { ArchivePin } from '@spotter/domain/archive/endpoints';
import { View } from 'react-native';
import { entryLink, EntryRow } from '@/features/logbook';
import { useApiPages } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { PagedList } from '@/ui/lists/paged-list';
import { Sheet } from '@/ui/overlays/sheet';
import { useTexts } from '../texts';

export function StackSheet({
  stack,
  onClose,
}: {
  stack: Extract<ArchivePin, { kind: 'stack' }>;
  onClose: () => void;
}) {
  const t = useTexts();
  const format = useFormat();
  const entries = useApiPages('GET /archive/entries', { query: { ...stack.entries, limit: 50 } });
  return (
    <Sheet wide="panel" title={t('entries', { count: stack.count })} scroll={false} onClose={onClose}>
      <View style={{ height: 440, flexShrink: 1 }}>
        <PagedList
          query={entries}
          padded={false}
          empty={{ text: t('empty') }}
          renderItem={(entry) => (
            <EntryRow entry={entry} href={entryLink(entry)} onPress={onClose} when={format.date(entry.day)} />
          )}
        />
      </View>
    </Sheet>
  );
}
