import { defineJob } from '../../core/queue/job.ts';

/** Handled by the alerts, which scan and then match. */
export const scanJob = defineJob('sightings.scan');
