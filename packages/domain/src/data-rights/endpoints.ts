import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, instant } from '../api/schemas.ts';

const dataExport = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['none', 'preparing']) }),
  z.object({ status: z.literal('failed'), failure: z.enum(['storage_full', 'internal']) }),
  z.object({ status: z.literal('ready'), url: z.string(), bytes: z.number(), keptUntil: instant }),
]);

export type DataExport = z.infer<typeof dataExport>;

export const dataRightsEndpoints = {
  'GET /me/export': {
    summary: 'The latest data export, with a link that lasts an hour',
    access: 'account',
    response: dataExport,
  },
  'PUT /me/exports/:id': {
    summary: 'Have an archive made of all own data and original files',
    access: 'account',
    params: byId,
    limit: { count: 5, seconds: 86_400 },
  },
  'PUT /me/deletion': { summary: 'Hide the account now and have it purged', access: 'account' },
  'DELETE /me/deletion': { summary: 'Withdraw the deletion request', access: 'account' },
} satisfies Endpoints;
