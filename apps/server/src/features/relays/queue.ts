import { defineJob } from '../../core/queue/job.ts';

export const relayJob = defineJob('relays.send');
