import { SHOWN_STATES } from '@spotter/domain/moderation/states';
import type { Comment } from '@spotter/domain/posts/post';
import type { InferResult } from 'kysely';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { ownName, toMemberSummary } from '../account/index.ts';
import { notify } from '../notifications/index.ts';
import { listedPost } from './read.ts';

export async function setLike(scope: Scope, postId: string, liked: boolean) {
  const { db, member } = scope;
  const { authorId, registration } = await listedPost(scope, postId);
  if (liked) {
    await db
      .insertInto('postLikes')
      .values({ postId })
      .onConflict((known) => known.doNothing())
      .execute();
    const name = await ownName(scope);
    const body = registration ?? '';
    await notify(db, {
      to: authorId,
      category: 'reactions',
      link: `/post/${postId}`,
      actorId: member.id,
      key: `like:${postId}:${member.id}`,
      text: {
        de: { title: `${name} gefällt dein Beitrag`, body },
        en: { title: `${name} likes your post`, body },
      },
    });
  } else {
    await db.deleteFrom('postLikes').where('postId', '=', postId).execute();
  }
  return { liked, likeCount: (await listedPost(scope, postId)).likeCount };
}

const selectComments = ({ db }: Scope) =>
  db
    .selectFrom('comments')
    .innerJoin('profiles', 'profiles.id', 'comments.authorId')
    .select([
      'comments.id',
      'postId',
      'body',
      'comments.createdAt',
      'editedAt',
      'authorId',
      'displayName',
      'avatarId',
    ]);

type CommentRow = InferResult<ReturnType<typeof selectComments>>[number];

function toComment(scope: Scope, { authorId, displayName, avatarId, ...comment }: CommentRow): Comment {
  return { ...comment, author: toMemberSummary(scope, { id: authorId, displayName, avatarId }) };
}

export async function listComments(
  scope: Scope,
  postId: string,
  { newestFirst, ...page }: PageRequest & { newestFirst: boolean },
) {
  await scope.db.selectFrom('posts').select('id').where('id', '=', postId).executeTakeFirstOrThrow();
  const visible = selectComments(scope)
    .where('postId', '=', postId)
    .where('comments.moderation', 'in', SHOWN_STATES);
  const { items, nextCursor } = await paginate(
    visible,
    page,
    ['comments.createdAt', 'comments.id'],
    newestFirst ? 'desc' : 'asc',
  );
  return { items: items.map((row) => toComment(scope, row)), nextCursor };
}

export async function saveComment(
  scope: Scope,
  id: string,
  { postId, body }: { postId: string; body: string },
) {
  const { authorId } = await listedPost(scope, postId);
  const { moderation } = await scope.db
    .insertInto('comments')
    .values({ id, postId, body })
    .onConflict((known) => known.column('id').doUpdateSet({ body }).where('comments.postId', '=', postId))
    .returning('moderation')
    .executeTakeFirstOrThrow();
  const comment = toComment(
    scope,
    await selectComments(scope).where('comments.id', '=', id).executeTakeFirstOrThrow(),
  );
  if (comment.editedAt || moderation !== 'visible') return comment;
  const name = comment.author.displayName;
  await notify(scope.db, {
    to: authorId,
    category: 'reactions',
    link: `/post/${postId}`,
    actorId: scope.member.id,
    key: `comment:${id}`,
    text: {
      de: { title: `${name} hat deinen Beitrag kommentiert`, body: '' },
      en: { title: `${name} commented on your post`, body: '' },
    },
    quote: body,
  });
  return comment;
}
