import { isWithdrawn } from '@spotter/domain/sightings/movement';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { delayMinutes } from '@spotter/domain/sightings/timing';
import { whyTexts } from '@spotter/domain/sightings/why-text';
import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { StyleSheet, View } from 'react-native';
import { SeenMark, useNewMark } from '@/features/logbook';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { ChangeBadge } from './change-badge';
import { DoubtLine } from './doubt-line';
import { FlightPicture } from './flight-picture';
import { nameOf, shortTypeOf, timeLabelOf } from './flight-words';
import { useTexts } from './texts';

/** No line begins or ends with it. */
const BOUND_DOT = '\u00a0·\u00a0';

interface SightingRowProps {
  sighting: ListedSighting;
  /** In place of the airline. */
  route?: string;
  /** Below the time, in place of the airport. */
  caption?: string;
}

function Subtitle({ sighting, route }: SightingRowProps) {
  const t = useTexts();
  const format = useFormat();
  const { livery, airlineName, previousRegistration, scheduledAt, reasons, flightNo, alerted } = sighting;
  const why = dotted(livery && t('quoted', { name: livery }), ...whyTexts(sighting, useLanguage()));
  const operator = dotted(alerted && t('yourAlert'), reasons.includes('trip') && flightNo, airlineName);
  const lead = why || route || operator;
  const before =
    previousRegistration ?? (delayMinutes(sighting) ? format.time(scheduledAt, AIRPORT_ZONE) : null);
  const detail = [why && route, shortTypeOf(sighting), before && t('insteadOf')]
    .filter(Boolean)
    .join(BOUND_DOT);
  const newMark = useNewMark(sighting);
  return (
    <>
      {!!newMark && (
        <Text strong color="accent">
          {newMark}
        </Text>
      )}
      {!!newMark && !!lead && BOUND_DOT}
      {lead}
      {!!(newMark || lead) && !!detail && ' · '}
      {detail}
      {!!before && ' '}
      {!!before && (
        <Text mono style={!previousRegistration && styles.struck}>
          {before.replace('-', '\u2060-\u2060')}
        </Text>
      )}
    </>
  );
}

export function SightingRow({ sighting, route, caption }: SightingRowProps) {
  const t = useTexts();
  const format = useFormat();
  const { id, expectedAt, airport, status } = sighting;
  const otherDay = format.otherDay(expectedAt, useNow(), AIRPORT_ZONE);
  const hasPicture = !useLayout().largeText;
  return (
    <View>
      <View>
        <Row
          tall
          mono
          testID="sighting"
          href={`/flight/${id}`}
          picture={<FlightPicture sighting={sighting} width={84} height={56} radius="thumbnail" />}
          title={nameOf(sighting) ?? t('unknownAircraft')}
          badge={<ChangeBadge sighting={sighting} />}
          subtitle={<Subtitle sighting={sighting} route={route} />}
          trailing={
            <VStack gap="none" align="flex-end">
              {!!otherDay && (
                <Text variant="label" color="muted">
                  {otherDay}
                </Text>
              )}
              <Text
                variant="section"
                mono
                color={delayMinutes(sighting) ? 'danger' : 'text'}
                style={isWithdrawn(status) && styles.struck}
              >
                {format.time(expectedAt, AIRPORT_ZONE)}
              </Text>
              {caption ? (
                <Text variant="label" color="muted">
                  {caption}
                </Text>
              ) : (
                <Text variant="caption" mono color="muted">
                  {timeLabelOf(sighting)}{' '}
                  <Text mono strong color="text">
                    {airport}
                  </Text>
                </Text>
              )}
            </VStack>
          }
        />
        {hasPicture && <SeenMark sighting={sighting} style={styles.seen} />}
      </View>
      {!isWithdrawn(status) && <DoubtLine {...sighting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Over the picture's lower left corner.
  seen: { position: 'absolute', left: -7, top: '50%', marginTop: -9 },
  struck: { textDecorationLine: 'line-through' },
});
