import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { isWeekend, type AirportDay, type Week } from '@spotter/domain/spots/forecast/week';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plane from 'lucide-react-native/icons/plane';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon, type IconType } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useFontScale } from '@/ui/theme/font-scale';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space, type ColorName } from '@/ui/theme/tokens';
import { RunwayLine, SkyLine, useSpellWords, WindLine } from './spell-parts';
import { useWeekTexts } from './week-texts';

const WIDTH = { day: 36, leastCell: 88 };

function Count({ icon, color, count }: { icon: IconType; color: ColorName; count: number }) {
  if (count === 0) return null;
  return (
    <HStack gap="none">
      <Icon icon={icon} color={color} size={12} />
      <Text variant="label" strong color={color}>
        {`\u2009${count}`}
      </Text>
    </HStack>
  );
}

/** What comes besides the weather, in words. */
export function useUsualWords() {
  const t = useWeekTexts();
  return ({ usualLiveries, usualRare, tips }: Omit<AirportDay, 'weather'>) => [
    ...(tips > 0 ? [t('tips', { count: tips })] : []),
    ...(usualLiveries > 0 ? [t('liveries', { count: usualLiveries })] : []),
    ...(usualRare > 0 ? [t('rare', { count: usualRare })] : []),
  ];
}

function Cell({ day, isBest, weather, ...rest }: AirportDay & { day: string; isBest: boolean }) {
  const t = useWeekTexts();
  const styles = useStyles();
  const format = useFormat();
  const [wordsOf, usualWordsOf] = [useSpellWords(), useUsualWords()];
  const words = weather ? Object.values(wordsOf(weather)) : [t('noWeather')];
  return (
    <Touchable
      href={`/plan/${rest.airport}?day=${day}`}
      style={[styles.cell, weather?.sky === 'sunny' && styles.sunny, isBest && styles.best]}
    >
      <View
        role="img"
        aria-label={[rest.airport, format.day(day), ...words, ...usualWordsOf(rest)].join(', ')}
        style={styles.signs}
      >
        {weather ? <SkyLine {...weather} /> : <Text color="muted">–</Text>}
        <HStack justify="space-between" align="flex-start" gap="none">
          <VStack gap="none">
            {weather && <WindLine {...weather} />}
            {weather && <RunwayLine {...weather} />}
          </VStack>
          <VStack gap="none" align="flex-end" style={styles.counts}>
            <Count icon={Megaphone} color="accent" count={rest.tips} />
            <Count icon={Sparkles} color="livery" count={rest.usualLiveries} />
            <Count icon={Plane} color="muted" count={rest.usualRare} />
          </VStack>
        </HStack>
      </View>
    </Touchable>
  );
}

/** A line for each day and a column for each airport. Columns that do not fit scroll sideways. */
export function WeekGrid({
  week: { airports, days },
  best,
}: {
  week: Week;
  best?: { day: string; airport: string };
}) {
  const styles = useStyles();
  const format = useFormat();
  const scale = useFontScale();
  const dayWidth = { width: WIDTH.day * scale };
  const minWidth = (WIDTH.day + airports.length * (WIDTH.leastCell + space.xs)) * scale;
  return (
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={[styles.content, { minWidth }]}>
      <VStack gap="xs" grow>
        <HStack gap="xs">
          <View style={dayWidth} />
          {airports.map((code) => (
            <View key={code} style={styles.heading}>
              <Text variant="headline" mono>
                {code}
              </Text>
              <Text variant="label" color="muted" numberOfLines={1}>
                {format.city(regionalAirport(code)?.city)}
              </Text>
            </View>
          ))}
        </HStack>
        {days.map(({ day, airports: cells }) => (
          <HStack key={day} gap="xs" align="stretch">
            <VStack gap="none" justify="center" style={dayWidth}>
              <Text variant="caption" strong color={isWeekend(day) ? 'accent' : 'muted'}>
                {format.weekday(day)}
              </Text>
              <Text variant="section" mono color={isWeekend(day) ? 'accent' : 'text'}>
                {Number(day.slice(8))}
              </Text>
            </VStack>
            {cells.map((cell) => (
              <Cell
                key={cell.airport}
                {...cell}
                day={day}
                isBest={best?.day === day && best.airport === cell.airport}
              />
            ))}
          </HStack>
        ))}
      </VStack>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  scroller: { flexGrow: 0 },
  content: { width: '100%' },
  heading: { flex: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
  cell: {
    flex: 1,
    minHeight: 56,
    padding: space.sm - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surface,
  },
  signs: { gap: 2 },
  sunny: { backgroundColor: colors.accentSoft },
  best: { borderColor: colors.accent },
  counts: { paddingTop: 1, gap: 2 },
}));
