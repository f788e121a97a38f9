export { READ_LANES, readFrame } from './read-frame';
