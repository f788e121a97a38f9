import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { instant } from '../api/schemas.ts';

export const healthEndpoints = {
  'GET /health': {
    summary: 'Whether the API reaches its database, and whether a flight source has been silent for hours',
    access: 'public',
    response: z.object({ status: z.literal('ok'), time: instant, flights: z.enum(['ok', 'silent']) }),
  },
} satisfies Endpoints;
