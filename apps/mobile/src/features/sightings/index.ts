export { ForesightNote } from './foresight-note';
export { SightingRow } from './sighting-row';
