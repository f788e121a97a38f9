import { berlinDayOf } from '@spotter/domain/time/berlin';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { useNow } from '@/platform/use-now';
import { MonthGrid } from '@/ui/month-grid';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, size } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useTexts } from './texts';

const MAX_DOTS = 3;

interface TripCalendarProps {
  mine: boolean;
  selected?: string;
  onSelect: (day: string) => void;
}

export function TripCalendar({ mine, selected, onSelect }: TripCalendarProps) {
  const t = useTexts();
  const styles = useStyles();
  const format = useFormat();
  const today = berlinDayOf(new Date(useNow()));
  const [month, setMonth] = useState(today.slice(0, 7));
  const { data: counts } = useApiQuery('GET /trip-days', { query: { month, mine } });

  function renderDay(day: string) {
    const count = counts?.find((each) => each.day === day)?.count ?? 0;
    const isSelected = day === (selected ?? today);
    return (
      <Touchable
        aria-label={`${format.day(day)}: ${t('flights', { count })}`}
        aria-pressed={isSelected}
        onPress={() => onSelect(day)}
        style={[styles.day, count > 0 && styles.busy, isSelected && styles.selected]}
      >
        <Text
          mono
          strong={count > 0}
          maxFontSizeMultiplier={1.3}
          color={isSelected ? 'onAccent' : day < today ? 'muted' : 'text'}
        >
          {Number(day.slice(8))}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </Touchable>
    );
  }

  function turnTo(next: string) {
    setMonth(next);
    onSelect(today.startsWith(next) ? today : `${next}-01`);
  }

  return <MonthGrid month={month} onMonthChange={turnTo} renderDay={renderDay} />;
}

const useStyles = makeStyles((colors) => ({
  day: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  busy: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.accent },
  dots: { position: 'absolute', bottom: 6, flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radius.round, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
}));
