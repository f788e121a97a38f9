import type { Leg } from '../legs/leg.ts';
import type { Position } from '../sightings/flight-record.ts';
import type { LinedUp } from './fields.ts';
import type { Fix } from './report.ts';

/** Where an aircraft in the air will land. */
export interface Bound {
  airport: string;
  at: string;
  /** Confirmed on a known route, and likely where only its descent points there. */
  certainty: 'confirmed' | 'likely';
  /** The last position that fitted. */
  position: Position;
}

export interface Flight extends Omit<Leg, 'registration' | 'typeIcao' | 'flightNo'> {
  /** The leg of its callsign's route that it was seen to fly. */
  planned: { from: string; to: string } | null;
}

/** What we remember of one aircraft between two fixes. */
export interface Track {
  /** `onGround` here is our own conclusion, and holds until the aircraft is well clear of the runway. */
  last: Fix;
  /** Where and when it last stood or taxied. */
  stood: { airport: string | null; time: number } | null;
  linedUp: LinedUp | null;
  /** The flight that it is on or, on the ground, the one that brought it. */
  flight: Flight | null;
  bound: Bound | null;
}

export interface Airframe {
  hex: string;
  registration: string | null;
  type: string | null;
  airline: string | null;
  /** A government's or an air force's. */
  isState: boolean;
}

export interface Followed extends Airframe {
  /** Somebody waits for it, or it is a state's or rare. */
  isWanted: boolean;
  /** Whose fix is the latest. */
  heardBy: 'feed' | 'member';
  track: Track;
}
