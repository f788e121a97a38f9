import { healthEndpoints } from '@spotter/domain/health/endpoints';
import { implement } from '../../core/http/implement.ts';
import { silentSources } from '../sightings/index.ts';

export const healthRoutes = implement(healthEndpoints, {
  'GET /health': async ({ context }) => {
    const flights = (await silentSources(context.db)).length > 0 ? 'silent' : 'ok';
    return { status: 'ok', time: context.clock.now().toISOString(), flights } as const;
  },
});
