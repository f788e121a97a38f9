import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, instant } from '../api/schemas.ts';
import { houseAd, houseAdInput } from './house-ad.ts';

export const billingEndpoints = {
  'GET /premium': {
    summary: 'Where own premium comes from, and whether this is a demo with a test purchase',
    access: 'member',
    response: z.object({ sources: z.array(z.enum(['store', 'grant', 'test'])), testPurchase: z.boolean() }),
  },
  'PUT /premium/test-purchase': {
    summary: 'Start a month of premium without paying. Only the demo has this.',
    access: 'member',
  },
  'DELETE /premium/test-purchase': { summary: "End the demo's test purchase", access: 'member' },
  'PUT /admin/members/:id/premium': {
    summary:
      "Grant premium until at least a time, or take a grant back with null. A store's subscription stays.",
    access: 'admin',
    params: byId,
    body: z.object({ until: instant.nullable() }),
  },
  'POST /webhooks/nami': {
    summary: "Nami's events, signed in the header `nami-signature`",
    access: 'public',
    limit: { count: 6000, seconds: 60 },
  },
  'GET /ads': {
    summary: 'The house ads for the feed. Premium members get none.',
    access: 'member',
    response: z.array(houseAd),
  },
  'GET /admin/ads': { summary: 'All house ads', access: 'admin', response: z.array(houseAd) },
  'PUT /admin/ads/:id': { summary: 'Save a house ad', access: 'admin', params: byId, body: houseAdInput },
  'PATCH /admin/ads/:id': {
    summary: 'Change some fields of a house ad',
    access: 'admin',
    params: byId,
    body: editOf(houseAdInput),
  },
  'DELETE /admin/ads/:id': { summary: 'Delete a house ad', access: 'admin', params: byId },
} satisfies Endpoints;
