export { readFrame } from './read-frame';
