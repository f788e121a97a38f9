import type { Db } from '../core/database/connect.ts';
import { notify } from '../features/notifications/index.ts';

/** Sends a member a notice about an event, unless `more` says otherwise. */
export const tell = (db: Db, { id }: { id: string }, title: string, more = {}) =>
  notify(db, {
    to: id,
    category: 'events',
    link: `/event/${title}`,
    text: { de: { title, body: 'Hallo' }, en: { title, body: 'Hello' } },
    ...more,
  });
