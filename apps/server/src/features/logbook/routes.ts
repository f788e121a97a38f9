import { logbookEndpoints } from '@spotter/domain/logbook/endpoints';
import { entryInput } from '@spotter/domain/logbook/entry';
import { editing } from '../../core/http/editing.ts';
import { refuseFutureDays } from '../../core/http/future-days.ts';
import { implement } from '../../core/http/implement.ts';
import { listEntries, readEntry, totalsOf } from './entries.ts';
import { exportLogbook } from './export.ts';
import { listImports, undoImport } from './imports.ts';
import { noteDeletion } from './photos/deleted.ts';
import { addEntries, entryToEdit, importEntries, saveEntries } from './writing.ts';

function past<Body extends { entries: { day: string }[] }>(body: Body, now: Date) {
  refuseFutureDays(
    body.entries.map(({ day }) => day),
    now,
  );
  return body;
}

export const logbookRoutes = implement(logbookEndpoints, {
  'GET /logbook/entries': (scope) => listEntries(scope, scope.query),
  'GET /logbook/entries/:id': (scope) => readEntry(scope, scope.params.id),
  'POST /logbook/entries': ({ db, body, now }) => addEntries(db, past(body, now).entries),
  'PUT /logbook/entries': ({ db, body, now }) => saveEntries(db, past(body, now).entries),
  'PATCH /logbook/entries/:id': editing(
    'logEntries',
    entryInput,
    ({ db, params, body }) => saveEntries(db, [{ ...body, ...params }]),
    entryToEdit,
  ),
  async 'DELETE /logbook/entries/:id'({ db, params }) {
    await noteDeletion(db, 'entry_id', params.id);
    await db.deleteFrom('logEntries').where('id', '=', params.id).execute();
  },
  'GET /logbook/totals': ({ db }) => totalsOf(db),
  'GET /logbook/export': ({ query }) => exportLogbook(query.separator),
  'GET /logbook/imports': ({ db, query }) => listImports(db, query),
  'POST /logbook/imports/:id/entries': async ({ db, params, body, now }) => ({
    added: await importEntries(db, params.id, past(body, now)),
  }),
  'DELETE /logbook/imports/:id': ({ db, params }) => undoImport(db, params.id),
});
