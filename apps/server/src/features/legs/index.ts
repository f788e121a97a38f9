export { selectLegs, storeLegs } from './store.ts';
export { nameFlights } from './flight-numbers.ts';
export { runwaysUsed } from './runways-used.ts';
