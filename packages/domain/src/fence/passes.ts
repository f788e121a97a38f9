import { registrationKey } from '../aircraft/registration.ts';
import type { Direction } from '../sightings/flight-record.ts';
import { isOver, isWithdrawn } from '../sightings/movement.ts';
import type { Sighting } from '../sightings/sighting.ts';
import { GRACE_MS } from '../sightings/timing.ts';
import { MINUTE_MS } from '../time/units.ts';
import type { Fence } from './endpoints.ts';
import { LINGER_MS, type NearbyAircraft } from './sky.ts';

/** A listed flight, an aircraft that is heard, or both as one. */
export interface Subject {
  flight?: Sighting;
  aircraft?: NearbyAircraft;
}

/** One landing or take-off, as it is seen from the fence. */
export interface Pass extends Subject {
  key: string;
  direction: Direction;
  time: number;
  isOver: boolean;
  /** Seen on its centre line. */
  runway: string | null;
}

/** Less than any round trip, and more than a timetable is usually off. */
const SAME_FLIGHT_MS = 75 * MINUTE_MS;
const NEARBY_MS = 20 * MINUTE_MS;
/** An estimate to the second is still a little off. */
const TOUCHDOWN_MS = 20_000;
export const WARNING_MS = 3 * MINUTE_MS;

const isSameAirframe = (a: string | null, b: string | null) =>
  !!a && !!b && registrationKey(a) === registrationKey(b);

/** Its listed flight. One that is not seen to land or leave here can only be that of about now. */
export function flightOf({ registration, callsign, movement, seenAt }: NearbyAircraft, flights: Sighting[]) {
  const offset = ({ expectedAt }: Sighting) =>
    Math.abs(Date.parse(expectedAt) - Date.parse(movement?.at ?? seenAt));
  const fits = (flight: Sighting) =>
    movement
      ? flight.direction === movement.direction && offset(flight) <= SAME_FLIGHT_MS
      : offset(flight) <= NEARBY_MS;
  const near = flights.filter(fits).sort((a, b) => offset(a) - offset(b));
  return (
    near.find((flight) => callsign && flight.callsign === callsign) ??
    near.find((flight) => isSameAirframe(flight.registration, registration))
  );
}

/** By time. What is heard goes before what the timetable says, and a flight that both know comes once. */
export function passesOf(flights: Sighting[], nearby: NearbyAircraft[], now: number): Pass[] {
  const unheard = new Set(flights.filter(({ status }) => !isWithdrawn(status)));
  const heard = nearby.flatMap((aircraft): Pass[] => {
    if (!aircraft.movement) return [];
    const { direction, at, runway } = aircraft.movement;
    const flight = flightOf(aircraft, [...unheard]);
    if (flight) unheard.delete(flight);
    const time = Date.parse(at);
    const key = flight?.id ?? aircraft.hex;
    return [{ key, flight, aircraft, direction, time, runway, isOver: time + TOUCHDOWN_MS < now }];
  });
  const listed = [...unheard].map((flight): Pass => {
    const { id: key, direction, status, expectedAt } = flight;
    const time = Date.parse(expectedAt);
    return { key, flight, direction, time, runway: null, isOver: isOver(status) || time + GRACE_MS < now };
  });
  return [...heard, ...listed]
    .filter((pass) => !pass.isOver || now - pass.time <= LINGER_MS)
    .sort((a, b) => a.time - b.time);
}

/** Who it is. After a swap that the timetable has missed, nothing of the listed airframe holds. */
export function identityOf({ flight, aircraft }: Subject, { newForMe }: Pick<Fence, 'newForMe'>) {
  const heard = aircraft?.registration ?? null;
  const listed = !heard || isSameAirframe(heard, flight?.registration ?? null) ? flight : undefined;
  const livery = listed?.livery ?? aircraft?.livery ?? null;
  const traits = listed?.traits ?? (aircraft?.isState ? ['state' as const] : []);
  const divertedFrom = flight?.divertedFrom ?? null;
  return {
    registration: heard ?? flight?.registration ?? null,
    type: listed?.typeIcao ?? aircraft?.type ?? null,
    airline: flight?.airlineIcao ?? aircraft?.airline ?? null,
    flightNo: flight?.flightNo ?? null,
    callsign: aircraft?.callsign ?? flight?.callsign ?? null,
    hex: aircraft?.hex ?? null,
    farAirport: flight?.farAirport ?? aircraft?.movement?.farAirport ?? null,
    livery,
    traits,
    divertedFrom,
    isSpecial: Boolean(livery || traits.length > 0 || divertedFrom || listed?.alerted),
    isNew: listed?.newForMe ?? newForMe.includes(heard ?? ''),
  };
}
