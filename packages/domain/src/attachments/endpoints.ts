import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId } from '../api/schemas.ts';
import { attachmentUpload, fileToUpload, uploadRest } from './attachment.ts';
import { ATTACHMENT_PURPOSES, KINDS_BY_PURPOSE } from './limits.ts';

const newAttachment = fileToUpload
  .safeExtend({ purpose: z.enum(ATTACHMENT_PURPOSES).exclude(['post', 'archive']) })
  .refine(({ purpose, kind }) => KINDS_BY_PURPOSE[purpose].includes(kind), {
    path: ['kind'],
    error: 'This kind of file cannot be used here.',
  });

export const attachmentEndpoints = {
  'PUT /attachments/:id': {
    summary: 'Announce a file and get its upload URL; repeat to renew the URL',
    access: 'member',
    params: byId,
    body: newAttachment,
    response: attachmentUpload,
    limit: { count: 300, seconds: 3600 },
  },
  'POST /attachments/:id/resume': {
    summary: 'How to send what is missing of an announced file; its post is then finished by its last byte',
    access: 'member',
    params: byId,
    response: z.object({ rest: uploadRest.nullable() }),
  },
  'DELETE /attachments/:id': {
    summary: 'Take back an own file that nothing uses',
    access: 'member',
    params: byId,
  },
  'POST /attachments/:id/finish': {
    summary: 'Start processing an uploaded file; refused with `upload_incomplete` until it is stored',
    access: 'member',
    params: byId,
    response: attachmentUpload,
  },
  'GET /attachments/:id': {
    summary: 'The state of an own file',
    access: 'member',
    params: byId,
    response: attachmentUpload,
  },
  'GET /attachments/:id/original': {
    summary: 'A short-lived link to an own file exactly as it was uploaded',
    access: 'member',
    params: byId,
    response: z.object({ url: z.string() }),
  },
  'GET /originals/:token': {
    summary: 'The file behind a link to an original',
    access: 'public',
    params: z.object({ token: z.string().max(200) }),
    produces: 'application/octet-stream',
  },
  'GET /files/:token/:name': {
    summary: 'A picture, playlist, segment or sound below the `baseUrl` of an attachment',
    access: 'public',
    params: z.object({ token: z.string().max(200), name: z.string().regex(/^\w[\w.-]{0,40}$/) }),
    produces: 'application/octet-stream',
  },
} satisfies Endpoints;
