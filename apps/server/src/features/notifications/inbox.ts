import type { Language } from '@spotter/domain/account/member';
import type { Notification } from '@spotter/domain/notifications/notification';
import { sql } from 'kysely';
import { paginate } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { wordingOf } from './wording.ts';

const COUNTED_UP_TO = 100;

const inbox = ({ db }: Scope) =>
  db.selectFrom('notifications').select(['id', 'category', 'link', 'text', 'alerts', 'createdAt', 'readAt']);

type Row = Awaited<ReturnType<ReturnType<typeof inbox>['execute']>>[number];

async function inWords({ db }: Scope, rows: Row[]): Promise<Notification[]> {
  const { language } = await db
    .selectFrom(sql<{ language: Language }>`private.own_profile()`.as('profile'))
    .select('language')
    .executeTakeFirstOrThrow();
  return rows.map(({ text, alerts, readAt, ...row }) => ({
    ...row,
    ...wordingOf({ text, alerts }, language),
    read: readAt !== null,
  }));
}

export async function listNotifications(scope: Scope, page: { cursor?: string; limit: number }) {
  const { items, nextCursor } = await paginate(inbox(scope), page, ['createdAt', 'id']);
  return { items: await inWords(scope, items), nextCursor };
}

export async function countUnread(scope: Scope) {
  const unread = await inbox(scope)
    .where('readAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(COUNTED_UP_TO)
    .execute();
  const [newest = null] = await inWords(scope, unread.slice(0, 1));
  return { count: unread.length, newest };
}
