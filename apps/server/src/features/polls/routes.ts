import { pollEndpoints, pollInput } from '@spotter/domain/polls/endpoints';
import { sql } from 'kysely';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { listPolls, readPoll, savePoll, vote } from './polls.ts';

const putPoll = (scope: Saving<typeof pollInput>) => savePoll(scope, scope.params.id, scope.body);

export const pollRoutes = implement(pollEndpoints, {
  'GET /polls': (scope) => listPolls(scope, scope.query),
  'GET /polls/:id': (scope) => readPoll(scope, scope.params.id),
  'PUT /polls/:id': putPoll,
  'PATCH /polls/:id': editing('polls', pollInput, putPoll),
  'POST /polls/:id/close': ({ db, params }) =>
    db
      .updateTable('polls')
      .set({ closesAt: sql`least(closes_at, private.now())` })
      .where('id', '=', params.id)
      .returning('id')
      .executeTakeFirstOrThrow(),
  'DELETE /polls/:id': ({ db, params }) => db.deleteFrom('polls').where('id', '=', params.id).execute(),
  'PUT /polls/:id/vote': (scope) => vote(scope, scope.params.id, scope.body),
});
