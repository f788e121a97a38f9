import type { ArchiveDay } from '@spotter/domain/archive/endpoints';
import { monthAfter, weeksOf } from '@spotter/domain/archive/month';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { present } from '@/ui/dialogs';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { HStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useTexts } from '../texts';
import { DayCell } from './day-cell';
import { MonthSheet } from './month-sheet';

/** Any week that starts on a Monday. */
const WEEKDAYS = ['01', '02', '03', '04', '05', '06', '07'].map((day) => `2024-01-${day}`);

interface MonthGridProps {
  month: string;
  days: ArchiveDay[];
  selected?: string;
  onMonth: (month: string) => void;
  onDay: (day: string) => void;
}

export function MonthGrid({ month, days, selected, onMonth, onDay }: MonthGridProps) {
  const t = useTexts();
  const format = useFormat();
  const jump = () => present((close) => <MonthSheet month={month} onChoose={onMonth} onClose={close} />);
  return (
    <View>
      <HStack gap="none">
        <Touchable accessibilityHint={t('jump')} onPress={jump} style={styles.title}>
          <Text variant="section" style={styles.month}>
            {format.month(`${month}-01`)}
          </Text>
          <Icon icon={ChevronDown} color="muted" size={18} />
        </Touchable>
        <IconButton icon={NotebookPen} label={t('logbook')} href="/logbook" />
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => onMonth(monthAfter(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => onMonth(monthAfter(month, 1))}
        />
      </HStack>
      <HStack aria-hidden gap="none">
        {WEEKDAYS.map((day) => (
          <Text key={day} center variant="label" color="muted" style={styles.weekday}>
            {format.weekday(day)}
          </Text>
        ))}
      </HStack>
      {weeksOf(month).map((week, row) => (
        <HStack key={row} gap="none">
          {week.map((day, column) => (
            <DayCell
              key={column}
              day={day}
              entries={days.find((each) => each.day === day)}
              selected={day === selected}
              onPress={onDay}
            />
          ))}
        </HStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  month: { flexShrink: 1 },
  weekday: { flex: 1, paddingVertical: space.xs },
});
