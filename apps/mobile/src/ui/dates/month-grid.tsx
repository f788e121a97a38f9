import { monthAfter, weeksOf } from '@spotter/domain/time/month';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { defineTexts } from '@/platform/language/texts';
import { IconButton } from '../controls/icon-button';
import { HStack } from '../layout/stack';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';

const useTexts = defineTexts('month-grid', {
  de: { previous: 'Voriger Monat', next: 'Nächster Monat' },
  en: { previous: 'Previous month', next: 'Next month' },
});

/** A week that starts on a Monday. */
const WEEK = [1, 2, 3, 4, 5, 6, 7].map((date) => `2024-01-0${date}`);

interface MonthGridProps {
  /** Such as `2027-05`. */
  month: string;
  onMonthChange: (month: string) => void;
  /** Stands beside the arrows, in place of the month's name. */
  heading?: ReactNode;
  /** Keeps room for six weeks, so that the arrows stay in place in a sheet. */
  steady?: boolean;
  /** Gets a day such as `2027-05-22`. */
  renderDay: (day: string) => ReactNode;
}

export function MonthGrid({ month, onMonthChange, heading, steady, renderDay }: MonthGridProps) {
  const t = useTexts();
  const format = useFormat();
  const turn = (months: number) => () => onMonthChange(monthAfter(month, months));
  return (
    <View style={steady && styles.sixWeeks}>
      <HStack gap="none">
        {heading ?? (
          <Text variant="section" role="heading" aria-level={2} style={styles.fill}>
            {format.month(`${month}-01`)}
          </Text>
        )}
        <IconButton icon={ChevronLeft} label={t('previous')} onPress={turn(-1)} />
        <IconButton icon={ChevronRight} label={t('next')} onPress={turn(1)} />
      </HStack>
      <HStack aria-hidden gap="none" style={styles.weekdays}>
        {WEEK.map((day) => (
          <Text
            key={day}
            variant="label"
            color="muted"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </HStack>
      {weeksOf(month).map((week, row) => (
        <HStack key={row} gap="none">
          {week.map((day, column) => (
            <View key={column} style={styles.day}>
              {day && renderDay(day)}
            </View>
          ))}
        </HStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sixWeeks: { minHeight: 7 * size.target + space.xxl },
  weekdays: { paddingVertical: space.xs },
  day: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
