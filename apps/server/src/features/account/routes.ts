import { accountEndpoints } from '@spotter/domain/account/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { readMe, readProfile } from './profile.ts';

export const accountRoutes = implement(accountEndpoints, {
  'GET /me': readMe,
  'PATCH /me': async (scope) => {
    const change = scope.body;
    if (Object.keys(change).length > 0) {
      await scope.db.updateTable('profiles').set(change).where('id', '=', scope.member.id).execute();
    }
    return readMe(scope);
  },
  'PUT /me/terms': async (scope) => {
    await sql`select private.accept_terms()`.execute(scope.db);
    return readMe(scope);
  },
  'GET /members/:id': (scope) => readProfile(scope, scope.params.id),
});
