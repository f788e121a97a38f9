import { monthAfter } from '@spotter/domain/time/month';
import { sql } from 'kysely';
import type { Scope } from '../../core/http/implement.ts';
import { pictureLink } from '../attachments/index.ts';

export async function daysOf(scope: Scope, month: string) {
  const days = await scope.db
    .selectFrom('logEntries')
    .select([
      'day',
      sql<number>`count(*)`.as('count'),
      sql<string | null>`(array_agg(photo_id) filter (where photo_id is not null))[1]`.as('photoId'),
      sql<boolean>`exists (
        select from unnest(array_agg(log_entries.registration_key)) as seen (key) join liveries on liveries.registration_key = seen.key
        where state = 'verified' and daterange(worn_from, ends_on, '[]') @> day
      )`.as('livery'),
    ])
    .where('seenAt', '>=', `${month}-01`)
    .where('seenAt', '<', `${monthAfter(month, 1)}-01`)
    .groupBy('day')
    .orderBy('day')
    .execute();
  return days.map(({ photoId, ...day }) => ({ ...day, photoUrl: pictureLink(scope, photoId, 'thumb') }));
}
