import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, pageOf, pageQuery } from '../api/schemas.ts';

export const followingEndpoints = {
  'GET /members/:id/follow': {
    summary: 'Whether the caller follows a member, and how many do',
    access: 'member',
    params: byId,
    response: z.object({ followed: z.boolean(), followerCount: z.number() }),
  },
  'PUT /members/:id/follow': {
    summary: "Follow a member. It adds their posts to the feed's audience `following`, and gives no access.",
    access: 'member',
    params: byId,
  },
  'DELETE /members/:id/follow': { summary: 'Stop following a member', access: 'member', params: byId },
  'GET /follows': {
    summary: 'Whom the caller follows, or who follows them, newest first',
    access: 'member',
    query: pageQuery.extend({ side: z.enum(['following', 'followers']).default('following') }),
    response: pageOf(memberSummary),
  },
} satisfies Endpoints;
