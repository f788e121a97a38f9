export { ForesightNote } from './foresight-note';
export { SightingRow } from './sighting-row';
export { AIRPORT_ZONE, dotted } from './flight-words';
