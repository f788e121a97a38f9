import type { Tip } from '@spotter/domain/tips/tip';
import { sql } from 'kysely';

// Both are for `tips` joined with its `sightings`.

export const isTakenOver = sql<boolean>`(sightings.certainty <> 'tip' or not sightings.inferred)`;

export const TIP_STATE = sql<Tip['state']>`case
  when ${isTakenOver} and (
    sightings.status in ('cancelled', 'diverted') or sightings.registration_key <> private.registration_key(tips.registration)
  ) then 'off'
  when sightings.certainty <> 'tip' and (tips.registration is null or sightings.registration is not null) then 'taken'
  when not tips.stands and tips.moderation in ('visible', 'cleared') then 'disputed'
  when tips.held then 'held'
  else 'open'
end`;
