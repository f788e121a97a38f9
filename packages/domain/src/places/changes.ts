import type { Changes } from '../api/change.ts';
import type { placeEndpoints } from './endpoints.ts';

const prices = { outdates: ['GET /places/:id/prices'] } as const;

export const placeChanges = {
  'PUT /place-prices/:id': prices,
  'PATCH /place-prices/:id': prices,
  'DELETE /place-prices/:id': prices,
} satisfies Changes<typeof placeEndpoints>;
