import { pictureUrl } from '@spotter/domain/attachments/files';
import { answerAhead, knownAnswer, pagesAhead } from '@/platform/data/reads';
import { isActive } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';

async function loadPosts() {
  const items = await pagesAhead('GET /feed', { query: { audience: 'everyone' } });
  const photo = items.find((item) => item.type === 'post')?.post.media[0];
  if (photo) Object.assign(new Image(), { fetchPriority: 'high', src: pictureUrl(photo, 'feed') });
}

async function loadAhead() {
  const me = knownAnswer('GET /me');
  if (useSession.getState().status !== 'signedIn' || (me && !isActive(me))) return;
  await Promise.all([answerAhead('GET /me'), loadPosts()]);
}

/** Lets the member, the posts and the first photo travel while the feed's code does. */
export function giveFeedHeadStart() {
  // After a failure the feed asks again, and shows what went wrong.
  if (location.pathname === '/') loadAhead().catch(() => {});
}
