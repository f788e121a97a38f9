import { healthEndpoints } from '@spotter/domain/health/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';

export const healthRoutes = implement(healthEndpoints, {
  'GET /health': async ({ context }) => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' as const, time: context.clock.now().toISOString() };
  },
});
