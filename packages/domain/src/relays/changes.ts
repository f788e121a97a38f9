import type { Changes } from '../api/change.ts';
import type { relayEndpoints } from './endpoints.ts';

const list = { outdates: ['GET /admin/relays'] } as const;

export const relayChanges = {
  'PUT /admin/relays/:id': list,
  'DELETE /admin/relays/:id': list,
} satisfies Changes<typeof relayEndpoints>;
