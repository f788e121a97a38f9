import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { instant } from '../api/schemas.ts';

export const healthEndpoints = {
  'GET /health': {
    summary: 'Whether the API reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok'), time: instant }),
  },
} satisfies Endpoints;
