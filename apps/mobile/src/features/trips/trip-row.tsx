import type { Trip } from '@spotter/domain/trips/trip';
import { AIRPORT_ZONE, dotted } from '@/features/sightings';
import { useFormat } from '@/platform/format';
import { AircraftIllustration } from '@/ui/aircraft-illustration';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

export function useTravellerName() {
  const t = useTexts();
  return ({ mine, traveller }: Trip) => (mine ? t('you') : (traveller?.displayName ?? t('someone')));
}

export function TripRow({ trip }: { trip: Trip }) {
  const format = useFormat();
  const travellerName = useTravellerName();
  const [movement] = trip.movements;
  const drawing = (
    <AircraftIllustration
      typeIcao={movement?.typeIcao}
      airlineIcao={trip.airlineIcao}
      phase="cruise"
      seed={trip.flightNo}
      width={360}
      height={240}
    />
  );
  return (
    <Row
      tall
      mono
      href={`/trip/${trip.id}`}
      leading={<Photo width={84} height={56} radius="thumbnail" fallback={drawing} />}
      title={`${trip.fromAirport} → ${trip.toAirport}`}
      subtitle={dotted(trip.flightNo, movement?.registration, travellerName(trip))}
      trailing={
        movement && (
          <Text variant="headline" mono>
            {format.time(movement.expectedAt, AIRPORT_ZONE)}
          </Text>
        )
      }
    />
  );
}
