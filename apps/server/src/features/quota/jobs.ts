import { schedule } from '../../core/queue/job.ts';
import { measureFiles } from './measure.ts';
import { watchDisk } from './watch-disk.ts';

export const quotaJobs = [
  schedule('quota.measure-files', '* * * * *', measureFiles, { retries: 0 }),
  schedule('quota.watch-disk', '*/5 * * * *', watchDisk),
];
