import { editedSettings } from '@spotter/domain/notifications/changes';
import { notificationEndpoints } from '@spotter/domain/notifications/endpoints';
import {
  notificationSettings,
  type Category,
  type NotificationSettings,
} from '@spotter/domain/notifications/notification';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { implement, type Scope } from '../../core/http/implement.ts';
import { parseBody } from '../../core/http/input.ts';
import { vapidKeys } from '../../services/push/vapid.ts';
import { countUnread, listNotifications } from './inbox.ts';

const settingsColumns = [
  sql<Category[]>`muted`.as('muted'),
  'nightMode',
  sql<string>`left(night_start::text, 5)`.as('nightStart'),
  sql<string>`left(night_end::text, 5)`.as('nightEnd'),
] as const;

const ownSettings = (db: Db) => db.selectFrom('notificationSettings').select(settingsColumns);

const saveSettings = ({ db, member }: Scope, settings: NotificationSettings) =>
  db
    .updateTable('notificationSettings')
    .set(settings)
    .where('userId', '=', member.id)
    .returning(settingsColumns)
    .executeTakeFirstOrThrow();

export const notificationRoutes = implement(notificationEndpoints, {
  'GET /notifications': (scope) => listNotifications(scope, scope.query),
  'GET /notifications/unread': countUnread,
  'POST /notifications/read': ({ db, body }) =>
    sql`select private.read_notifications(${body.ids ?? null})`.execute(db),
  'GET /notifications/settings': ({ db }) => ownSettings(db).executeTakeFirstOrThrow(),
  'PUT /notifications/settings': (scope) => saveSettings(scope, scope.body),
  'PATCH /notifications/settings': async (scope) => {
    const settings = await ownSettings(scope.db).forNoKeyUpdate().executeTakeFirstOrThrow();
    return saveSettings(scope, parseBody(notificationSettings, editedSettings(settings, scope.body)));
  },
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
