import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { id, pageOf, pageQuery } from '../api/schemas.ts';
import { post } from '../posts/post.ts';

const audience = z.enum(['everyone', 'following', 'friends']);

/** Stands for an item of another feature, whose card loads it. */
const feedCard = z.object({ type: z.enum(['poll', 'thread']), id });
const feedItem = z.union([z.object({ type: z.literal('post'), id, post }), feedCard]);

export type Audience = z.infer<typeof audience>;
export type FeedCardType = z.infer<typeof feedCard>['type'];
export type FeedItem = z.infer<typeof feedItem>;

export const feedEndpoints = {
  'GET /feed': {
    summary: 'Posts, polls and forum topics, newest first',
    access: 'member',
    query: pageQuery.extend({ audience: audience.default('everyone') }),
    response: pageOf(feedItem),
  },
} satisfies Endpoints;
