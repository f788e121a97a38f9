import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { STEPS, TIP_AREAS } from './progress.ts';

const tipArea = z.enum(TIP_AREAS);

export const onboardingEndpoints = {
  'GET /onboarding': {
    summary: 'The first steps that are done, and the tips that were seen',
    access: 'account',
    response: z.object({ done: z.array(z.enum(STEPS)), skipped: z.boolean(), seenTips: z.array(tipArea) }),
  },
  'PUT /onboarding/skip': { summary: 'Stop opening the first steps after a sign-in', access: 'member' },
  'PUT /onboarding/tips/:area': {
    summary: "Mark an area's tip as seen",
    access: 'member',
    params: z.object({ area: tipArea }),
  },
} satisfies Endpoints;
