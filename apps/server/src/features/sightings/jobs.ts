export { scanFlights, scanAdsbFlights, scanDerived, scanNewSources } from './scan.ts';
export { flightSources } from './sources.ts';
