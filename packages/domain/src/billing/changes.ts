import { NOTHING, type Changes } from '../api/change.ts';
import type { billingEndpoints } from './endpoints.ts';

const ownPremium = {
  outdates: ['GET /me', 'GET /premium', 'GET /ads', 'GET /alerts/rules', 'GET /spotter/questions'],
} as const;
const ads = { outdates: ['GET /admin/ads', 'GET /ads'] } as const;

export const billingChanges = {
  'PUT /premium/test-purchase': ownPremium,
  'DELETE /premium/test-purchase': ownPremium,
  'PUT /admin/members/:id/premium': { outdates: ['GET /admin/members', 'GET /admin/log'] },
  'POST /webhooks/nami': NOTHING,
  'PUT /admin/ads/:id': ads,
  'PATCH /admin/ads/:id': ads,
  'DELETE /admin/ads/:id': ads,
} satisfies Changes<typeof billingEndpoints>;
