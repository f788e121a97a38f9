import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { defineTexts } from '@/platform/texts';
import { IconButton } from './icon-button';
import { HStack } from './stack';
import { Text } from './text';
import { size } from './tokens';

const useTexts = defineTexts('month-grid', {
  de: { previous: 'Voriger Monat', next: 'Nächster Monat' },
  en: { previous: 'Previous month', next: 'Next month' },
});

/** A week that starts on a Monday. */
const WEEK = [1, 2, 3, 4, 5, 6, 7].map((date) => `2024-01-0${date}`);

function dateIn(month: string, date: number, monthsLater = 0) {
  const [year = 0, number = 1] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + monthsLater, date));
}

interface MonthGridProps {
  /** Such as `2027-05`. */
  month: string;
  onMonthChange: (month: string) => void;
  /** Gets a day such as `2027-05-22`. */
  renderDay: (day: string) => ReactNode;
}

export function MonthGrid({ month, onMonthChange, renderDay }: MonthGridProps) {
  const t = useTexts();
  const format = useFormat();
  const blanks = (dateIn(month, 1).getUTCDay() + 6) % 7;
  const days = Array.from({ length: dateIn(month, 0, 1).getUTCDate() }, (_, index) =>
    dateIn(month, index + 1)
      .toISOString()
      .slice(0, 10),
  );
  const turn = (months: number) => () => onMonthChange(dateIn(month, 1, months).toISOString().slice(0, 7));
  return (
    <View>
      <HStack gap="none">
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {format.month(`${month}-01`)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previous')}

          onPress={turn(-1)}
        />
        <IconButton icon={ChevronRight} label={t('next')} onPress={turn(1)} />
      </HStack>
      <View aria-hidden style={styles.grid}>
        {WEEK.map((day) => (
          <Text
            key={day}
            variant="label"
            color="muted"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {WEEK.slice(0, blanks).map((blank) => (
          <View key={blank} style={styles.column} />
        ))}
        {days.map((day) => (
          <View key={day} style={[styles.column, styles.day]}>
            {renderDay(day)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  day: { minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
});
