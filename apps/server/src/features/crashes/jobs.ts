import { sql } from 'kysely';
import { schedule } from '../../core/queue/job.ts';

export const crashJobs = [
  schedule('crashes.sweep', '40 4 * * *', ({ db }) =>
    db
      .deleteFrom('crashes')
      .where('lastAt', '<', sql<string>`private.now() - interval '30 days'`)
      .execute(),
  ),
];
