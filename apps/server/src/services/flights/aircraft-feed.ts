import type { Report } from '@spotter/domain/positions/report';

export interface Sweep {
  /** An aircraft can be in it several times, at different times. */
  reports: Report[];
  problems: string[];
}

/** The operator's source of positions. */
export interface AircraftFeed {
  name: string;
  /** A receiver lists all that it hears. A service answers only what it is asked. */
  listsAll: boolean;
  /** Called every minute or more often. Throws when nothing could be read. */
  sweep(now: Date): Promise<Sweep>;
}
