export { selectEntries, toEntry } from './entries.ts';
