import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, requiredText } from '../api/schemas.ts';

/** As the caller sees it: they `sent` a request, or `received` one. */
const friendship = z.enum(['none', 'sent', 'received', 'friends']);
const relatedMember = memberSummary.extend({ homeAirport: airportCode.nullable(), friendship });

export type Friendship = z.infer<typeof friendship>;
export type RelatedMember = z.infer<typeof relatedMember>;

export const friendEndpoints = {
  'GET /members': {
    summary: 'Find members by name',
    access: 'member',
    query: z.object({ q: requiredText(50) }),
    response: z.array(relatedMember),
  },
  'GET /friends': {
    summary: 'Friends and open requests',
    access: 'member',
    response: z.array(relatedMember),
  },
  'GET /friends/suggestions': {
    summary: 'Members who have posted lately, those of the own home airport first',
    access: 'member',
    response: z.array(relatedMember),
  },
  'PUT /friends/:id': {
    summary: 'Ask a member to be friends, or accept their request',
    access: 'member',
    params: byId,
    response: z.object({ friendship }),
    limit: { count: 60, seconds: 3600 },
  },
  'DELETE /friends/:id': { summary: 'Withdraw, decline or end a friendship', access: 'member', params: byId },
  'GET /blocks': { summary: 'Blocked members', access: 'member', response: z.array(memberSummary) },
  'PUT /blocks/:id': { summary: 'Block a member, both ways', access: 'member', params: byId },
  'DELETE /blocks/:id': { summary: 'Lift a block', access: 'member', params: byId },
} satisfies Endpoints;
