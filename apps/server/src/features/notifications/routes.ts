import { notificationEndpoints } from '@spotter/domain/notifications/endpoints';
import type { Category } from '@spotter/domain/notifications/notification';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { vapidKeys } from '../../services/push/vapid.ts';
import { countUnread, listNotifications } from './inbox.ts';

const settingsColumns = [
  sql<Category[]>`muted`.as('muted'),
  'nightMode',
  sql<string>`left(night_start::text, 5)`.as('nightStart'),
  sql<string>`left(night_end::text, 5)`.as('nightEnd'),
] as const;

export const notificationRoutes = implement(notificationEndpoints, {
  'GET /notifications': (scope) => listNotifications(scope, scope.query),
  'GET /notifications/unread': countUnread,
  'POST /notifications/read': ({ db, body }) =>
    sql`select private.read_notifications(${body.ids ?? null})`.execute(db),
  'GET /notifications/settings': ({ db }) =>
    db.selectFrom('notificationSettings').select(settingsColumns).executeTakeFirstOrThrow(),
  'PUT /notifications/settings': ({ db, member, body }) =>
    db
      .updateTable('notificationSettings')
      .set(body)
      .where('userId', '=', member.id)
      .returning(settingsColumns)
      .executeTakeFirstOrThrow(),
  'GET /push/key': ({ settings }) => ({ publicKey: settings.OFFLINE ? null : vapidKeys(settings).publicKey }),
  'POST /push/devices': ({ db, member, body }) => {
    const address = body.kind === 'moengage' ? member.id : body.address;
    const keys = body.kind === 'web' ? JSON.stringify(body.keys) : null;
    const platform = (body.kind === 'expo' && body.platform) || null;
    return sql`select private.add_push_device(${body.kind}, ${address}, ${keys}, ${platform})`.execute(db);
  },
  'POST /push/devices/forget': ({ db, body }) =>
    sql`select private.forget_push_device(${body.address})`.execute(db),
});
