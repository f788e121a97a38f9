import { editionAt, spanOfToday } from '@spotter/domain/sightings/day';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { judgeSightings } from './standing.ts';

/**
 * Judges what was written from `now` on, and lists what is special. An airport's history grows slowly, so the flights
 * that have not changed are judged afresh only once in each edition.
 */
export async function refreshHighlights(db: Db, now: Date) {
  const edition = await db
    .updateTable('scanState')
    .set({ highlightsChosenAt: now.toISOString() })
    .where(sql<boolean>`(highlights_chosen_at >= ${editionAt(now)}) is not true`)
    .returning('onlyRow')
    .executeTakeFirst();
  await judgeSightings(db, spanOfToday(now).from, edition ? null : now);
  await sql`select private.list_highlights()`.execute(db);
}
