import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId } from '../api/schemas.ts';
import { relay, relayInput } from './relay.ts';

export const relayEndpoints = {
  'GET /admin/relays': {
    summary: "The Telegram channels and Discord webhooks that get an airport's highlights and tips",
    access: 'admin',
    response: z.array(relay),
  },
  'PUT /admin/relays/:id': { summary: 'Connect one', access: 'admin', params: byId, body: relayInput },
  'DELETE /admin/relays/:id': {
    summary: 'Disconnect one. Its messages stay.',
    access: 'admin',
    params: byId,
  },
} satisfies Endpoints;
