import { commentInput, postEndpoints } from '@spotter/domain/posts/endpoints';
import { editing, type Saving } from '../../core/http/editing.ts';
import { refuseFutureDays } from '../../core/http/future-days.ts';
import { implement } from '../../core/http/implement.ts';
import { changePost, lockOwnPost, publicPlaceOf, withNewAircraft } from './edit.ts';
import { listBestPhotos, listPosts } from './list.ts';
import { listComments, saveComment, setLike } from './reactions.ts';
import { readPost } from './read.ts';
import { finishPost, readUpload, startPost } from './upload.ts';

const putComment = (scope: Saving<typeof commentInput>) => saveComment(scope, scope.params.id, scope.body);

export const postRoutes = implement(postEndpoints, {
  'PUT /posts/:id': (scope) => startPost(scope, scope.params.id, scope.body),
  'POST /posts/:id/finish': (scope) => finishPost(scope, scope.params.id),
  'GET /posts/:id/upload': (scope) => readUpload(scope, scope.params.id),
  'POST /posts/place': ({ db, body }) => publicPlaceOf(db, body),
  'GET /posts': (scope) => listPosts(scope, scope.query),
  'GET /airports/:airport/best-photos': (scope) => listBestPhotos(scope, scope.params.airport),
  'GET /posts/:id': (scope) => readPost(scope, scope.params.id),
  'PATCH /posts/:id': async (scope) => {
    refuseFutureDays([scope.body.takenAt], scope.now);
    const { registration } = await lockOwnPost(scope, scope.params.id);
    await changePost(scope.db, scope.params.id, await withNewAircraft(scope.db, registration, scope.body));
    return readPost(scope, scope.params.id);
  },
  'DELETE /posts/:id': ({ db, params }) => db.deleteFrom('posts').where('id', '=', params.id).execute(),
  'PUT /posts/:id/like': (scope) => setLike(scope, scope.params.id, true),
  'DELETE /posts/:id/like': (scope) => setLike(scope, scope.params.id, false),
  'GET /posts/:id/comments': (scope) => listComments(scope, scope.params.id, scope.query),
  'PUT /comments/:id': putComment,
  'PATCH /comments/:id': editing('comments', commentInput, putComment),
  'DELETE /comments/:id': ({ db, params }) => db.deleteFrom('comments').where('id', '=', params.id).execute(),
});
