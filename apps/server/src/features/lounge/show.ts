import type { AttachmentKind } from '@spotter/domain/attachments/limits';
import type { Show } from '@spotter/domain/lounge/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { storage } from '../../services/storage/index.ts';

export const showKey = (id: string) => `lounge/shows/${id}.mp4`;

export async function readLounge({ db, use, now }: Scope) {
  const hours = await db
    .selectFrom(sql<{ opensAt: string; closesAt: string }>`private.lounge_hours()`.as('hours'))
    .selectAll()
    .executeTakeFirstOrThrow();
  const show = await db
    .selectFrom('loungeShows')
    .select(['id', 'durationMs', sql<Show['tracks']>`tracks`.as('tracks')])
    .executeTakeFirst();
  return {
    ...hours,
    open: new Date(hours.opensAt) <= now,
    show: show ? { ...show, url: await use(storage).downloadUrl(showKey(show.id)) } : null,
  };
}

export const listItems = (db: Db) =>
  db
    .selectFrom('loungeItems')
    .select(['id', 'title', sql<AttachmentKind>`private.attachment(attachment_id) ->> 'kind'`.as('kind')])
    .select(
      sql<boolean>`exists (select from lounge_shows where lounge_items.id = any (item_ids))`.as('mixed'),
    )
    .orderBy('createdAt')
    .execute();
