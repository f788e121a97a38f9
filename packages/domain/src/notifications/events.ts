import { liveEvent } from '../api/live-event.ts';

// The database publishes both, so these names also stand in the notifications migration.
export const notificationAdded = liveEvent<object>('notification-added');
export const notificationsRead = liveEvent<object>('notifications-read');
