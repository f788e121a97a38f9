import { defineJob } from '../../core/queue/job.ts';

/** The last byte of a resumable upload has reached the disk. A bucket tells nobody, and has to be asked. */
export const uploadArrivedJob = defineJob<{ key: string }>('storage.upload-arrived');
