import { defineJob, handle } from '../../core/queue/job.ts';
import { announceCase, tellAuthor, tellReporters } from './notices.ts';

export const moderationJobs = [
  handle(defineJob<{ caseId: string }>('moderation.tell-author'), tellAuthor),
  handle(defineJob<{ caseId: string }>('moderation.tell-reporters'), tellReporters),
  handle(defineJob<{ caseId: string }>('moderation.announce-case'), announceCase),
];
