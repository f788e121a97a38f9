export { exportLiveries, importLiveries } from './liveries.ts';
export { describeAircraft } from './search.ts';
