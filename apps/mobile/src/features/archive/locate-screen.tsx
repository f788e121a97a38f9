import { MAX_ENTRIES_AT_ONCE, type Entry } from '@spotter/domain/logbook/entry';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { View } from 'react-native';
import { EntryRow } from '@/features/logbook';
import { useApiPages } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { CheckMark } from '@/ui/controls/check-mark';
import { Touchable } from '@/ui/controls/touchable';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { addLocation } from './add-location';
import { useTexts } from './texts';

export function LocateScreen() {
  const t = useTexts();
  const format = useFormat();
  const { homeAirport } = useMe();
  const query = useApiPages('GET /archive/entries', { query: { unlocated: true, limit: 100 } });
  const [ids, setIds] = useState<string[]>([]);
  const entries = query.data ?? [];
  const chosen = entries.filter(({ id }) => ids.includes(id));
  const select = (more: Entry[]) =>
    setIds([...new Set([...ids, ...more.map(({ id }) => id)])].slice(0, MAX_ENTRIES_AT_ONCE));

  function renderEntry(entry: Entry, index: number) {
    const checked = ids.includes(entry.id);
    return (
      <View>
        {entries[index - 1]?.day !== entry.day && (
          <Button
            compact
            variant="text"
            label={t('selectDay', { date: format.date(entry.day) })}
            onPress={() => select(entries.filter(({ day }) => day === entry.day))}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
        <Touchable
          role="checkbox"
          aria-checked={checked}
          onPress={() => (checked ? setIds(ids.filter((id) => id !== entry.id)) : select([entry]))}
          style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}
        >
          <CheckMark checked={checked} />
          <View style={{ flex: 1 }}>
            <EntryRow entry={entry} />
          </View>
        </Touchable>
      </View>
    );
  }

  const footer = entries.length > 0 && (
    <Button
      disabled={chosen.length === 0}
      label={t('addLocationTo', { count: chosen.length })}
      onPress={() => addLocation(chosen, homeAirport, () => setIds([])).catch(toast.error)}
    />
  );

  return (
    <Screen title={t('unlocated')} scroll={false} footer={footer}>
      <PagedList
        query={query}
        extraData={ids}
        header={entries.length > 0 && <Text color="muted">{t('locateHint')}</Text>}
        empty={{
          icon: MapPinCheck,
          text: t('allLocated'),
          action: { label: t('toArchive'), href: '/profile?view=map' },
        }}
        renderItem={renderEntry}
      />
    </Screen>
  );
}
