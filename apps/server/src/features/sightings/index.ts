export { unscannedAmong } from './coverage.ts';
export { silentSources } from './silence.ts';
export { readScanState } from './health.ts';
export { scanJob } from './queue.ts';
export { isHighlight, selectSightings, toSightings } from './queries.ts';
export { listHighlights } from './today.ts';
