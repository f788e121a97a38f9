import type { Changes } from '../api/change.ts';
import { defineRecords, inPages, itself, recount } from '../api/records.ts';
import type { Poll, pollEndpoints } from './endpoints.ts';

export const polls = defineRecords<Poll>('polls', { 'GET /polls': inPages(), 'GET /polls/:id': itself() });

const outdates = ['GET /polls/*', 'GET /feed'] as const;

export const pollChanges = {
  'PUT /polls/:id': { outdates },
  'POST /polls/:id/close': { outdates: ['GET /polls/*'] },
  'DELETE /polls/:id': { outdates, shows: ({ params }) => [polls.remove(params.id)] },
  'PUT /polls/:id/vote': {
    lane: ({ params }) => `vote:${params.id}`,
    latestOnly: true,
    outdates: [],
    shows: ({ params, body: { option } }, { answer }) => [
      polls.change(params.id, ({ counts, ownVote }) => ({
        ownVote: option,
        counts: counts.map((count, index) => recount(count, index === ownVote, index === option)),
      })),
      polls.refresh(answer),
    ],
  },
} satisfies Changes<typeof pollEndpoints>;
