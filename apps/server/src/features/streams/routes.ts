import { streamEndpoints } from '@spotter/domain/streams/endpoints';
import { implement } from '../../core/http/implement.ts';
import { listStreams } from './streams.ts';

export const streamRoutes = implement(streamEndpoints, {
  'GET /streams': ({ db }) => listStreams(db),
  'PUT /streams/:id/reminder': ({ db, params }) =>
    db
      .insertInto('streamReminders')
      .values({ streamId: params.id })
      .onConflict((known) => known.doNothing())
      .execute(),
  'DELETE /streams/:id/reminder': ({ db, params }) =>
    db.deleteFrom('streamReminders').where('streamId', '=', params.id).execute(),
  'PUT /admin/streams/:id': ({ db, params, body }) =>
    db
      .insertInto('streams')
      .values({ ...params, ...body })
      .onConflict((known) => known.column('id').doUpdateSet(body))
      .execute(),
  'DELETE /admin/streams/:id': ({ db, params }) =>
    db.deleteFrom('streams').where('id', '=', params.id).execute(),
});
