import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, editOf, id, instant, pageOf, pageQuery, requiredText } from '../api/schemas.ts';
import { MAX_OPTIONS, MIN_OPTIONS } from './limits.ts';

export const pollInput = z.object({
  question: requiredText(200),
  options: z
    .array(requiredText(80))
    .min(MIN_OPTIONS)
    .max(MAX_OPTIONS)
    .superRefine((options, context) =>
      options.forEach((option, index) => {
        if (options.indexOf(option) === index) return;
        context.addIssue({
          code: 'custom',
          path: [index],
          params: { code: 'option_twice' },
        });
      }),
    ),
  closesAt: instant,
});

const poll = z.object({
  id,
  author: memberSummary.nullable(),
  question: z.string(),
  options: z.array(z.string()),
  counts: z.array(z.number()),
  ownVote: z.number().nullable(),
  closesAt: instant,
  closed: z.boolean(),
  withheld: z.boolean(),
  createdAt: instant,
});

export type Poll = z.infer<typeof poll>;
export type PollInput = z.infer<typeof pollInput>;

export const pollEndpoints = {
  'GET /polls': {
    summary: 'Polls, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(poll),
  },
  'GET /polls/:id': { summary: 'A poll with its results', access: 'member', params: byId, response: poll },
  'PUT /polls/:id': {
    summary: 'Start a poll, or edit it. After the first vote only its closing time can change.',
    access: 'member',
    params: byId,
    body: pollInput,
    limit: { count: 20, seconds: 3600 },
  },
  'PATCH /polls/:id': {
    summary: 'Change some fields of an own poll',
    access: 'member',
    params: byId,
    body: editOf(pollInput),
    limit: { count: 20, seconds: 3600 },
  },
  'POST /polls/:id/close': { summary: 'Close an own poll now', access: 'member', params: byId },
  'DELETE /polls/:id': { summary: 'Delete an own poll', access: 'member', params: byId },
  'PUT /polls/:id/vote': {
    summary: 'Vote, or change the vote until the poll closes',
    access: 'member',
    params: byId,
    body: z.object({
      option: z
        .number()
        .int()
        .min(0)
        .max(MAX_OPTIONS - 1),
      seen: z
        .object({ question: z.string(), option: z.string() })
        .optional()
        .describe('The words that the voter read. If they have changed since, the answer is `poll_changed`.'),
    }),
    response: poll,
  },
} satisfies Endpoints;
