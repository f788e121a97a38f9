export { refuseUnknownAirports } from './airports.ts';
export { importLiveries } from './liveries.ts';
export { exportLiveries } from './livery-export.ts';
export { describeAircraft } from './search.ts';
