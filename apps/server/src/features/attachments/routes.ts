import { ApiError } from '@spotter/domain/api/errors';
import { attachmentEndpoints } from '@spotter/domain/attachments/endpoints';
import type { Db } from '../../core/database/connect.ts';
import { afterCommit, implement } from '../../core/http/implement.ts';
import { announceFile } from './announce.ts';
import { linkToOriginal, serveOriginal } from './original.ts';
import { resumeUpload } from './resume.ts';
import { selectAttachments } from './rows.ts';
import { serveFile } from './serve.ts';
import { refuseUnlessStored, startProcessing, toUpload } from './uploads.ts';

const readOwn = (db: Db, id: string) => selectAttachments(db).where('id', '=', id).executeTakeFirstOrThrow();

export const attachmentRoutes = implement(attachmentEndpoints, {
  'PUT /attachments/:id': ({ db, params, body }) => announceFile(db, params.id, body),
  'POST /attachments/:id/resume': async ({ db, params }) => {
    const row = await readOwn(db, params.id);
    return afterCommit(async (context) => ({ rest: await resumeUpload(context, row) }));
  },
  'DELETE /attachments/:id': ({ db, params }) =>
    db.deleteFrom('attachments').where('id', '=', params.id).execute(),
  'POST /attachments/:id/finish': async ({ db, params }) => {
    const row = await readOwn(db, params.id);
    if (row.postId) throw new ApiError('conflict', 'This file is finished with its post.');
    return afterCommit(async (context) => {
      await refuseUnlessStored(context, [row]);
      const [started = row] = await context.db.transaction().execute((tx) => startProcessing(tx, [row]));
      return toUpload(context, started);
    });
  },
  'GET /attachments/:id': async ({ db, params }) => {
    const row = await readOwn(db, params.id);
    return afterCommit((context) => toUpload(context, row));
  },
  'GET /attachments/:id/original': async (scope) =>
    linkToOriginal(scope, await readOwn(scope.db, scope.params.id)),
  'GET /originals/:token': ({ context, request, params }) => serveOriginal(context, request, params.token),
  'GET /files/:token/:name': ({ context, request, params }) =>
    serveFile(context, request, params.token, params.name),
});
