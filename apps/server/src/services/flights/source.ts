import type { FlightRecord } from '@spotter/domain/sightings/flight-record';

export interface BoardRequest {
  airports: string[];
  now: Date;
  from: Date;
  to: Date;
}

export interface Board {
  flights: FlightRecord[];
  /** What could not be read, such as one airport or one row, in words for the operator. */
  problems?: string[];
  /** How long a live source must now be left alone. */
  pauseSeconds?: number;
}

export interface FlightSource {
  name: string;
  /** A timetable knows flights hours ahead. A live source knows only what is already in the air, and a forecast what follows from that. */
  kind: 'timetable' | 'live' | 'forecast';
  /** Throws when nothing could be read. */
  read(request: BoardRequest): Promise<Board>;
}

/** The records whose schedule or estimate lies in the requested window. */
export function withinWindow(flights: FlightRecord[], { from, to }: BoardRequest) {
  const inside = (time?: string | null) => {
    const at = time ? Date.parse(time) : NaN;
    return at >= from.getTime() && at <= to.getTime();
  };
  return flights.filter((flight) => inside(flight.scheduledAt) || inside(flight.estimatedAt));
}
