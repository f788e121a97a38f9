import { airportByCode } from '../aircraft/airports.ts';
import type { FlightRecord, Position } from '../sightings/flight-record.ts';
import { goesElsewhere } from '../sightings/inbound.ts';
import { MINUTE_MS } from '../time/units.ts';
import { flyingOf } from './bound.ts';
import { km } from './report.ts';
import type { Followed, Track } from './track.ts';

/** A feed that has stopped would otherwise keep its last aircraft in the air. */
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;
/** A take-off or landing is passed on for this long. */
export const RECENT_MS = 45 * MINUTE_MS;
/** An aircraft that stands this far from an airport's centre is at another place. */
const AIRFIELD_KM = 15;

/** The airport that it was bound for, if it lands or has landed at another. */
export function divertedFrom({ flight, bound }: Track) {
  const goal = bound?.airport ?? (flight?.landing ? flight.to : null);
  return goal && flight?.planned && flight.planned.to !== goal ? flight.planned.to : undefined;
}

const positionOf = ({ last: { lat, lng, track, altitudeFeet, time } }: Track): Position => ({
  lat,
  lng,
  track: track ?? 0,
  altitudeFeet: altitudeFeet ?? 0,
  at: new Date(time).toISOString(),
});

/**
 * An aircraft's arrival and departure as rows of a board. Off a known route, only those that somebody may care for.
 * A take-off that `wasGuessed` is always passed on, or the guess would count down for an aircraft that is gone.
 */
export function movementsOf(
  { track, isWanted, registration, type, airline }: Followed,
  now: number,
  wasGuessed: (airport: string, takeOff: string) => boolean = () => false,
): FlightRecord[] {
  const { flight, bound } = track;
  if (!flight || !(registration ?? flight.callsign)) return [];
  const isRecent = (time: string | null): time is string =>
    time !== null && now - Date.parse(time) <= RECENT_MS;
  const timed = (time: string) => ({ scheduledAt: time, estimatedAt: time });
  const aircraft = {
    registration,
    type,
    airlineIcao: airline,
    callsign: flight.callsign,
    position: positionOf(track),
  };
  const arrival = {
    ...aircraft,
    direction: 'arr',
    farAirport: flight.planned?.from ?? flight.from,
    divertedFrom: divertedFrom(track),
  } as const;
  const records: FlightRecord[] = [];

  if (
    flight.from &&
    isRecent(flight.takeOff) &&
    ((isWanted && flight.takeOffRunway) || wasGuessed(flight.from, flight.takeOff))
  ) {
    const farAirport = flight.planned?.to;
    records.push({
      ...aircraft,
      ...timed(flight.takeOff),
      airport: flight.from,
      direction: 'dep',
      status: 'departed',
      farAirport,
    });
  }
  if (!isWanted && !flight.planned) return records;

  if (flight.to && isRecent(flight.landing))
    records.push({ ...arrival, ...timed(flight.landing), airport: flight.to, status: 'landed' });
  if (bound && Date.parse(bound.at) > now && now - Date.parse(bound.position.at) <= MAX_POSITION_AGE_MS) {
    const { airport, position, certainty, at } = bound;
    const reason = certainty === 'likely' ? ({ kind: 'descending' } as const) : undefined;
    records.push({ ...arrival, ...timed(at), airport, status: 'airborne', position, certainty, reason });
  }
  return records;
}

interface Awaited {
  airport: string;
  certainty: string;
  position: Position;
}

/** Whether the aircraft of an arrival that positions announced has since been seen to go elsewhere. */
export function isOff({ airport: code, certainty, position }: Awaited, track: Track) {
  const airport = airportByCode(code);
  const { last, stood, bound } = track;
  if (!airport || last.time <= Date.parse(position.at) || bound?.airport === code) return false;
  if (last.onGround) return stood?.airport ? stood.airport !== code : km(last, airport) > AIRFIELD_KM;
  if (certainty === 'likely' || divertedFrom(track) === code) return true;
  const flying = flyingOf(last);
  return flying !== null && goesElsewhere(flying, position, airport);
}
