import type { TrackedAircraft } from './aircraft-json.ts';

/** What members wait for, the most wanted first. */
export interface Watchlist {
  registrations: string[];
  types: string[];
  airlines: string[];
  callsigns: string[];
}

export interface Sweep {
  aircraft: TrackedAircraft[];
  problems: string[];
  /** How long the feed must now be left alone, to stay within its quota. */
  pauseSeconds: number;
}

export interface AircraftFeed {
  name: string;
  sweep(watchlist: Watchlist): Promise<Sweep>;
}
