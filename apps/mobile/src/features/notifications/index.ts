export { PushOffer } from './push-offer';
export { useMarkRead } from './queries';
