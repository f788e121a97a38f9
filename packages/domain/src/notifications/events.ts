import { liveEvent } from '../api/live-event.ts';

// The database publishes these, so their names also stand in the notifications migration.
export const notificationAdded = liveEvent<object>('notification-added');
export const notificationChanged = liveEvent<object>('notification-changed');
export const notificationsRead = liveEvent<object>('notifications-read');
