import { dataRightsEndpoints } from '@spotter/domain/data-rights/endpoints';
import { DELETION_GRACE_DAYS } from '@spotter/domain/data-rights/periods';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { readExport } from './export-state.ts';

export const dataRightsRoutes = implement(dataRightsEndpoints, {
  'GET /me/export': readExport,
  'PUT /me/exports/:id': ({ db, params }) => sql`select private.request_export(${params.id})`.execute(db),
  'PUT /me/deletion': ({ db }) => sql`select private.request_deletion()`.execute(db),
  'DELETE /me/deletion': ({ db }) =>
    sql`select private.withdraw_deletion(make_interval(days => ${DELETION_GRACE_DAYS}))`.execute(db),
});
