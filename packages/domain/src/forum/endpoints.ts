import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, id, instant, optionalText, pageOf, pageQuery, requiredText } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';

export const categoryInput = z.object({ nameDe: requiredText(40), nameEn: requiredText(40) });
const category = categoryInput.extend({ id });

const content = { body: optionalText(10_000), imageId: id.nullable().default(null) };
export const threadInput = z.object({ categoryId: id, title: requiredText(120), ...content });
export const replyInput = z
  .object({ threadId: id, ...content })
  .refine(({ body, imageId }) => body || imageId, {
    path: ['body'],
    params: { code: 'reply_empty' },
  });

const written = z.object({
  id,
  /** Null for a deleted topic whose replies remain. */
  author: memberSummary.nullable(),
  body: z.string(),
  image: attachment.nullable(),
  /** Hidden or removed by moderation. Only its author and moderators get it then. */
  withheld: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});

const thread = written.extend({
  categoryId: id,
  title: z.string(),
  pinned: z.boolean(),
  locked: z.boolean(),
  upvoteCount: z.number(),
  upvoted: z.boolean(),
  replyCount: z.number(),
});

const threadQuery = pageQuery.extend({
  categoryId: id.optional(),
  sort: z.enum(['new', 'top']).default('new'),
  q: optionalText(100).default(''),
});

export type ForumCategory = z.infer<typeof category>;
export type Thread = z.infer<typeof thread>;
export type Reply = z.infer<typeof written>;
export type ThreadQuery = z.infer<typeof threadQuery>;

export const forumEndpoints = {
  'GET /forum/categories': {
    summary: 'The categories, in order',
    access: 'member',
    response: z.array(category),
  },
  'PUT /admin/forum/categories/:id': {
    summary: 'Add or rename a category',
    access: 'moderator',
    params: byId,
    body: categoryInput,
  },
  'PATCH /admin/forum/categories/:id': {
    summary: 'Rename a category in either language',
    access: 'moderator',
    params: byId,
    body: editOf(categoryInput),
  },
  'PUT /admin/forum/category-order': {
    summary: 'Put these categories in this order. The others keep their places.',
    access: 'moderator',
    body: z.object({ ids: z.array(id).max(100) }),
  },
  'DELETE /admin/forum/categories/:id': {
    summary: 'Delete an empty category',
    access: 'moderator',
    params: byId,
  },
  'GET /threads': {
    summary: 'Topics, pinned ones first, with the start of their text',
    access: 'member',
    query: threadQuery,
    response: pageOf(thread),
  },
  'GET /threads/:id': { summary: 'A topic', access: 'member', params: byId, response: thread },
  'PUT /threads/:id': {
    summary: 'Start or edit a topic',
    access: 'member',
    params: byId,
    body: threadInput,
    limit: { count: 30, seconds: 3600 },
  },
  'PATCH /threads/:id': {
    summary: 'Change some fields of an own topic',
    access: 'member',
    params: byId,
    body: editOf(threadInput),
    limit: { count: 30, seconds: 3600 },
  },
  'DELETE /threads/:id': {
    summary: "Delete a topic. Others' replies remain.",
    access: 'member',
    params: byId,
  },
  'PUT /admin/threads/:id/pin': { summary: 'Pin a topic', access: 'moderator', params: byId },
  'DELETE /admin/threads/:id/pin': { summary: 'Unpin a topic', access: 'moderator', params: byId },
  'PUT /admin/threads/:id/lock': { summary: 'Lock a topic', access: 'moderator', params: byId },
  'DELETE /admin/threads/:id/lock': { summary: 'Unlock a topic', access: 'moderator', params: byId },
  'PUT /admin/threads/:id/category': {
    summary: 'Move a topic',
    access: 'moderator',
    params: byId,
    body: z.object({ categoryId: id }),
  },
  'PUT /threads/:id/upvote': { summary: 'Give a topic the one upvote', access: 'member', params: byId },
  'DELETE /threads/:id/upvote': { summary: 'Take an upvote back', access: 'member', params: byId },
  'GET /threads/:id/replies': {
    summary: "A topic's replies, oldest first",
    access: 'member',
    params: byId,
    query: pageQuery,
    response: pageOf(written),
  },
  'PUT /replies/:id': {
    summary: 'Write or edit a reply',
    access: 'member',
    params: byId,
    body: replyInput,
    limit: { count: 120, seconds: 3600 },
  },
  'PATCH /replies/:id': {
    summary: 'Change the text or picture of an own reply',
    access: 'member',
    params: byId,
    body: editOf(replyInput).omit({ threadId: true }),
    limit: { count: 120, seconds: 3600 },
  },
  'DELETE /replies/:id': { summary: 'Delete a reply', access: 'member', params: byId },
} satisfies Endpoints;
