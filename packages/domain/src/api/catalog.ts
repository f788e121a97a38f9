import { accountEndpoints } from '../account/endpoints.ts';
import { aircraftEndpoints, liveryEndpoints } from '../aircraft/endpoints.ts';
import { attachmentEndpoints } from '../attachments/endpoints.ts';
import { logbookEndpoints } from '../logbook/endpoints.ts';
import { postEndpoints } from '../posts/endpoints.ts';
import { feedEndpoints } from '../feed/endpoints.ts';
import { dataRightsEndpoints } from '../data-rights/endpoints.ts';
import { archiveEndpoints } from '../archive/endpoints.ts';
import { chatEndpoints } from '../chat/endpoints.ts';
import { eventEndpoints } from '../events/endpoints.ts';
import { loungeEndpoints } from '../lounge/endpoints.ts';
import { liveEndpoints } from '../live/endpoints.ts';
import { forumEndpoints } from '../forum/endpoints.ts';
import { pollEndpoints } from '../polls/endpoints.ts';
import { friendEndpoints } from '../friends/endpoints.ts';
import { healthEndpoints } from '../health/endpoints.ts';
import { moderationEndpoints } from '../moderation/endpoints.ts';
import { liveLocationEndpoints } from '../friends/live-location.ts';
import { notificationEndpoints } from '../notifications/endpoints.ts';
import { sightingEndpoints } from '../sightings/endpoints.ts';
import { tripEndpoints } from '../trips/endpoints.ts';
import { spotEndpoints } from '../spots/endpoints.ts';
import { placeEndpoints } from '../places/endpoints.ts';
import { alertEndpoints } from '../alerts/endpoints.ts';
import { onboardingEndpoints } from '../onboarding/endpoints.ts';
import { legalEndpoints } from '../account/legal.ts';
import { billingEndpoints } from '../billing/endpoints.ts';

export const endpoints = {
  ...healthEndpoints,
  ...accountEndpoints,
  ...attachmentEndpoints,
  ...postEndpoints,
  ...feedEndpoints,
  ...friendEndpoints,
  ...moderationEndpoints,
  ...dataRightsEndpoints,
  ...liveLocationEndpoints,
  ...notificationEndpoints,
  ...sightingEndpoints,
  ...tripEndpoints,
  ...spotEndpoints,
  ...placeEndpoints,
  ...alertEndpoints,
  ...aircraftEndpoints,
  ...liveryEndpoints,
  ...onboardingEndpoints,
  ...legalEndpoints,
  ...logbookEndpoints,
  ...archiveEndpoints,
  ...chatEndpoints,
  ...eventEndpoints,
  ...liveEndpoints,
  ...loungeEndpoints,
  ...forumEndpoints,
  ...pollEndpoints,
  ...billingEndpoints,
};
