import type { PostFilter } from '@spotter/domain/posts/input';

export function searchLink(filter: PostFilter) {
  const given = Object.entries(filter).filter(([, value]) => value);
  return `/search?${new URLSearchParams(given).toString()}`;
}
