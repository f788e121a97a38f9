import { streamEndpoints, streamInput } from '@spotter/domain/streams/endpoints';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { listStreams } from './streams.ts';

const putStream = ({ db, params, body }: Saving<typeof streamInput>) =>
  db
    .insertInto('streams')
    .values({ ...params, ...body })
    .onConflict((known) => known.column('id').doUpdateSet(body))
    .execute();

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
  'PUT /admin/streams/:id': putStream,
  'PATCH /admin/streams/:id': editing('streams', streamInput, putStream),
  'DELETE /admin/streams/:id': ({ db, params }) =>
    db.deleteFrom('streams').where('id', '=', params.id).execute(),
});
