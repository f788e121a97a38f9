export { scanJob } from './job-names.ts';
export { isHighlight, selectSightings, toSightings } from './queries.ts';
export { listHighlights } from './today.ts';
