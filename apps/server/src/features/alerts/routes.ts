import type { Alert } from '@spotter/domain/alerts/alert';
import { alertEndpoints } from '@spotter/domain/alerts/endpoints';
import { ruleInput } from '@spotter/domain/alerts/rule';
import { sql } from 'kysely';
import { paginate } from '../../core/database/paging.ts';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { listRules, previewRule, saveRule, setActive } from './rules.ts';

const putRule = (scope: Saving<typeof ruleInput>) => saveRule(scope, scope.params.id, scope.body);

export const alertRoutes = implement(alertEndpoints, {
  'GET /alerts/rules': listRules,
  'PUT /alerts/rules/:id': putRule,
  'PATCH /alerts/rules/:id': editing('alertRules', ruleInput, putRule),
  'DELETE /alerts/rules/:id': ({ db, params }) =>
    db.deleteFrom('alertRules').where('id', '=', params.id).execute(),
  'PUT /alerts/rules/:id/active': (scope) => setActive(scope, scope.params.id, true),
  'DELETE /alerts/rules/:id/active': (scope) => setActive(scope, scope.params.id, false),
  'POST /alerts/preview': ({ db, body }) => previewRule(db, body),
  'GET /alerts/history': ({ db, query }) => {
    const bundles = db
      .selectFrom('notifications')
      .select([
        'id',
        'createdAt',
        sql<Alert[]>`alerts`.as('alerts'),
        sql<boolean>`read_at is not null`.as('read'),
      ])
      .where('alerts', 'is not', null);
    return paginate(bundles, query, ['createdAt', 'id']);
  },
});
