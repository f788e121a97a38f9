import { defineJob } from '../../core/queue/job.ts';

/** The alerts migration queues it too, by this name. */
export const memberCheckJob = defineJob<{ memberId: string }>('alerts.check-member');
