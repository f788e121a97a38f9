import { schedule } from '../../../core/queue/job.ts';
import { expiryJob } from './queue.ts';

// Also queued for the moment at which each share ends.
export const locationJobs = [
  schedule(expiryJob.name, '*/10 * * * *', ({ db, clock }) =>
    db.deleteFrom('liveLocations').where('sharingUntil', '<=', clock.now().toISOString()).execute(),
  ),
];
