import { defineJob } from '../../../core/queue/job.ts';

export const expiryJob = defineJob('friends.expire-locations');
