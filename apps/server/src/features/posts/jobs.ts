import { schedule } from '../../core/queue/job.ts';
import { abandonedBefore } from '../attachments/jobs.ts';

export const postJobs = [
  schedule('posts.sweep', '10 4 * * *', ({ db, clock }) =>
    db
      .deleteFrom('posts')
      .where('status', '<>', 'published')
      .where('createdAt', '<', abandonedBefore(clock))
      .execute(),
  ),
];
