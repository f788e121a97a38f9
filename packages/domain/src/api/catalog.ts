import { accountEndpoints } from '../account/endpoints.ts';
import { legalEndpoints } from '../account/legal.ts';
import { aircraftEndpoints, liveryEndpoints } from '../aircraft/endpoints.ts';
import { albumEndpoints } from '../albums/endpoints.ts';
import { alertEndpoints } from '../alerts/endpoints.ts';
import { archiveEndpoints } from '../archive/endpoints.ts';
import { attachmentEndpoints } from '../attachments/endpoints.ts';
import { billingEndpoints } from '../billing/endpoints.ts';
import { chatEndpoints } from '../chat/endpoints.ts';
import { crashEndpoints } from '../crashes/endpoints.ts';
import { dataRightsEndpoints } from '../data-rights/endpoints.ts';
import { eventEndpoints } from '../events/endpoints.ts';
import { feedEndpoints } from '../feed/endpoints.ts';
import { fenceEndpoints } from '../fence/endpoints.ts';
import { followingEndpoints } from '../following/endpoints.ts';
import { forecastEndpoints } from '../forecast/endpoints.ts';
import { forumEndpoints } from '../forum/endpoints.ts';
import { friendEndpoints } from '../friends/endpoints.ts';
import { liveLocationEndpoints } from '../friends/live-location.ts';
import { healthEndpoints } from '../health/endpoints.ts';
import { launchEndpoints } from '../launch/endpoints.ts';
import { legEndpoints } from '../legs/endpoints.ts';
import { logbookEndpoints } from '../logbook/endpoints.ts';
import { logPhotoEndpoints } from '../logbook/photos/endpoints.ts';
import { loungeEndpoints } from '../lounge/endpoints.ts';
import { moderationEndpoints } from '../moderation/endpoints.ts';
import { notificationEndpoints } from '../notifications/endpoints.ts';
import { onboardingEndpoints } from '../onboarding/endpoints.ts';
import { pictureEndpoints } from '../pictures/endpoints.ts';
import { placeEndpoints } from '../places/endpoints.ts';
import { pollEndpoints } from '../polls/endpoints.ts';
import { postEndpoints } from '../posts/endpoints.ts';
import { quotaEndpoints } from '../quota/endpoints.ts';
import { readingEndpoints } from '../reading/endpoints.ts';
import { receiverEndpoints } from '../receivers/endpoints.ts';
import { relayEndpoints } from '../relays/endpoints.ts';
import { sightingEndpoints } from '../sightings/endpoints.ts';
import { spotEndpoints } from '../spots/endpoints.ts';
import { streamEndpoints } from '../streams/endpoints.ts';
import { tipEndpoints } from '../tips/endpoints.ts';
import { tripEndpoints } from '../trips/endpoints.ts';

export const endpoints = {
  ...accountEndpoints,
  ...aircraftEndpoints,
  ...albumEndpoints,
  ...alertEndpoints,
  ...archiveEndpoints,
  ...attachmentEndpoints,
  ...billingEndpoints,
  ...chatEndpoints,
  ...crashEndpoints,
  ...dataRightsEndpoints,
  ...eventEndpoints,
  ...feedEndpoints,
  ...followingEndpoints,
  ...fenceEndpoints,
  ...forecastEndpoints,
  ...forumEndpoints,
  ...friendEndpoints,
  ...healthEndpoints,
  ...launchEndpoints,
  ...legalEndpoints,
  ...streamEndpoints,
  ...liveLocationEndpoints,
  ...liveryEndpoints,
  ...legEndpoints,
  ...logbookEndpoints,
  ...logPhotoEndpoints,
  ...loungeEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...onboardingEndpoints,
  ...pictureEndpoints,
  ...placeEndpoints,
  ...pollEndpoints,
  ...postEndpoints,
  ...quotaEndpoints,
  ...receiverEndpoints,
  ...readingEndpoints,
  ...relayEndpoints,
  ...sightingEndpoints,
  ...spotEndpoints,
  ...tipEndpoints,
  ...tripEndpoints,
};
