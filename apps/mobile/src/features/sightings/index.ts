export { DoubtLine } from './doubt-line';
export { SilenceNote } from './silence-note';
export { ForesightNote } from './foresight-note';
export { useRefreshAfterScan, useToday } from './queries';
export { SightingRow } from './sighting-row';
