import { daysAfter } from '@spotter/domain/time/days-after';
import { defineJob, handle, schedule } from '../../core/queue/job.ts';
import { mixShow } from './mix.ts';

const QUESTIONS_KEPT_DAYS = 7;

export const loungeJobs = [
  handle(defineJob('lounge.mix'), mixShow, { retries: 10, timeoutSeconds: 2 * 3600 }),
  schedule('lounge.forget-questions', '43 4 * * *', ({ db, clock }) =>
    db
      .deleteFrom('spotterQuestions')
      .where('createdAt', '<', daysAfter(clock.now(), -QUESTIONS_KEPT_DAYS).toISOString())
      .execute(),
  ),
];
