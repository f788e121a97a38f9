export { listEvents } from './events.ts';
