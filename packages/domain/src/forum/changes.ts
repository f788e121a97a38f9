import type { Change, Changes } from '../api/change.ts';
import { defineRecords, inPages, itself, recount } from '../api/records.ts';
import type { forumEndpoints, Thread } from './endpoints.ts';

export const threads = defineRecords<Thread>(
  'threads',
  { 'GET /threads': inPages(), 'GET /threads/:id': itself() },
  // A list has only the start of the text.
  ['body'],
);

const upvote = (upvoted: boolean) =>
  ({
    lane: ({ params }) => `upvote:${params.id}`,
    latestOnly: true,
    outdates: [],
    shows: ({ params }) => [
      threads.change(params.id, (thread) => ({
        upvoted,
        upvoteCount: recount(thread.upvoteCount, thread.upvoted, upvoted),
      })),
    ],
  }) satisfies Change<'PUT /threads/:id/upvote'>;

const categories = { outdates: ['GET /forum/categories'] } as const;
const topic = { outdates: ['GET /threads/*'] } as const;
const topicAndFeed = { outdates: ['GET /threads/*', 'GET /feed'] } as const;

export const forumChanges = {
  'PUT /admin/forum/categories/:id': categories,
  'PATCH /admin/forum/categories/:id': categories,
  'PUT /admin/forum/category-order': categories,
  'DELETE /admin/forum/categories/:id': categories,
  'PUT /threads/:id': topicAndFeed,
  'PATCH /threads/:id': topicAndFeed,
  'DELETE /threads/:id': topicAndFeed,
  'PUT /admin/threads/:id/pin': topic,
  'DELETE /admin/threads/:id/pin': topic,
  'PUT /admin/threads/:id/lock': topic,
  'DELETE /admin/threads/:id/lock': topic,
  'PUT /admin/threads/:id/category': topic,
  'PUT /threads/:id/upvote': upvote(true),
  'DELETE /threads/:id/upvote': upvote(false),
  'PUT /replies/:id': topic,
  'PATCH /replies/:id': topic,
  'DELETE /replies/:id': topic,
} satisfies Changes<typeof forumEndpoints>;
