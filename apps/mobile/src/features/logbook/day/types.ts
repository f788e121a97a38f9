import type { Burst } from '@spotter/domain/logbook/day/bursts';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import type { PickedMedia } from '@/platform/media/types';

export type Shot = PickedMedia & { at: number };
export type DayBurst = Burst<Shot>;
export type Movement = Sighting & { at: number };

/** What the member has confirmed for a burst. */
export interface Choice {
  /** Also the draft's id, so that the post takes the log line's place and the aircraft is not counted twice. */
  entryId: string;
  registration: string;
  movement?: Movement;
  /** For a post draft. */
  frames: Shot[];
}
