import type { Changes } from '../api/change.ts';
import type { liveryEndpoints } from './endpoints.ts';

const proposals = { outdates: ['GET /livery-proposals'] } as const;
const checks = { outdates: ['GET /posts/:id/livery-check', 'GET /liveries'] } as const;
const list = {
  outdates: [
    'GET /aircraft-pictures',
    'GET /liveries',
    'GET /livery-proposals',
    'GET /aircraft/*',
    'GET /collection/*',
    'GET /today/*',
    'GET /sightings/*',
  ],
} as const;

export const liveryChanges = {
  'PUT /liveries/:id': list,
  'PATCH /liveries/:id': list,
  'DELETE /liveries/:id': list,
  'POST /liveries/import': list,
  'PUT /posts/:id/livery-check': checks,
  'DELETE /posts/:id/livery-check': checks,
  'PUT /livery-proposals/:id': proposals,
  'DELETE /livery-proposals/:id': proposals,
  'POST /livery-proposals/:id/decision': list,
} satisfies Changes<typeof liveryEndpoints>;
