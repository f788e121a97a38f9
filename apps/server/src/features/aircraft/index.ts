export { exportLiveries, importLiveries } from './liveries.ts';
