import type { ArchiveDay } from '@spotter/domain/archive/endpoints';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { MonthGrid } from '@/ui/dates/month-grid';
import { present } from '@/ui/overlays/dialogs';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';
import { useTexts } from '../texts';
import { DayCell } from './day-cell';
import { MonthSheet } from './month-sheet';

interface PhotoMonthProps {
  month: string;
  days: ArchiveDay[];
  selected?: string;
  onMonth: (month: string) => void;
  onDay: (day: string) => void;
}

export function PhotoMonth({ month, days, selected, onMonth, onDay }: PhotoMonthProps) {
  const t = useTexts();
  const format = useFormat();
  const jump = () => present((close) => <MonthSheet month={month} onChoose={onMonth} onClose={close} />);
  const heading = (
    <Touchable accessibilityHint={t('jump')} onPress={jump} style={styles.title}>
      <Text variant="section" style={styles.month}>
        {format.month(`${month}-01`)}
      </Text>
      <Icon icon={ChevronDown} color="muted" size={18} />
    </Touchable>
  );
  return (
    <MonthGrid
      month={month}
      onMonthChange={onMonth}
      heading={heading}
      renderDay={(day) => (
        <DayCell
          day={day}
          entries={days.find((each) => each.day === day)}
          selected={day === selected}
          onPress={onDay}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  month: { flexShrink: 1 },
});
