import type { Category } from '@spotter/domain/notifications/notification';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Translated } from './wording.ts';

interface Notice {
  to: string | string[];
  category: Category;
  /** The path in the app that a tap opens. */
  link: string;
  text: Translated;
  /** A member's words, whose beginning is shown in place of the body. */
  quote?: string;
  /** Who caused it. They are not told themselves, their blocks hold, and their purge removes it. */
  actorId?: string;
  /** A member gets one notice per key, however often it is sent. */
  key?: string;
}

/** Puts a notice in each inbox and pushes it, if the transaction commits. */
export async function notify(db: Db, { to, category, link, text, quote, actorId, key }: Notice) {
  await sql`
    select private.notify(
      ${[to].flat()}::uuid[], ${category}, ${link},
      private.with_quote(${JSON.stringify(text)}::jsonb, ${quote ?? null}),
      ${actorId ?? null}, ${key ?? null}
    )
  `.execute(db);
}

/** For a member who has opened the page by another way than its notices. */
export const markLinkRead = (db: Db, link: string) =>
  sql`select private.read_notifications(array(select id from notifications where link = ${link} and read_at is null))`.execute(
    db,
  );
