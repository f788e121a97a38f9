import { accountChanges } from '../account/changes.ts';
import { liveryChanges } from '../aircraft/changes.ts';
import { albumChanges } from '../albums/changes.ts';
import { alertChanges } from '../alerts/changes.ts';
import { archiveChanges } from '../archive/changes.ts';
import { attachmentChanges } from '../attachments/changes.ts';
import { billingChanges } from '../billing/changes.ts';
import { chatChanges, conversations } from '../chat/changes.ts';
import { crashChanges } from '../crashes/changes.ts';
import { dataRightsChanges } from '../data-rights/changes.ts';
import { eventChanges, events } from '../events/changes.ts';
import { followingChanges } from '../following/changes.ts';
import { forumChanges, threads } from '../forum/changes.ts';
import { friendChanges, relatedMembers } from '../friends/changes.ts';
import { entries, logbookChanges } from '../logbook/changes.ts';
import { logPhotoChanges } from '../logbook/photos/changes.ts';
import { loungeChanges } from '../lounge/changes.ts';
import { moderationChanges } from '../moderation/changes.ts';
import { notificationChanges } from '../notifications/changes.ts';
import { onboardingChanges } from '../onboarding/changes.ts';
import { placeChanges } from '../places/changes.ts';
import { pollChanges, polls } from '../polls/changes.ts';
import { postChanges, posts } from '../posts/changes.ts';
import { quotaChanges } from '../quota/changes.ts';
import { readingChanges } from '../reading/changes.ts';
import { receiverChanges } from '../receivers/changes.ts';
import { relayChanges } from '../relays/changes.ts';
import { sightingChanges, sightings } from '../sightings/changes.ts';
import { spotChanges, spots } from '../spots/changes.ts';
import { streamChanges } from '../streams/changes.ts';
import { tipChanges, tips } from '../tips/changes.ts';
import { tripChanges, trips } from '../trips/changes.ts';
import type { Change, WriteKey } from './change.ts';
import type { Identified, Records } from './records.ts';

/** What each write changes. A missing key here means that its feature's `changes.ts` has to declare it. */
export const changes = {
  ...accountChanges,
  ...liveryChanges,
  ...albumChanges,
  ...alertChanges,
  ...archiveChanges,
  ...attachmentChanges,
  ...billingChanges,
  ...chatChanges,
  ...crashChanges,
  ...dataRightsChanges,
  ...eventChanges,
  ...followingChanges,
  ...forumChanges,
  ...friendChanges,
  ...logbookChanges,
  ...logPhotoChanges,
  ...loungeChanges,
  ...moderationChanges,
  ...notificationChanges,
  ...onboardingChanges,
  ...placeChanges,
  ...pollChanges,
  ...postChanges,
  ...quotaChanges,
  ...receiverChanges,
  ...readingChanges,
  ...relayChanges,
  ...sightingChanges,
  ...spotChanges,
  ...streamChanges,
  ...tipChanges,
  ...tripChanges,
} satisfies { [Key in WriteKey]: Change<Key> };

/** The writes that wait in the outbox. All others are sent at once, and fail without a signal. */
export type QueuedKey = {
  [Key in WriteKey]: (typeof changes)[Key] extends { lane: unknown } ? Key : never;
}[WriteKey];

/** The kinds that several answers hold. The latest answer about one of their records shows in all. */
export const sharedRecords: Records<Identified>[] = [
  conversations,
  entries,
  events,
  polls,
  posts,
  relatedMembers,
  sightings,
  spots,
  threads,
  tips,
  trips,
];
