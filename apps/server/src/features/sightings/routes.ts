import { sightingEndpoints } from '@spotter/domain/sightings/endpoints';
import { implement } from '../../core/http/implement.ts';
import { enqueue } from '../../core/queue/job.ts';
import { listSourceHealth, readScanState } from './health.ts';
import { listSightings, sightingById } from './queries.ts';
import { scanJob } from './queue.ts';
import { previewToday, readToday } from './today.ts';

export const sightingRoutes = implement(sightingEndpoints, {
  'GET /today': readToday,
  'GET /today/preview': (scope) => previewToday(scope, scope.query.airport),
  'GET /sightings': (scope) => listSightings(scope, scope.query),
  'GET /sightings/:id': (scope) => sightingById(scope, scope.params.id),
  'GET /flight-sources': async ({ db }) => (await readScanState(db)).sources,
  'GET /admin/flight-sources': ({ db }) => listSourceHealth(db),
  'POST /admin/scan': ({ db }) => enqueue(db, scanJob, {}),
});
