import { handle } from '../../core/queue/job.ts';
import { routeTableJob } from './queue.ts';
import { fetchRouteTable } from './route-table.ts';

export { scanFlights, scanAdsbFlights, scanDerived, scanNewSources } from './scan.ts';
export { flightSources } from './sources.ts';

export const sightingJobs = [handle(routeTableJob, fetchRouteTable, { retries: 0 })];
