import { defineBroadcast } from '../api/broadcast.ts';

// The database publishes these, so their names also stand in the notifications migration.
export const notificationAdded = defineBroadcast<object>('notification-added');
export const notificationChanged = defineBroadcast<object>('notification-changed');
export const notificationsRead = defineBroadcast<object>('notifications-read');
