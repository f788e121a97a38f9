export { ForesightNote } from './foresight-note';
export { useRefreshAfterScan } from './queries';
export { SightingRow } from './sighting-row';
