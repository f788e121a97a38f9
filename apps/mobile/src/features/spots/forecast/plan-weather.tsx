import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import type { Spell } from '@spotter/domain/spots/forecast/week';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { useFontScale } from '@/ui/theme/font-scale';
import { space } from '@/ui/theme/tokens';
import { RunwayLine, SkyLine, useSpellWords, WindLine } from './spell-parts';
import { useTexts } from './texts';
import { useWeekTexts } from './week-texts';

function SpellColumn({ spell, timeZone }: { spell: Spell; timeZone: string }) {
  const t = useWeekTexts();
  const format = useFormat();
  const hours = `${format.time(spell.from, timeZone)}–${format.time(spell.to, timeZone)}`;
  const cover =
    spell.sky === 'rain'
      ? `${format.number(spell.rainMm)} mm`
      : t('cloud', { percent: Math.round(spell.cloud * 100) });
  const label = [hours, ...Object.values(useSpellWords()(spell)), cover].join(', ');
  return (
    <VStack
      accessible
      role="img"
      aria-label={label}
      gap="xs"
      align="center"
      style={{ flexGrow: 1, flexBasis: 88 * useFontScale() }}
    >
      <Text variant="label" mono color="muted">
        {hours}
      </Text>
      <SkyLine {...spell} />
      <Text variant="caption" color="muted">
        {cover}
      </Text>
      <WindLine {...spell} />
      <RunwayLine {...spell} />
    </VStack>
  );
}

export function PlanWeather({ plan: { daylight, timeZone, spells } }: { plan: DayPlan }) {
  const t = useTexts();
  const format = useFormat();
  if (!daylight) return null;
  return (
    <Card list>
      <Row
        mono
        icon={Sunrise}
        title={`${format.time(daylight.from, timeZone)}–${format.time(daylight.to, timeZone)}`}
        subtitle={t('daylight')}
      />
      {spells.length > 0 && (
        <HStack wrap align="flex-start" style={styles.spells}>
          {spells.map((spell) => (
            <SpellColumn key={spell.from} spell={spell} timeZone={timeZone} />
          ))}
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ spells: { paddingVertical: space.md, rowGap: space.lg } });
