import type { Airport } from '@spotter/domain/aircraft/airport';
import type { Fence } from '@spotter/domain/fence/endpoints';
import type { Entry } from '@spotter/domain/logbook/entry';

/** What every part of the screen knows. */
export interface Scene {
  airport: Airport;
  fence: Fence;
  /** The member's latest lines of today at this airport, sent or not. */
  entries: Entry[];
  now: number;
}
