import type { Changes } from '../api/change.ts';
import { defineRecords, inPages, itself, recount } from '../api/records.ts';
import type { Poll, pollEndpoints } from './endpoints.ts';

export const polls = defineRecords<Poll>('polls', { 'GET /polls': inPages(), 'GET /polls/:id': itself() });

/** Whether a vote still means what its voter read. */
export const isAsSeen = (
  { question, options }: Poll,
  option: number,
  seen?: { question: string; option: string },
) => !seen || (seen.question === question && seen.option === options[option]);

const outdates = ['GET /polls/*', 'GET /feed'] as const;

export const pollChanges = {
  'PUT /polls/:id': { outdates },
  'PATCH /polls/:id': { outdates },
  'POST /polls/:id/close': { outdates: ['GET /polls/*'] },
  'DELETE /polls/:id': { outdates, shows: ({ params }) => [polls.remove(params.id)] },
  'PUT /polls/:id/vote': {
    lane: ({ params }) => `vote:${params.id}`,
    latestOnly: true,
    outdates: [],
    shows: ({ params, body: { option, seen } }, { answer }) => [
      polls.change(params.id, (poll) => {
        if (!isAsSeen(poll, option, seen)) return {};
        const counts = poll.counts.map((count, index) =>
          recount(count, index === poll.ownVote, index === option),
        );
        return { ownVote: option, counts };
      }),
      polls.refresh(answer),
    ],
  },
} satisfies Changes<typeof pollEndpoints>;
