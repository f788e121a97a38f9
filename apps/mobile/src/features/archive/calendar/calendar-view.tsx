import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { HStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Text } from '@/ui/text/text';
import { useTexts } from '../texts';
import { DayEntries, dayLines } from './day-entries';
import { PhotoMonth } from './photo-month';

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
      <PhotoMonth month={month} days={days} selected={shown?.day} onMonth={setMonth} onDay={setChosen} />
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
      query={
        shown
          ? { ...entries, data: entries.data && dayLines(entries.data) }
          : { ...calendar, data: calendar.data && [] }
      }
      header={header}
      separator="none"
      empty={
        lastDay
          ? {
              compact: true,
              text: t('emptyMonth'),
              action: { label: t('toLast'), onPress: () => setMonth(lastDay.slice(0, 7)) },
            }
          : {
              compact: true,
              text: t('empty'),
              action: { label: t('post'), href: '/compose' },
              alternative: { label: t('import'), href: '/logbook/import' },
            }
      }
      renderItem={(line) => <DayEntries line={line} />}
    />
  );
}
