export { listEvents, readEvent } from './events.ts';
