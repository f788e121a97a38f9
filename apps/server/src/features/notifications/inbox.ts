import type { Language } from '@spotter/domain/account/member';
import type { Notification } from '@spotter/domain/notifications/notification';
import { sql } from 'kysely';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { wordingOf } from './wording.ts';

const COUNTED_UP_TO = 100;

const inbox = ({ db }: Scope) =>
  db.selectFrom('notifications').select(['id', 'category', 'link', 'text', 'alerts', 'createdAt', 'readAt']);

type Row = Awaited<ReturnType<ReturnType<typeof inbox>['execute']>>[number];

async function ownLanguage({ db }: Scope) {
  const { language } = await db
    .selectFrom(sql<{ language: Language }>`private.own_profile()`.as('profile'))
    .select('language')
    .executeTakeFirstOrThrow();
  return language;
}

const inWords = (rows: Row[], language: Language, now: Date) =>
  rows.map(({ text, alerts, readAt, ...row }): Notification => ({
    ...row,
    ...wordingOf({ text, alerts }, language, now),
    read: readAt !== null,
  }));

export async function listNotifications(scope: Scope, query: PageRequest & { language?: Language }) {
  const { items, nextCursor } = await paginate(inbox(scope), query, ['createdAt', 'id']);
  return { items: inWords(items, query.language ?? (await ownLanguage(scope)), scope.now), nextCursor };
}

export async function countUnread(scope: Scope) {
  const unread = await inbox(scope)
    .where('readAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(COUNTED_UP_TO)
    .execute();
  const [newest = null] = inWords(unread.slice(0, 1), await ownLanguage(scope), scope.now);
  return { count: unread.length, newest };
}
