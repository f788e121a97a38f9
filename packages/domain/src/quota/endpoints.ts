import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, id, instant, optionalText, pageOf, pageQuery } from '../api/schemas.ts';
import { quotaBytes } from './quota.ts';

const ownStorage = z.object({
  usedBytes: z.number(),
  quotaBytes: z.number(),
  files: z.number(),
  /** Largest first. */
  byPurpose: z.array(
    z.object({
      purpose: z.enum(['post', 'archive', 'avatar', 'spot', 'forum', 'chat']),
      bytes: z.number(),
      files: z.number(),
    }),
  ),
});

const communityStorage = z.object({
  /** For members who have none of their own. */
  quotaBytes: z.number(),
  /** Null where media goes to a bucket. */
  disk: z
    .object({
      totalBytes: z.number(),
      freeBytes: z.number(),
      reserveBytes: z.number(),
      state: z.enum(['ok', 'low', 'full']),
    })
    .nullable(),
  lastBackupAt: instant.nullable(),
  backupOverdue: z.boolean(),
});

const memberStorage = z.object({
  id,
  displayName: z.string(),
  usedBytes: z.number(),
  ownQuotaBytes: z.number().nullable(),
});

export type OwnStorage = z.infer<typeof ownStorage>;
export type CommunityStorage = z.infer<typeof communityStorage>;
export type MemberStorage = z.infer<typeof memberStorage>;

export const quotaEndpoints = {
  'GET /me/storage': {
    summary: 'What the own files take of the storage quota, unfinished uploads included',
    access: 'member',
    response: ownStorage,
  },
  'GET /admin/storage': {
    summary: "Everyone's storage quota, the disk's room and the last backup",
    access: 'admin',
    response: communityStorage,
  },
  'PUT /admin/storage': {
    summary: "Set everyone's storage quota",
    access: 'admin',
    body: z.object({ quotaBytes }),
  },
  'GET /admin/storage/members': {
    summary: 'Members by the storage they use, most first',
    access: 'admin',
    query: pageQuery.extend({ q: optionalText(50).default('') }),
    response: pageOf(memberStorage),
  },
  'PUT /admin/storage/members/:id': {
    summary: "Give a member a storage quota of their own, or with null everyone's",
    access: 'admin',
    params: byId,
    body: z.object({ quotaBytes: quotaBytes.nullable() }),
  },
} satisfies Endpoints;
