import type { Entry } from '@spotter/domain/logbook/entry';
import { lightFormat } from 'date-fns/lightFormat';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { entryLink, EntryRow } from '@/features/logbook';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/me';
import { useApiPages, useApiQuery } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { IconButton } from '@/ui/icon-button';
import { PagedList } from '@/ui/paged-list';
import { HStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { addLocation } from '../add-location';
import { useTexts } from '../texts';
import { MonthGrid } from './month-grid';

function DayEntry({ entry }: { entry: Entry }) {
  const t = useTexts();
  const { homeAirport } = useMe();
  return (
    <HStack gap="none">
      <View style={{ flex: 1 }}>
        <EntryRow entry={entry} href={entryLink(entry)} />
      </View>
      {!entry.location && (
        <IconButton
          icon={MapPinPlus}
          color="accent"
          label={t('addLocation')}
          onPress={() => addLocation([entry], homeAirport).catch(toast.error)}
        />
      )}
    </HStack>
  );
}

export function CalendarView() {
  const t = useTexts();
  const format = useFormat();
  const [month, setMonth] = useState(() => lightFormat(new Date(), 'yyyy-MM'));
  const [chosen, setChosen] = useState<string>();
  const lastDay = useApiQuery('GET /logbook/totals').data?.lastDay;
  const calendar = useApiQuery('GET /archive/months/:month', { params: { month } });
  const days = calendar.data ?? [];
  const shown = days.find(({ day }) => day === chosen) ?? days.at(-1);
  const entries = useApiPages(
    'GET /logbook/entries',
    { query: { from: shown?.day, to: shown?.day } },
    { enabled: !!shown },
  );

  const header = (
    <>
      <MonthGrid month={month} days={days} selected={shown?.day} onMonth={setMonth} onDay={setChosen} />
      {shown && (
        <HStack justify="space-between" wrap>
          <Text variant="headline">{format.day(shown.day)}</Text>
          <Text variant="caption" color="muted">
            {t('entries', { count: shown.count })}
          </Text>
        </HStack>
      )}
    </>
  );

  return (
    <PagedList
      query={shown ? entries : { ...calendar, data: calendar.data && [] }}
      header={header}
      empty={
        lastDay
          ? {
              text: t('emptyMonth'),
              action: { label: t('toLast'), onPress: () => setMonth(lastDay.slice(0, 7)) },
            }
          : { text: t('empty'), action: { label: t('post'), href: '/compose' } }
      }
      renderItem={(entry: Entry) => <DayEntry entry={entry} />}
    />
  );
}
