export { coveredAirport } from './area.ts';
export { importIfDue, isImportDue } from './imports.ts';
