import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, id, instant, requiredText } from '../api/schemas.ts';
import { readVideoId } from './video-id.ts';

export const streamState = z.enum(['scheduled', 'live', 'ended']);

export const streamInput = z.object({
  title: requiredText(120),
  startsAt: instant,
  videoId: requiredText(300)
    .refine(readVideoId, { params: { code: 'no_youtube_video' } })
    .overwrite((text) => readVideoId(text) ?? text)
    .describe('The id, or a link to the video.'),
  state: streamState,
});

const stream = z.object({
  id,
  title: z.string(),
  startsAt: instant,
  videoId: z.string(),
  state: streamState,
  embeddable: z.boolean(),
  reminded: z.boolean(),
});

export type Stream = z.infer<typeof stream>;

export const streamEndpoints = {
  'GET /streams': {
    summary: 'Live, planned and recently ended streams, by start',
    access: 'member',
    response: z.array(stream),
  },
  'PUT /streams/:id/reminder': {
    summary: 'Ask to be told when a stream goes live',
    access: 'member',
    params: byId,
  },
  'DELETE /streams/:id/reminder': { summary: 'Take a reminder back', access: 'member', params: byId },
  'PUT /admin/streams/:id': {
    summary: 'Plan a stream or set its state',
    access: 'admin',
    params: byId,
    body: streamInput,
  },
  'PATCH /admin/streams/:id': {
    summary: 'Change some fields of a stream',
    access: 'admin',
    params: byId,
    body: editOf(streamInput),
  },
  'DELETE /admin/streams/:id': { summary: 'Take a stream off the schedule', access: 'admin', params: byId },
} satisfies Endpoints;
