import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, id, optionalText, requiredText } from '../api/schemas.ts';

export const albumInput = z.object({ title: requiredText(80), description: optionalText(500).default('') });

const album = z.object({
  id,
  author: memberSummary,
  title: z.string(),
  description: z.string(),
  postCount: z.number(),
  /** A picture of its newest post. */
  coverUrl: z.string().nullable(),
});

export type Album = z.infer<typeof album>;

const entry = byId.extend({ postId: id });

export const albumEndpoints = {
  'GET /members/:id/albums': {
    summary: "A member's albums, newest first. Others get only those with a post.",
    access: 'member',
    params: byId,
    response: z.array(album),
  },
  'GET /posts/:id/albums': {
    summary: 'The ids of the albums that hold a post',
    access: 'member',
    params: byId,
    response: z.array(id),
  },
  'GET /albums/:id': {
    summary: 'An album. `GET /posts?album=` gives its posts.',
    access: 'member',
    params: byId,
    response: album,
  },
  'PUT /albums/:id': { summary: 'Make an album', access: 'member', params: byId, body: albumInput },
  'PATCH /albums/:id': {
    summary: 'Edit an own album',
    access: 'member',
    params: byId,
    body: editOf(albumInput),
  },
  'DELETE /albums/:id': { summary: 'Delete an own album. Its posts stay.', access: 'member', params: byId },
  'PUT /albums/:id/posts/:postId': {
    summary: 'Put an own post into an own album',
    access: 'member',
    params: entry,
  },
  'DELETE /albums/:id/posts/:postId': {
    summary: 'Take a post out of an own album',
    access: 'member',
    params: entry,
  },
} satisfies Endpoints;
