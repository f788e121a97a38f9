import { z } from 'zod';
import { role } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import {
  byId,
  id,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  queryFlag,
  requiredText,
} from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';
import { reportInput, reportReason, targetType } from './report.ts';

export const decisionInput = z.object({
  decision: z.enum(['removed', 'cleared']),
  reason: requiredText(1000),
});
export const appealInput = z.object({ appeal: requiredText(1000) });

/** A case about an `account` is a suspension. */
const ownCase = z.object({
  id,
  targetType: z.enum([...targetType.options, 'account']),
  excerpt: z.string(),
  link: z.string(),
  state: z.enum(['visible', 'cleared', 'hidden', 'removed']),
  reason: z.string().nullable(),
  appeal: z.string().nullable(),
  waitingSince: instant.nullable(),
  updatedAt: instant,
});

const moderationCase = ownCase.extend({
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  attachments: z.array(attachment),
  reportCount: z.number(),
  /** The latest ones. */
  reports: z.array(z.object({ reason: reportReason, note: z.string() })),
});

const managedMember = z.object({
  id,
  displayName: z.string(),
  role,
  premium: z.boolean(),
  suspended: z.boolean(),
  createdAt: instant,
});

const staffAction = z.object({
  id: z.number(),
  actorName: z.string().nullable(),
  action: z.string(),
  /** The member or reported item that it was about, where there is one. */
  subject: z.string().nullable(),
  outcome: z.string().nullable(),
  createdAt: instant,
});

const failedJob = z.object({ id, name: z.string(), failedAt: instant, error: z.string() });

export type OwnCase = z.infer<typeof ownCase>;
export type ModerationCase = z.infer<typeof moderationCase>;
export type ManagedMember = z.infer<typeof managedMember>;
export type StaffAction = z.infer<typeof staffAction>;
export type FailedJob = z.infer<typeof failedJob>;

export const moderationEndpoints = {
  'POST /reports': {
    summary:
      'Report something to the moderators. A repeat is not queued if they have decided on it as it is.',
    access: 'member',
    body: reportInput,
    response: z.object({ queued: z.boolean() }),
    limit: { count: 30, seconds: 3600 },
  },
  'GET /me/cases': {
    summary: "Moderators' decisions about the own items and account",
    access: 'account',
    query: pageQuery,
    response: pageOf(ownCase),
  },
  'PUT /me/cases/:id/appeal': {
    summary: 'Appeal a decision, once',
    access: 'account',
    params: byId,
    body: appealInput,
  },
  'GET /admin/cases': {
    summary: 'The report queue, oldest first, or the decided cases',
    access: 'moderator',
    query: pageQuery.extend({ decided: queryFlag.default(false) }),
    response: pageOf(moderationCase),
  },
  'PUT /admin/cases/:id/decision': {
    summary: 'Remove or restore an item, with a reason for its author',
    access: 'moderator',
    params: byId,
    body: decisionInput,
  },
  'GET /admin/members': {
    summary: 'All members, newest first',
    access: 'moderator',
    query: pageQuery.extend({ q: optionalText(50).default('') }),
    response: pageOf(managedMember),
  },
  'PUT /admin/members/:id/suspension': {
    summary: 'Suspend a member (removed) or lift that (cleared)',
    access: 'moderator',
    params: byId,
    body: decisionInput,
  },
  'PUT /admin/members/:id/role': {
    summary: "Set a member's role",
    access: 'admin',
    params: byId,
    body: z.object({ role }),
  },
  'GET /admin/log': {
    summary: 'What the staff did',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(staffAction),
  },
  'GET /admin/failed-jobs': {
    summary: 'Jobs that ran out of retries',
    access: 'admin',
    response: z.array(failedJob),
  },
  'POST /admin/failed-jobs/:id/retry': { summary: 'Queue a failed job again', access: 'admin', params: byId },
} satisfies Endpoints;
