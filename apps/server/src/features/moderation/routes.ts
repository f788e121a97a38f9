import { moderationEndpoints, type FailedJob } from '@spotter/domain/moderation/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { listCases, listOwnCases } from './cases.ts';
import { listMembers, listStaffActions } from './staff.ts';

export const moderationRoutes = implement(moderationEndpoints, {
  'POST /reports': async ({ db, body }) => {
    // The table's trigger turns a repeat into an update, or skips it.
    await db.insertInto('reports').values(body).execute();
    return db
      .selectNoFrom(sql<boolean>`private.is_queued(${body.targetType}, ${body.targetId})`.as('queued'))
      .executeTakeFirstOrThrow();
  },
  'GET /me/cases': (scope) => listOwnCases(scope, scope.query),
  'PUT /me/cases/:id/appeal': ({ db, params, body }) =>
    sql`select private.appeal_case(${params.id}, ${body.appeal})`.execute(db),
  'GET /admin/cases': (scope) => listCases(scope, scope.query),
  'PUT /admin/cases/:id/decision': ({ db, params, body }) =>
    sql`select private.decide_case(${params.id}, ${body.decision}, ${body.reason})`.execute(db),
  'GET /admin/members': ({ db, query }) => listMembers(db, query),
  'PUT /admin/members/:id/suspension': ({ db, params, body }) =>
    sql`select private.decide_case(private.account_case(${params.id}), ${body.decision}, ${body.reason})`.execute(
      db,
    ),
  'PUT /admin/members/:id/role': ({ db, params, body }) =>
    sql`select private.set_role(${params.id}, ${body.role})`.execute(db),
  'GET /admin/log': ({ db, query }) => listStaffActions(db, query),
  'GET /admin/failed-jobs': async ({ db }) =>
    (await sql<FailedJob>`select * from private.failed_jobs()`.execute(db)).rows,
  'POST /admin/failed-jobs/:id/retry': ({ db, params }) =>
    sql`select private.retry_failed_job(${params.id})`.execute(db),
});
