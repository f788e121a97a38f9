import { berlinDayOf } from '@spotter/domain/time/berlin';
import { tripsByDay } from '@spotter/domain/trips/days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiPages } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Divider } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import { TripCalendar } from './trip-calendar';
import { TripRow } from './trip-row';

export function TripsScreen() {
  const t = useTexts();
  const format = useFormat();
  const [from, setFrom] = useState<string>();
  const [whose, setWhose] = useState<'everyone' | 'mine'>('everyone');
  const mine = whose === 'mine';
  const trips = useApiPages('GET /trips', { query: { from, mine } }, { keepPrevious: true });
  const today = berlinDayOf(new Date(useNow()));
  const inOrder = trips.data && tripsByDay(trips.data, from ?? today);
  const options = optionsOf(['everyone', 'mine'], t);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button icon={Plus} label={t('add')} href={from ? `/trip/edit?day=${from}` : '/trip/edit'} />}
    >
      <PagedList
        query={{ ...trips, data: inOrder }}
        separator="none"
        empty={{ text: t('empty') }}
        header={
          <>
            <Segmented aria-label={t('title')} options={options} value={whose} onChange={setWhose} />
            <TripCalendar mine={mine} selected={from} onSelect={setFrom} />
          </>
        }
        renderItem={(entry, index) => (
          <>
            {inOrder?.[index - 1]?.day === entry.day ? (
              <Divider />
            ) : (
              <Text variant="headline" role="heading" aria-level={2} style={styles.day}>
                {format.day(entry.day)}
              </Text>
            )}
            <TripRow {...entry} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.md } });
