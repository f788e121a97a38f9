import { loungeEndpoints } from '@spotter/domain/lounge/endpoints';
import { implement } from '../../core/http/implement.ts';
import { listItems, readLounge } from './show.ts';
import { ask, readQuestions } from './spotter.ts';

export const loungeRoutes = implement(loungeEndpoints, {
  'GET /lounge': readLounge,
  'GET /admin/lounge/items': ({ db }) => listItems(db),
  'PUT /admin/lounge/items/:id': ({ db, params, body }) =>
    db
      .insertInto('loungeItems')
      .values({ ...params, ...body })
      .onConflict((known) => known.doNothing())
      .execute(),
  'DELETE /admin/lounge/items/:id': ({ db, params }) =>
    db.deleteFrom('loungeItems').where('id', '=', params.id).execute(),
  'GET /spotter/questions': readQuestions,
  'PUT /spotter/questions/:id': (scope) => ask(scope, scope.params.id, scope.body.question),
});
