import { berlinDayOf } from '../time/berlin.ts';
import type { Trip } from './trip.ts';

/** A trip as one day of a list shows it, with the take-off or landing that gives its time. */
export interface TripOnDay {
  id: string;
  day: string;
  trip: Trip;
  movement: Trip['movements'][number] | undefined;
}

export const dayOfMovement = ({ expectedAt }: { expectedAt: string }) => berlinDayOf(new Date(expectedAt));

function daysOf(trip: Trip): TripOnDay[] {
  const on = (day: string, movement: TripOnDay['movement']) => ({
    id: `${trip.id} ${day}`,
    day,
    trip,
    movement,
  });
  const landing = trip.movements.find(({ direction }) => direction === 'arr');
  const departure = on(trip.day, trip.movements[0]);
  return landing && dayOfMovement(landing) !== trip.day
    ? [departure, on(dayOfMovement(landing), landing)]
    : [departure];
}

/** Within a day, those with a time come first. */
const orderOf = ({ day, movement }: TripOnDay) => `${day} ${movement?.expectedAt ?? 'unknown'}`;

/** An overnight flight stands under the day it leaves and the day it lands. */
export const tripsByDay = (trips: Trip[], from: string) =>
  trips
    .flatMap(daysOf)
    .filter(({ day }) => day >= from)
    .sort((a, b) => orderOf(a).localeCompare(orderOf(b)));
