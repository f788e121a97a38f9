import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { dayOfMovement, type TripOnDay } from '@spotter/domain/trips/days';
import type { Trip } from '@spotter/domain/trips/trip';
import type { ComponentProps } from 'react';
import { useFormat } from '@/platform/language/format';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function useTravellerName() {
  const t = useTexts();
  return ({ mine, traveller }: Trip) => (mine ? t('you') : (traveller?.displayName ?? t('someone')));
}

export function TripPicture({ trip, ...frame }: { trip: Trip } & ComponentProps<typeof Photo>) {
  const drawing = (
    <AircraftIllustration
      typeIcao={trip.movements[0]?.typeIcao}
      airlineIcao={trip.airlineIcao}
      phase="cruise"
      seed={trip.flightNo}
    />
  );
  return <Photo fallback={drawing} {...frame} />;
}

export function TripRow({ trip, day, movement }: TripOnDay) {
  const t = useTexts();
  const format = useFormat();
  const travellerName = useTravellerName();
  return (
    <Row
      tall
      mono
      href={`/trip/${trip.id}`}
      picture={<TripPicture trip={trip} width={84} height={56} radius="thumbnail" />}
      title={`${trip.fromAirport} → ${trip.toAirport}`}
      subtitle={dotted(trip.flightNo, movement?.registration, travellerName(trip))}
      trailing={
        movement && (
          <VStack gap="none" align="flex-end">
            <Text variant="headline" mono>
              {format.time(movement.expectedAt, AIRPORT_ZONE)}
            </Text>
            {dayOfMovement(movement) !== day && (
              <Text variant="label" color="muted">
                {t(`${movement.direction}On`, { weekday: format.weekday(movement.expectedAt, AIRPORT_ZONE) })}
              </Text>
            )}
          </VStack>
        )
      }
    />
  );
}
