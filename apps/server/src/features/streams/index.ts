export { listStreams } from './streams.ts';
