export { importSpots } from './import.ts';
export { runwaysNow } from './forecast/airfield.ts';
