import { pictureEndpoints } from '@spotter/domain/pictures/endpoints';
import { implement } from '../../core/http/implement.ts';
import { storage } from '../../services/storage/index.ts';
import { findPictures, photoFolder } from './find.ts';

export const pictureRoutes = implement(pictureEndpoints, {
  'GET /aircraft-pictures': (scope) => findPictures(scope, scope.query.of),
  'GET /commons-photos/:id/:size': async ({ context, request, params: { id, size } }) => {
    await context.db.selectFrom('commonsPhotos').select('id').where('id', '=', id).executeTakeFirstOrThrow();
    return context.use(storage).serve(`${photoFolder(id)}${size}.jpg`, request);
  },
});
