import { NOTHING, type Change, type Changes } from '../api/change.ts';
import { defineRecords, inArray, inPages, itself, mapItems, recount } from '../api/records.ts';
import type { postEndpoints } from './endpoints.ts';
import type { Comment, Post } from './post.ts';

export const posts = defineRecords<Post>('posts', {
  'GET /posts': inPages(),
  'GET /posts/:id': itself(),
  'GET /airports/:airport/best-photos': inArray(),
  'GET /feed': {
    map: (feed, change) => ({
      ...feed,
      items: mapItems(feed.items, (item) => {
        if (item.type !== 'post') return item;
        const post = change(item.post);
        return post === item.post ? item : post && { ...item, post };
      }),
    }),
  },
});

const comments = defineRecords<Comment>('comments', {
  'GET /posts/:id/comments': inPages({ takes: ({ postId }, { params }) => postId === params.id }),
});

const like = (liked: boolean) =>
  ({
    lane: ({ params }) => `like:${params.id}`,
    latestOnly: true,
    outdates: [],
    shows: ({ params }, { answer }) => [
      posts.change(
        params.id,
        (post) => answer ?? { liked, likeCount: recount(post.likeCount, post.liked, liked) },
      ),
    ],
  }) satisfies Change<'PUT /posts/:id/like'>;

const countComments = (postId: string, step: number) =>
  posts.change(postId, ({ commentCount }) => ({ commentCount: Math.max(0, commentCount + step) }));

const COMMENT = {
  lane: () => 'comments',
  outdates: ['GET /posts/:id/comments', 'GET /posts/:id'],
} as const;

// A post shows in the archive, the logbook, the collection and on flights, spots and trips too.
const outdates = ['*'] as const;

export const postChanges = {
  'PUT /posts/:id': NOTHING,
  'POST /posts/:id/finish': { outdates },
  'POST /posts/place': NOTHING,
  'PATCH /posts/:id': { outdates, shows: (_, { answer }) => [posts.refresh(answer)] },
  'DELETE /posts/:id': { outdates, shows: ({ params }) => [posts.remove(params.id)] },
  'PUT /posts/:id/like': like(true),
  'DELETE /posts/:id/like': like(false),
  'PUT /comments/:id': {
    ...COMMENT,
    shows({ params: { id }, body }, { known, answer, me, at }) {
      const before = known(comments, id);
      const comment = answer ?? { id, author: me, createdAt: at, editedAt: null, ...before, ...body };
      return [comments.put(comment), countComments(body.postId, before ? 0 : 1)];
    },
  },
  'PATCH /comments/:id': {
    ...COMMENT,
    shows: ({ params, body }, { answer, at }) => [
      comments.change(params.id, () => answer ?? { ...body, editedAt: at }),
    ],
  },
  'DELETE /comments/:id': {
    ...COMMENT,
    shows({ params: { id } }, { known }) {
      const before = known(comments, id);
      return before ? [comments.remove(id), countComments(before.postId, -1)] : [];
    },
  },
} satisfies Changes<typeof postEndpoints>;
