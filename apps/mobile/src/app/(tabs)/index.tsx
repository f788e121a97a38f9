import { lazy } from 'react';
import { FeedAd } from '@/features/billing/feed-ad';
import { FeedScreen, type FeedSlots } from '@/features/feed/feed-screen';
import { InboxBell } from '@/features/notifications/inbox-bell';
import { ResumeCard } from '@/features/onboarding/resume-card';
import { PendingPosts } from '@/features/posts/composer/pending-posts';
import { TodayCard } from '@/features/sightings/today-card';
import { StreamBanner } from '@/features/streams/stream-banner';
import { useLayout } from '@/ui/theme/theme';

/** A desktop has these beside the column. */
function StreamAndToday() {
  if (useLayout().desktop) return null;
  return (
    <>
      <StreamBanner />
      <TodayCard />
    </>
  );
}

// prettier-ignore
const top = (
  <>
    <ResumeCard />
    <StreamAndToday />
    <PendingPosts />
  </>
);

// prettier-ignore
const cards: FeedSlots['cards'] = {
  poll: lazy(() => import('@/features/polls/feed-card')),
  thread: lazy(() => import('@/features/forum/feed-card')),
};

export default function FeedRoute() {
  return <FeedScreen actions={<InboxBell />} top={top} cards={cards} between={FeedAd} />;
}
