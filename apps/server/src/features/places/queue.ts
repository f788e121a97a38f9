import { defineJob } from '../../core/queue/job.ts';

export const refreshJob = defineJob<{ airport: string }>('places.refresh');
