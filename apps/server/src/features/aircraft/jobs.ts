export { importAirframes } from './public-import.ts';
