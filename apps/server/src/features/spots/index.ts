export { importSpots } from './import.ts';
