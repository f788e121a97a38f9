import { accountEndpoints } from '@spotter/domain/account/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { readMe, readProfile } from './profile.ts';
import { listSessions } from './sessions.ts';

export const accountRoutes = implement(accountEndpoints, {
  'GET /me': readMe,
  'PATCH /me': async (scope) => {
    // A profile that is saved as it is still counts as the first step.
    const change = Object.keys(scope.body).length > 0 ? scope.body : { bio: sql.ref<string>('bio') };
    await scope.db.updateTable('profiles').set(change).where('id', '=', scope.member.id).execute();
    return readMe(scope);
  },
  'PUT /me/terms': async (scope) => {
    await sql`select private.accept_terms()`.execute(scope.db);
    return readMe(scope);
  },
  'GET /me/sessions': ({ db }) => listSessions(db),
  'DELETE /me/sessions/:id': ({ db, params }) => sql`select private.end_session(${params.id})`.execute(db),
  'DELETE /me/sessions': ({ db }) =>
    sql`select private.end_session(id) from private.own_sessions() where not current`.execute(db),
  'GET /members/:id': (scope) => readProfile(scope, scope.params.id),
});
