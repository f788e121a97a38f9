import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useFormat } from '@/platform/format';
import { useNow } from '@/platform/use-now';
import { MonthGrid } from './month-grid';
import { Sheet } from './sheet';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, size } from './tokens';
import { Touchable } from './touchable';

interface DaySheetProps {
  title: string;
  value: string | undefined;
  onPick: (day: string) => void;
  onClose: () => void;
}

export function DaySheet({ title, value, onPick, onClose }: DaySheetProps) {
  const styles = useStyles();
  const format = useFormat();
  const today = lightFormat(useNow(), 'yyyy-MM-dd');
  const [month, setMonth] = useState((value ?? today).slice(0, 7));

  const renderDay = (day: string) => (
    <Touchable
      aria-label={format.day(day)}
      aria-pressed={day === value}
      style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
      onPress={() => {
        onPick(day);
        onClose();
      }}
    >
      <Text mono color={day === value ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );

  return (
    <Sheet wide="prompt" title={title} onClose={onClose}>
      <MonthGrid steady month={month} onMonthChange={setMonth} renderDay={renderDay} />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  day: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent },
}));
