import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId } from '../api/schemas.ts';
import { FRAME_EDGE, MAX_FRAME_BYTES } from './limits.ts';
import { inscription } from './picture/inscription.ts';

const BASE64_LENGTH = (MAX_FRAME_BYTES / 3) * 4;

export const readingEndpoints = {
  'PUT /readings/:id': {
    summary: `Have the lettering in a frame read. It is deleted once it is read, or unread after an hour.`,
    access: 'member',
    params: byId,
    body: z.object({
      frame: z.base64().min(1).max(BASE64_LENGTH).describe(`A JPEG of at most ${FRAME_EDGE} px`),
    }),
    maxBodyBytes: BASE64_LENGTH + 1024,
  },
  'GET /readings/:id': {
    summary: 'What was read in an own frame, for an hour',
    access: 'member',
    params: byId,
    response: z.object({
      status: z.enum(['waiting', 'read', 'unreadable']),
      inscriptions: z.array(inscription),
    }),
  },
} satisfies Endpoints;
