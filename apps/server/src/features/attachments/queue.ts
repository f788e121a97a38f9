import type { AttachmentKind } from '@spotter/domain/attachments/limits';
import { defineJob, type Job } from '../../core/queue/job.ts';

type ById = { id: string };
export type Removal = ById & { folder: string; session?: string | null };

// A queue for each, so that a photo or a voice message never waits behind a video.
export const pictureJob = defineJob<ById>('attachments.picture');
export const videoJob = defineJob<ById>('attachments.video');
export const audioJob = defineJob<ById>('attachments.audio');
export const largeSizesJob = defineJob<ById>('attachments.large-sizes');
export const higherRungsJob = defineJob<ById>('attachments.higher-rungs');
/** Queued in SQL, for those of a post's files that may hold a place, once it has no location. */
export const forgetPlaceJob = defineJob<ById>('attachments.forget-place');
export const removeJob = defineJob<Removal>('attachments.remove');

export const FIRST_JOB: Record<AttachmentKind, Job<ById>> = {
  image: pictureJob,
  gif: pictureJob,
  video: videoJob,
  audio: audioJob,
};
