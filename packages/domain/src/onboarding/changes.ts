import type { Changes } from '../api/change.ts';
import { patchOf } from '../api/records.ts';
import type { onboardingEndpoints } from './endpoints.ts';

export const onboardingChanges = {
  'PUT /onboarding/skip': { outdates: ['GET /onboarding'] },
  'PUT /onboarding/tips/:area': {
    outdates: [],
    shows: ({ params }) => [
      patchOf('GET /onboarding', (state) => ({ ...state, seenTips: [...state.seenTips, params.area] })),
    ],
  },
} satisfies Changes<typeof onboardingEndpoints>;
