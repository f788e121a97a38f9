import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import type { Tip } from '@spotter/domain/tips/tip';
import { StyleSheet } from 'react-native';
import { aircraftLine, AircraftThumbnail } from '@/features/aircraft';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

/** What a tip says, set like a flight's row. It leads to the flight. */
export function TipFlight({ tip }: { tip: Tip }) {
  const t = useTexts();
  const format = useFormat();
  const { registration, type, airline, livery, direction, airport, sightingId, state } = tip;
  const time = tip.sourceAt ?? tip.expectedAt;
  const isToday = berlinDayOf(time) === berlinDayOf(new Date(useNow()));
  return (
    <Row
      tall
      mono
      href={sightingId ? `/flight/${sightingId}` : undefined}
      picture={
        <AircraftThumbnail registration={registration} type={type} airline={airline} livery={livery} />
      }
      title={registration ?? type}
      subtitle={dotted(livery, aircraftLine(tip))}
      trailing={
        <VStack gap="none" align="flex-end">
          <Text variant="label" color={isToday ? 'muted' : 'accent'}>
            {isToday ? t('today') : format.shortDay(time, AIRPORT_ZONE)}
          </Text>
          <Text variant="section" mono style={(state === 'off' || state === 'disputed') && styles.struck}>
            {format.time(time, AIRPORT_ZONE)}
          </Text>
          <Text variant="caption" mono color="muted">
            {direction === 'arr' ? 'ETA' : 'ETD'}{' '}
            <Text mono strong color="text">
              {airport}
            </Text>
          </Text>
        </VStack>
      }
    />
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
