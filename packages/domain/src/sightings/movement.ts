import type { Certainty, Reason } from './certainty.ts';
import type { Direction, FlightStatus, Position } from './flight-record.ts';

/** What we know of one take-off or landing. Times are ISO strings in UTC, so equal times are equal strings. */
export interface Movement {
  airport: string;
  direction: Direction;
  scheduledAt: string;
  estimatedAt: string | null;
  status: FlightStatus;
  flightNo: string | null;
  /** The other numbers under which it is sold. */
  codeshares: string[];
  callsign: string | null;
  registration: string | null;
  registrationKey: string | null;
  previousRegistration: string | null;
  typeIcao: string | null;
  /** Set also where a source names only the family, such as "Boeing 747". */
  typeFamily: string | null;
  typeName: string | null;
  airlineIcao: string | null;
  airlineName: string | null;
  farAirport: string | null;
  farAirportName: string | null;
  farAt: string | null;
  divertedFrom: string | null;
  /** No timetable knows it. */
  inferred: boolean;
  /** On a timetable's flight, only the registration can be less than confirmed. */
  certainty: Certainty;
  reason: Reason | null;
  position: Position | null;
  source: string;
}

export interface KnownMovement extends Movement {
  id: string;
}

/** A board's row, with its codes resolved. Without a status, it says nothing of it. */
export interface BoardRow extends Omit<Movement, 'status' | 'previousRegistration'> {
  status: FlightStatus | null;
  role: 'operator' | 'codeshare' | null;
}

type Timed = Pick<Movement, 'scheduledAt' | 'estimatedAt'>;

export const timeOf = (movement: Timed) => movement.estimatedAt ?? movement.scheduledAt;

export const numbersOf = ({ flightNo, codeshares }: Pick<Movement, 'flightNo' | 'codeshares'>) =>
  flightNo ? [flightNo, ...codeshares] : codeshares;

export const isWithdrawn = (status: FlightStatus | null) => status === 'cancelled' || status === 'diverted';

/** A forecast or a tip: nobody has seen the aircraft on its way, and no timetable names it. */
export const isGuess = ({ certainty, position, inferred }: Movement | BoardRow) =>
  certainty !== 'confirmed' && (position === null || !inferred);

/** Only a member's word speaks for it. */
export const isOnlyTip = ({ certainty, inferred }: Pick<Movement, 'certainty' | 'inferred'>) =>
  certainty === 'tip' && inferred;

export const isTakenBack = ({ certainty, status }: Movement | BoardRow) =>
  certainty !== 'confirmed' && isWithdrawn(status);

export const isOver = (status: FlightStatus | null) => status === 'landed' || status === 'departed';
