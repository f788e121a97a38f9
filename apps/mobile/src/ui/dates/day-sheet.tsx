import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { Sheet } from '../overlays/sheet';
import { DayCell } from './day-cell';
import { MonthGrid } from './month-grid';

interface DaySheetProps {
  title: string;
  value: string | undefined;
  onPick: (day: string) => void;
  onClose: () => void;
}

export function DaySheet({ title, value, onPick, onClose }: DaySheetProps) {
  const format = useFormat();
  const today = lightFormat(useNow(), 'yyyy-MM-dd');
  const [month, setMonth] = useState((value ?? today).slice(0, 7));

  const renderDay = (day: string) => (
    <DayCell
      day={day}
      label={format.day(day)}
      today={day === today}
      chosen={day === value}
      onPress={() => {
        onPick(day);
        onClose();
      }}
    />
  );

  return (
    <Sheet wide="prompt" title={title} onClose={onClose}>
      <MonthGrid steady month={month} onMonthChange={setMonth} renderDay={renderDay} />
    </Sheet>
  );
}
