import { albumEndpoints, albumInput, type Album } from '@spotter/domain/albums/endpoints';
import { sql, type InferResult } from 'kysely';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement, type Scope } from '../../core/http/implement.ts';
import { toMemberSummary } from '../account/index.ts';
import { pictureLink } from '../attachments/index.ts';

const CONTENTS = sql<{ postCount: number; coverId: string | null }>`(
  select count(*)::integer as post_count, (array_agg(media -> 0 ->> 'id' order by published_at desc, id desc))[1] as cover_id
  from public.album_posts join public.posts on id = post_id where album_id = albums.id and listed
)`;

const selectAlbums = ({ db }: Scope) =>
  db
    .selectFrom('albums')
    .innerJoin('profiles', 'profiles.id', 'albums.authorId')
    .innerJoinLateral(CONTENTS.as('contents'), (join) => join.onTrue())
    .select([
      'albums.id',
      'title',
      'description',
      'postCount',
      'coverId',
      'authorId',
      'displayName',
      'avatarId',
    ]);

function toAlbum(scope: Scope, row: InferResult<ReturnType<typeof selectAlbums>>[number]): Album {
  const { id, title, description, postCount } = row;
  const author = toMemberSummary(scope, { ...row, id: row.authorId });
  return { id, title, description, postCount, author, coverUrl: pictureLink(scope, row.coverId, 'thumb') };
}

const saveAlbum = ({ db, params, body }: Saving<typeof albumInput>) =>
  db
    .insertInto('albums')
    .values({ ...params, ...body })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(body))
    .execute();

export const albumRoutes = implement(albumEndpoints, {
  'GET /members/:id/albums': async (scope) => {
    const rows = await selectAlbums(scope)
      .where('authorId', '=', scope.params.id)
      .$if(scope.params.id !== scope.member.id, (albums) => albums.where('postCount', '>', 0))
      .orderBy('albums.createdAt', 'desc')
      .orderBy('albums.id')
      .execute();
    return rows.map((row) => toAlbum(scope, row));
  },
  'GET /posts/:id/albums': async ({ db, params }) => {
    const rows = await db
      .selectFrom('albumPosts')
      .select('albumId')
      .where('postId', '=', params.id)
      .execute();
    return rows.map(({ albumId }) => albumId);
  },
  'GET /albums/:id': async (scope) =>
    toAlbum(
      scope,
      await selectAlbums(scope).where('albums.id', '=', scope.params.id).executeTakeFirstOrThrow(),
    ),
  'PUT /albums/:id': saveAlbum,
  'PATCH /albums/:id': editing('albums', albumInput, saveAlbum),
  'DELETE /albums/:id': ({ db, params }) => db.deleteFrom('albums').where('id', '=', params.id).execute(),
  'PUT /albums/:id/posts/:postId': ({ db, params: { id, postId } }) =>
    db
      .insertInto('albumPosts')
      .values({ albumId: id, postId })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  'DELETE /albums/:id/posts/:postId': ({ db, params: { id, postId } }) =>
    db.deleteFrom('albumPosts').where('albumId', '=', id).where('postId', '=', postId).execute(),
});
