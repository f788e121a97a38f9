export { scanJob } from './job-names.ts';
export { listSightings, selectSightings, sightingById, toSightings } from './queries.ts';
export { listHighlights } from './today.ts';
