export { scanFlights, scanAdsbFlights, scanDerived, scanNewSources } from './scan.ts';
export { refreshHighlights } from './highlights.ts';
export { knownAround, lockMovements, movementById, writeMovements } from './store.ts';
export { flightSources } from './sources.ts';
