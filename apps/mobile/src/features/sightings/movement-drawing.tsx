import { skyAt } from '@spotter/domain/illustration/sky';
import type { Direction } from '@spotter/domain/sightings/flight-record';
import { berlinDayAndTimeOf } from '@spotter/domain/time/berlin';
import type { ComponentProps } from 'react';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';

interface MovementDrawingProps extends Omit<
  ComponentProps<typeof AircraftIllustration>,
  'sky' | 'phase' | 'seed'
> {
  movement: { airport: string; direction: Direction; expectedAt: string };
}

/** An aircraft that lands or takes off, in the hour's light. */
export function MovementDrawing({
  movement: { airport, direction, expectedAt },
  ...aircraft
}: MovementDrawingProps) {
  return (
    <AircraftIllustration
      {...aircraft}
      sky={skyAt(parseInt(berlinDayAndTimeOf(expectedAt).time, 10))}
      phase={direction === 'arr' ? 'landing' : 'takeoff'}
      seed={airport}
    />
  );
}
