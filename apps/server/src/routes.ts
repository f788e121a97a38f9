import { legalRoutes } from './features/account/legal-routes.ts';
import { accountRoutes } from './features/account/routes.ts';
import { aircraftRoutes } from './features/aircraft/routes.ts';
import { albumRoutes } from './features/albums/routes.ts';
import { alertRoutes } from './features/alerts/routes.ts';
import { archiveRoutes } from './features/archive/routes.ts';
import { attachmentRoutes } from './features/attachments/routes.ts';
import { billingRoutes } from './features/billing/routes.ts';
import { chatRoutes } from './features/chat/routes.ts';
import { crashRoutes } from './features/crashes/routes.ts';
import { dataRightsRoutes } from './features/data-rights/routes.ts';
import { eventRoutes } from './features/events/routes.ts';
import { feedRoutes } from './features/feed/routes.ts';
import { fenceRoutes } from './features/fence/routes.ts';
import { followingRoutes } from './features/following/routes.ts';
import { forecastRoutes } from './features/forecast/routes.ts';
import { forumRoutes } from './features/forum/routes.ts';
import { locationRoutes } from './features/friends/locations/routes.ts';
import { friendRoutes } from './features/friends/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { launchRoutes } from './features/launch/routes.ts';
import { legRoutes } from './features/legs/routes.ts';
import { logPhotoRoutes } from './features/logbook/photos/routes.ts';
import { logbookRoutes } from './features/logbook/routes.ts';
import { loungeRoutes } from './features/lounge/routes.ts';
import { moderationRoutes } from './features/moderation/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { onboardingRoutes } from './features/onboarding/routes.ts';
import { pictureRoutes } from './features/pictures/routes.ts';
import { placeRoutes } from './features/places/routes.ts';
import { pollRoutes } from './features/polls/routes.ts';
import { postRoutes } from './features/posts/routes.ts';
import { quotaRoutes } from './features/quota/routes.ts';
import { readingRoutes } from './features/reading/routes.ts';
import { receiverRoutes } from './features/receivers/routes.ts';
import { relayRoutes } from './features/relays/routes.ts';
import { sightingRoutes } from './features/sightings/routes.ts';
import { spotRoutes } from './features/spots/routes.ts';
import { streamRoutes } from './features/streams/routes.ts';
import { tipRoutes } from './features/tips/routes.ts';
import { tripRoutes } from './features/trips/routes.ts';

export const routes = [
  ...accountRoutes,
  ...aircraftRoutes,
  ...albumRoutes,
  ...alertRoutes,
  ...archiveRoutes,
  ...attachmentRoutes,
  ...billingRoutes,
  ...chatRoutes,
  ...crashRoutes,
  ...dataRightsRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...followingRoutes,
  ...fenceRoutes,
  ...forecastRoutes,
  ...forumRoutes,
  ...friendRoutes,
  ...healthRoutes,
  ...launchRoutes,
  ...legalRoutes,
  ...streamRoutes,
  ...locationRoutes,
  ...legRoutes,
  ...logbookRoutes,
  ...logPhotoRoutes,
  ...loungeRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...onboardingRoutes,
  ...pictureRoutes,
  ...placeRoutes,
  ...pollRoutes,
  ...postRoutes,
  ...quotaRoutes,
  ...receiverRoutes,
  ...readingRoutes,
  ...relayRoutes,
  ...sightingRoutes,
  ...spotRoutes,
  ...tipRoutes,
  ...tripRoutes,
];
