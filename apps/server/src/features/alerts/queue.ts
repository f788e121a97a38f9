import { defineJob } from '../../core/queue/job.ts';

export const memberCheckJob = defineJob<{ memberId: string }>('alerts.check-member');
