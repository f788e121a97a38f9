import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { currentPosition } from '@spotter/domain/sightings/timing';
import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function FlightFacts({ sighting, now }: { sighting: Sighting; now: number }) {
  const t = useTexts();
  const format = useFormat();
  const airport = regionalAirport(sighting.airport);
  const position = currentPosition(sighting, now);
  const ends = [
    dotted(format.city(sighting.farAirportName), sighting.farAirport),
    dotted(format.city(airport?.city), sighting.airport),
  ];
  const [origin, destination] = sighting.direction === 'arr' ? ends : [ends[1], ends[0]];
  const facts = {
    flightNo: sighting.flightNo,
    callsign: sighting.callsign,
    origin,
    destination,
    scheduled: !sighting.inferred && format.dateTime(sighting.scheduledAt, AIRPORT_ZONE),
    status: sighting.status !== 'scheduled' && !sighting.inferred && t(sighting.status),
    plannedAircraft: sighting.previousRegistration,
    position:
      position &&
      airport &&
      t('positionAt', {
        distance: format.distance(distanceMetres(position, airport)),
        feet: format.number(position.altitudeFeet),
        time: format.time(position.at, AIRPORT_ZONE),
      }),
  };
  return (
    <Card>
      {(Object.keys(facts) as (keyof typeof facts)[])
        .filter((name) => facts[name])
        .map((name) => (
          <HStack key={name} justify="space-between" align="flex-start" gap="lg">
            <Text color="muted">{t(name)}</Text>
            <Text selectable style={styles.value}>
              {facts[name]}
            </Text>
          </HStack>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1, textAlign: 'right' } });
