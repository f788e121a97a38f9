import { tipEndpoints } from '@spotter/domain/tips/endpoints';
import { tipInput } from '@spotter/domain/tips/tip';
import { editing } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { follow, listChannels, readChannel } from './channels.ts';
import { listTips, saveTip, tipById, vote } from './tips.ts';

export const tipRoutes = implement(tipEndpoints, {
  'GET /tips': (scope) => listTips(scope, scope.query),
  'GET /tips/:id': (scope) => tipById(scope, scope.params.id),
  'PUT /tips/:id': saveTip,
  'PATCH /tips/:id': editing('tips', tipInput, saveTip),
  'DELETE /tips/:id': ({ db, params }) => db.deleteFrom('tips').where('id', '=', params.id).execute(),
  'PUT /tips/:id/vote': (scope) => vote(scope, scope.params.id, scope.body.confirms),
  'DELETE /tips/:id/vote': async (scope) => {
    await scope.db.deleteFrom('tipVotes').where('tipId', '=', scope.params.id).execute();
    return tipById(scope, scope.params.id);
  },

  'GET /channels': listChannels,
  'GET /channels/:airport': (scope) => readChannel(scope, scope.params.airport),
  'PUT /channels/:airport/follow': (scope) => follow(scope, scope.params.airport),
  'DELETE /channels/:airport/follow': ({ db, params }) =>
    db.deleteFrom('channelFollows').where('airport', '=', params.airport).execute(),
});
