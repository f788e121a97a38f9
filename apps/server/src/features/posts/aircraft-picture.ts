import { sql } from 'kysely';
import type { StoredAttachment } from '../attachments/index.ts';

/**
 * The newest photo that the caller may see of the aircraft whose key is in that column. `takenSince` names a
 * date column, such as the first day of its livery, so that no photo shows the paint from before.
 */
export const aircraftPictureOf = (keyColumn: string, takenSince?: string) => sql<StoredAttachment | null>`(
  select photo.media -> 0 from public.posts as photo
  where photo.registration_key = ${sql.ref(keyColumn)} and photo.listed and photo.media -> 0 ->> 'kind' = 'image'
    ${takenSince ? sql`and photo.taken_at >= coalesce(${sql.ref(takenSince)}, '-infinity')` : sql``}
  order by photo.published_at desc, photo.id desc limit 1
)`;
