export { DoubtLine } from './doubt-line';
export { SilenceNote } from './silence-note';
export { ForesightNote } from './foresight-note';
export { useRefreshAfterScan, useToday } from './queries';
export { SightingRow } from './sighting-row';
export { DirectionChips } from './direction-chips';
export { isSimulated } from './flight-words';
export { SourceCredit } from './source-credit';
export { MovementDrawing } from './movement-drawing';
