import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, id, instant, requiredText } from '../api/schemas.ts';
import { attachmentKind } from '../attachments/attachment.ts';

export const SPOTTER_NAME = 'Kilo';
export const questionInput = z.object({ question: requiredText(500) });

const show = z.object({
  id,
  /** An MP4 file of the loop with the music under it. */
  url: z.string(),
  durationMs: z.number(),
  tracks: z.array(z.object({ title: z.string(), startMs: z.number() })),
});

/** An event, stream or flight that the spotter knows of. */
const fact = z.object({
  kind: z.enum(['event', 'stream', 'flight']),
  title: z.string(),
  detail: z.string(),
  at: instant,
  link: z.string(),
});

export type Show = z.infer<typeof show>;
export type Fact = z.infer<typeof fact>;

export const loungeEndpoints = {
  'GET /lounge': {
    summary: "The present or next opening, and the show while it is open (an admin's always)",
    access: 'member',
    response: z.object({ open: z.boolean(), opensAt: instant, closesAt: instant, show: show.nullable() }),
  },
  'GET /admin/lounge/items': {
    summary: "The lounge's videos and music. The latest video is the loop.",
    access: 'admin',
    response: z.array(z.object({ id, title: z.string(), kind: attachmentKind, mixed: z.boolean() })),
  },
  'PUT /admin/lounge/items/:id': {
    summary: 'Add a video or a track to the lounge',
    access: 'admin',
    params: byId,
    body: z.object({ attachmentId: id, title: requiredText(120) }),
  },
  'DELETE /admin/lounge/items/:id': { summary: 'Remove a video or a track', access: 'admin', params: byId },
  'GET /spotter/questions': {
    summary: 'Recent questions to the AI spotter, and how many are left today (null for premium)',
    access: 'member',
    response: z.object({
      available: z.boolean(),
      left: z.number().nullable(),
      items: z.array(z.object({ id, question: z.string(), answer: z.string() })),
    }),
  },
  'PUT /spotter/questions/:id': {
    summary: 'Ask the AI spotter. Where no model is set, the answer is null and matches are listed.',
    access: 'member',
    params: byId,
    body: questionInput,
    response: z.object({ answer: z.string().nullable(), matches: z.array(fact) }),
    limit: { count: 30, seconds: 60 },
  },
} satisfies Endpoints;
