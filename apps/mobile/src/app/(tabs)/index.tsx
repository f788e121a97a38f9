import { lazy } from 'react';
import { FeedAd } from '@/features/billing/feed-ad';
import { FeedScreen, type FeedSlots } from '@/features/feed/feed-screen';
import { LiveBanner } from '@/features/live/live-banner';
import { InboxBell } from '@/features/notifications/inbox-bell';
import { ResumeCard } from '@/features/onboarding/resume-card';
import { PendingPosts } from '@/features/posts/composer/pending-posts';
import { TodayCard } from '@/features/sightings/today-card';
import { useLayout } from '@/ui/theme';

/** A desktop has these beside the column. */
function LiveAndToday() {
  if (useLayout().desktop) return null;
  return (
    <>
      <LiveBanner />
      <TodayCard />
    </>
  );
}

// prettier-ignore
const top = (
  <>
    <ResumeCard />
    <LiveAndToday />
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
