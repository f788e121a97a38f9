export { askForPush } from './ask-for-push';
export { PushOffer } from './push-offer';
export { useMarkRead } from './queries';
