import { defineJob, handle, schedule } from '../../core/queue/job.ts';
import { makeExport, removeExpiredExports } from './export.ts';
import { purgeDueMembers } from './purge.ts';

export const dataRightsJobs = [
  handle(defineJob<{ exportId: string }>('data-rights.export'), makeExport, { timeoutSeconds: 6 * 3600 }),
  schedule('data-rights.expire-exports', '23 * * * *', removeExpiredExports),
  schedule('data-rights.purge', '29 * * * *', purgeDueMembers),
];
