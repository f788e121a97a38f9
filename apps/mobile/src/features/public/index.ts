export { useShareHint } from './use-share-hint';
