import type { Post } from '@spotter/domain/posts/post';
import { cachedItems, updateAnswers, updateItems } from '@/platform/data/queries';

/** Changes a post wherever it is shown. All others keep their identity, so only its card redraws. */
export function changeCachedPost(id: string, change: (post: Post) => Partial<Post>) {
  const changed = <Shown extends Post>(post: Shown) => (post.id === id ? { ...post, ...change(post) } : post);
  updateAnswers('GET /posts/:id', changed);
  updateItems('GET /posts', (posts) => posts.map(changed));
  updateItems('GET /feed', (items) =>
    items.map((item) =>
      item.type === 'post' && item.id === id ? { ...item, post: changed(item.post) } : item,
    ),
  );
}

export function dropCachedPost(id: string) {
  updateItems('GET /posts', (posts) => posts.filter((post) => post.id !== id));
  updateItems('GET /feed', (items) => items.filter((item) => item.id !== id));
}

/** What a list already knows of a post, so that its page shows at once, also offline. */
export function listedPost(id: string) {
  const item = cachedItems('GET /feed').find((entry) => entry.id === id);
  return item?.type === 'post' ? item.post : cachedItems('GET /posts').find((post) => post.id === id);
}
