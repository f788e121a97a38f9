export { scanJob } from './job-names.ts';
export { selectSightings, toSightings } from './queries.ts';
export { listHighlights } from './today.ts';
