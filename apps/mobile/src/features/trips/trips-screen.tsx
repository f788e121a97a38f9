import type { Trip } from '@spotter/domain/trips/trip';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiPages } from '@/platform/data/queries';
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

/** Within a day, those with a time come first. */
const orderOf = ({ day, movements }: Trip) => `${day} ${movements[0]?.expectedAt ?? 'unknown'}`;

export function TripsScreen() {
  const t = useTexts();
  const format = useFormat();
  const [from, setFrom] = useState<string>();
  const [whose, setWhose] = useState<'everyone' | 'mine'>('everyone');
  const mine = whose === 'mine';
  const trips = useApiPages('GET /trips', { query: { from, mine } }, { keepPrevious: true });
  const inOrder = trips.data && [...trips.data].sort((a, b) => orderOf(a).localeCompare(orderOf(b)));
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
        renderItem={(trip, index) => (
          <>
            {inOrder?.[index - 1]?.day === trip.day ? (
              <Divider />
            ) : (
              <Text variant="headline" role="heading" aria-level={2} style={styles.day}>
                {format.day(trip.day)}
              </Text>
            )}
            <TripRow trip={trip} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.md } });
