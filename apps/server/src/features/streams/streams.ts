import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

const LISTED = 100;

export async function listStreams(db: Db) {
  const latest = await db
    .selectFrom('streams')
    .select(['id', 'title', 'startsAt', 'videoId', 'state', 'embeddable'])
    .select(sql<boolean>`exists (select from stream_reminders where stream_id = streams.id)`.as('reminded'))
    .orderBy(sql`state = 'ended'`)
    .orderBy('startsAt', 'desc')
    .limit(LISTED)
    .execute();
  return latest.sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}
