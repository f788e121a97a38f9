import { isOver, isWithdrawn } from '@spotter/domain/sightings/movement';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { delayMinutes } from '@spotter/domain/sightings/timing';
import { whyTexts } from '@spotter/domain/sightings/why-text';
import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import { HStack, VStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { ChangeBadge } from './change-badge';
import { FlightProgress } from './flight-progress';
import { nameOf, timeLabelOf } from './flight-words';
import { useTexts } from './texts';

/** A longer name would be cut off in its badge on a small phone. */
const BADGE_LETTERS = 24;

export function FlightSummary({ sighting, now }: { sighting: Sighting; now: number }) {
  const t = useTexts();
  const format = useFormat();
  const language = useLanguage();
  const { livery, regular, airlineName, typeName, expectedAt, scheduledAt, status, inferred } = sighting;
  const delay = delayMinutes(sighting);
  const { largeText } = useLayout();
  const isNamedApart = !!livery && (largeText || livery.length > BADGE_LETTERS);

  function punctuality() {
    if (delay) return `${t('insteadOf')} ${format.time(scheduledAt, AIRPORT_ZONE)}`;
    if (inferred || isWithdrawn(status) || isOver(status)) return null;
    return t(status === 'airborne' || expectedAt !== scheduledAt ? 'onTime' : 'asScheduled');
  }

  return (
    <VStack gap="sm">
      <HStack wrap>
        {!!livery && (
          <Badge tone="livery" label={isNamedApart ? t('livery') : t('liveryNamed', { name: livery })} />
        )}
        {isNamedApart && (
          <Text strong color="livery" style={styles.shrink}>
            {livery}
          </Text>
        )}
        {whyTexts(sighting, language).map((why) => (
          <Badge key={why} tone="accent" label={why.charAt(0).toUpperCase() + why.slice(1)} />
        ))}
        {regular && <Badge label={t('regular')} />}
        <ChangeBadge sighting={sighting} />
      </HStack>
      <VStack gap="none">
        <HStack wrap justify="space-between">
          <Text variant="board" role="heading" selectable style={styles.shrink}>
            {nameOf(sighting) ?? t('unknownAircraft')}
          </Text>
          <Text
            variant="board"
            color={delay ? 'danger' : 'text'}
            style={isWithdrawn(status) && styles.struck}
          >
            {format.time(expectedAt, AIRPORT_ZONE)}
          </Text>
        </HStack>
        <HStack wrap={largeText} justify="space-between" align="flex-start">
          <Text color="muted" style={styles.shrink}>
            {dotted(airlineName, typeName)}
          </Text>
          <Text color="muted">
            {dotted(format.otherDay(expectedAt, now, AIRPORT_ZONE), timeLabelOf(sighting), punctuality())}
          </Text>
        </HStack>
      </VStack>
      <FlightProgress sighting={sighting} now={now} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
