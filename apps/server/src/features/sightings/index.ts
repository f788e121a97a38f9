export { unscannedAmong } from './coverage.ts';
export { silentSources } from './silence.ts';
export { listSourceHealth, readScanState } from './health.ts';
export { scanJob } from './queue.ts';
export { isHighlight, listSightings, selectSightings, sightingsWithLivery, toSightings } from './queries.ts';
export { listHighlights } from './today.ts';
