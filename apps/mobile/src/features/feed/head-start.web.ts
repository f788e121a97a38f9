import { pictureUrl } from '@spotter/domain/attachments/files';
import { preload } from 'react-dom';
import { pagesAhead, shownAnswer } from '@/platform/data/queries';
import { isActive } from '@/platform/session/me';
import { sessionSettled, useSession } from '@/platform/session/session';

async function loadAhead() {
  await sessionSettled();
  const me = shownAnswer('GET /me');
  if (useSession.getState().status !== 'signedIn' || (me && !isActive(me))) return;
  const items = await pagesAhead('GET /feed', { query: { audience: 'everyone' } });
  const photo = items.find((item) => item.type === 'post')?.post.media[0];
  if (photo) preload(pictureUrl(photo, 'feed'), { as: 'image', fetchPriority: 'high' });
}

/** Lets the posts and the first photo travel while the member loads and the screen is drawn. */
export function giveFeedHeadStart() {
  // After a failure the feed asks again, and shows what went wrong.
  if (location.pathname === '/') loadAhead().catch(() => {});
}
