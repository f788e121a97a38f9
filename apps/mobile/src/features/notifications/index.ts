export { InboxBell } from './inbox-bell';
export { PushOffer } from './push-offer';
export { useMarkRead } from './queries';
