import type { Endpoints } from '../api/endpoint.ts';
import { reportInput } from './report.ts';

export const moderationEndpoints = {
  'POST /reports': {
    summary: 'Report something to the moderators',
    access: 'member',
    body: reportInput,
    limit: { count: 30, seconds: 3600 },
  },
} satisfies Endpoints;
