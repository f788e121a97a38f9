import { berlinDayOf } from '@spotter/domain/time/berlin';
import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { DayCell } from '@/ui/dates/day-cell';
import { MonthGrid } from '@/ui/dates/month-grid';
import { useTexts } from './texts';

interface TripCalendarProps {
  mine: boolean;
  selected?: string;
  onSelect: (day: string) => void;
}

export function TripCalendar({ mine, selected, onSelect }: TripCalendarProps) {
  const t = useTexts();
  const format = useFormat();
  const today = berlinDayOf(new Date(useNow()));
  const [month, setMonth] = useState(today.slice(0, 7));
  const { data: counts } = useApiQuery('GET /trip-days', { query: { month, mine } });

  function renderDay(day: string) {
    const count = counts?.find((each) => each.day === day)?.count ?? 0;
    return (
      <DayCell
        day={day}
        label={`${format.day(day)}: ${t('flights', { count })}`}
        today={day === today}
        chosen={day === (selected ?? today)}
        muted={day < today}
        entries={count}
        onPress={() => onSelect(day)}
      />
    );
  }

  function turnTo(next: string) {
    setMonth(next);
    onSelect(today.startsWith(next) ? today : `${next}-01`);
  }

  return <MonthGrid month={month} onMonthChange={turnTo} renderDay={renderDay} />;
}
