import { rateLimitSweep } from './core/http/rate-limit.ts';
import { alertJobs } from './features/alerts/jobs.ts';
import { attachmentJobs } from './features/attachments/jobs.ts';
import { billingJobs } from './features/billing/jobs.ts';
import { chatJobs } from './features/chat/jobs.ts';
import { crashJobs } from './features/crashes/jobs.ts';
import { dataRightsJobs } from './features/data-rights/jobs.ts';
import { eventJobs } from './features/events/jobs.ts';
import { locationJobs } from './features/friends/locations/jobs.ts';
import { launchJobs } from './features/launch/jobs.ts';
import { loungeJobs } from './features/lounge/jobs.ts';
import { moderationJobs } from './features/moderation/jobs.ts';
import { notificationJobs } from './features/notifications/jobs.ts';
import { pictureJobs } from './features/pictures/jobs.ts';
import { placeJobs } from './features/places/jobs.ts';
import { positionJobs } from './features/positions/jobs.ts';
import { postJobs } from './features/posts/jobs.ts';
import { quotaJobs } from './features/quota/jobs.ts';
import { readingJobs } from './features/reading/jobs.ts';
import { relayJobs } from './features/relays/jobs.ts';
import { spotJobs } from './features/spots/jobs.ts';
import { streamJobs } from './features/streams/jobs.ts';
import { tipJobs } from './features/tips/jobs.ts';
import { postponedRemoval } from './services/storage/removal.ts';

export const jobs = [
  rateLimitSweep,
  postponedRemoval,
  ...alertJobs,
  ...attachmentJobs,
  ...billingJobs,
  ...chatJobs,
  ...crashJobs,
  ...dataRightsJobs,
  ...eventJobs,
  ...streamJobs,
  ...launchJobs,
  ...locationJobs,
  ...loungeJobs,
  ...moderationJobs,
  ...notificationJobs,
  ...pictureJobs,
  ...placeJobs,
  ...positionJobs,
  ...postJobs,
  ...quotaJobs,
  ...readingJobs,
  ...relayJobs,
  ...spotJobs,
  ...tipJobs,
];
