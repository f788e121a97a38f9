import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';

export const legalEndpoints = {
  'GET /legal/:page': {
    summary: "The operator's legal notice, privacy policy or terms, as a text or an address",
    access: 'public',
    params: z.object({ page: z.enum(['imprint', 'privacy', 'terms']) }),
    response: z.object({ text: z.string().nullable(), url: z.string().nullable() }),
  },
} satisfies Endpoints;
