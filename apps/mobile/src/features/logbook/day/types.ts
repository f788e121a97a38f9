import type { Burst } from '@spotter/domain/logbook/day/bursts';
import type { DayMovement } from '@spotter/domain/logbook/day/observed';
import type { Suggestion } from '@spotter/domain/logbook/day/suggestions';
import type { PickedMedia } from '@/platform/media/types';

export type Shot = PickedMedia & { at: number };
export type DayBurst = Burst<Shot>;
export type Movement = DayMovement;
export type DaySuggestion = Suggestion<Movement>;

/** What the member has confirmed for a burst. */
export interface Choice {
  /** Of its draft and, where it has no flight, its line. */
  id: string;
  registration: string;
  /** A movement that no board gives a registration, and that the member has named. */
  unnamed?: Movement;
  /** For a post draft. */
  frames: Shot[];
}
