import { registrationKey } from '@spotter/domain/aircraft/registration';
import { ApiError } from '@spotter/domain/api/errors';
import { logPhotoEndpoints, type PhotosQuery } from '@spotter/domain/logbook/photos/endpoints';
import { sql } from 'kysely';
import { paginate } from '../../../core/database/paging.ts';
import { afterCommit, implement, type Scope } from '../../../core/http/implement.ts';
import {
  announceFile,
  attachmentOf,
  refuseUnlessStored,
  selectAttachments,
  startProcessing,
  toAttachment,
  type StoredAttachment,
} from '../../attachments/index.ts';
import { undoSomePhotos } from '../imports.ts';
import { noteDeletion } from './deleted.ts';
import { importPhotos, knownPhotos } from './import-photos.ts';

// As a join, it would go through all the member's files for one page.
const isReady = sql<boolean>`(select status = 'ready' from public.attachments where attachments.id = attachment_id)`;

async function listPhotos(scope: Scope, { entryId, registration, ...page }: PhotosQuery) {
  let links = scope.db
    .selectFrom('logPhotoEntries')
    .innerJoin('logEntries', 'logEntries.id', 'entryId')
    .select('logPhotoEntries.photoId');
  if (entryId) links = links.where('entryId', '=', entryId);
  if (registration) links = links.where('logEntries.registrationKey', '=', registrationKey(registration));
  const photos = scope.db
    .selectFrom('logPhotos')
    .select(['id', 'fileName', attachmentOf('attachmentId').$castTo<StoredAttachment>().as('copy')])
    .where(isReady)
    .$if(!!(entryId ?? registration), (all) => all.where('id', 'in', links));
  const { items, nextCursor } = await paginate(photos, page, ['fileName', 'id'], 'asc');
  return { items: items.map((photo) => ({ ...photo, copy: toAttachment(scope, photo.copy) })), nextCursor };
}

async function attachCopy({ db, member }: Scope, photoId: string, copyId: string) {
  await db.selectFrom('logPhotos').select('id').where('id', '=', photoId).executeTakeFirstOrThrow();
  const copy = await selectAttachments(db).where('id', '=', copyId).executeTakeFirstOrThrow();
  if (copy.purpose !== 'archive') throw new ApiError('conflict', 'This id belongs to another file.');
  return afterCommit(async (context) => {
    await refuseUnlessStored(context, [copy]);
    await context.db.transaction().execute(async (tx) => {
      await startProcessing(tx, [copy]);
      await tx
        .updateTable('logPhotos')
        .set({ attachmentId: copyId })
        .where('memberId', '=', member.id)
        .where('id', '=', photoId)
        .execute();
    });
  });
}

export const logPhotoRoutes = implement(logPhotoEndpoints, {
  'POST /logbook/photos/known': ({ db, body }) => knownPhotos(db, body.ids),
  'POST /logbook/imports/:id/photos': (scope) =>
    importPhotos(scope, scope.params.id, scope.body.folderName, scope.body.photos),
  'DELETE /logbook/imports/:id/photos': ({ db, params }) => undoSomePhotos(db, params.id),
  'PUT /logbook/copies/:id': ({ db, params, body }) =>
    announceFile(db, params.id, { ...body, purpose: 'archive', kind: 'image' }),
  'PUT /logbook/photos/:id/copy': (scope) => attachCopy(scope, scope.params.id, scope.body.copyId),
  'GET /logbook/photos': (scope) => listPhotos(scope, scope.query),
  async 'DELETE /logbook/photos/:id'({ db, params }) {
    await noteDeletion(db, 'photo_id', params.id);
    await db.deleteFrom('logPhotos').where('id', '=', params.id).execute();
  },
});
