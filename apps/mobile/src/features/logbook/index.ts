export { NewForMeBadge, SeenMark } from './seen-it';
