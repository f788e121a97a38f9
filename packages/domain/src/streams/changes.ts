import type { Change, Changes } from '../api/change.ts';
import { defineRecords, inArray } from '../api/records.ts';
import type { Stream, streamEndpoints } from './endpoints.ts';

const streams = defineRecords<Stream>('streams', { 'GET /streams': inArray() });

const reminder = (reminded: boolean) =>
  ({
    lane: ({ params }) => `reminder:${params.id}`,
    latestOnly: true,
    outdates: [],
    shows: ({ params }) => [streams.change(params.id, () => ({ reminded }))],
  }) satisfies Change<'PUT /streams/:id/reminder'>;

const schedule = { outdates: ['GET /streams', 'GET /offers'] } as const;

export const streamChanges = {
  'PUT /streams/:id/reminder': reminder(true),
  'DELETE /streams/:id/reminder': reminder(false),
  'PUT /admin/streams/:id': schedule,
  'PATCH /admin/streams/:id': schedule,
  'DELETE /admin/streams/:id': schedule,
} satisfies Changes<typeof streamEndpoints>;
